import {G, Path} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, violet, white} = ARTWORK_COLORS;

const TornTicketIllustration = () => (
  <IllustrationFrame>
    <G transform="rotate(-8 84 92)">
      <Path
        d="M48 66h70l-6 9l6 9l-6 9l6 9l-6 9l6 9h-70v-18a9 9 0 0 0 0-18z"
        fill={white}
      />
      <Path d="M68 84h32M68 94h24M68 104h14" />
    </G>
    <G transform="rotate(14 150 100)">
      <Path
        d="M136 74h36v18a9 9 0 0 0 0 18v18h-36l-6-9l6-9l-6-9l6-9l-6-9z"
        fill={orange}
      />
      <Path d="M150 86v4M150 99v4M150 112v4" />
    </G>
    <Path d="M119 50l-3-9M129 52l2-10M138 58l7-6" stroke={violet} />
  </IllustrationFrame>
);

export default TornTicketIllustration;

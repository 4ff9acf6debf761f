import {Path} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, violet, white} = ARTWORK_COLORS;

const RainCloudIllustration = () => (
  <IllustrationFrame>
    <Path
      d="M76 68a13 13 0 0 1 2-26a21 21 0 0 1 39-6a16 16 0 0 1 25 9a12 12 0 0 1 2 23z"
      fill={white}
    />
    <Path
      d="M66 80l-4 9M54 102l-4 9M156 80l-4 9M170 100l-4 9M62 120l-4 9M160 120l-4 9"
      stroke={violet}
    />
    <Path
      d="M74 112a36 30 0 0 1 72 0q-12-8-24 0q-12-8-24 0q-12-8-24 0z"
      fill={orange}
    />
    <Path d="M110 82q-12 12-12 30q12-8 24 0q0-18-12-30z" fill={white} />
    <Path d="M110 108v26a6 6 0 0 1-12 0M110 82v-5" />
  </IllustrationFrame>
);

export default RainCloudIllustration;

import {Circle, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, peach, pink, teal, violet, white} = ARTWORK_COLORS;

const MagnifierIllustration = () => (
  <IllustrationFrame>
    <Rect x={56} y={38} width={82} height={100} rx={8} fill={white} />
    <Circle cx={73} cy={60} r={5} fill={violet} />
    <Circle cx={73} cy={87} r={5} fill={teal} />
    <Circle cx={73} cy={114} r={5} fill={pink} />
    <Path d="M86 60h36M86 87h20M86 114h20M30 138h160" />
    <Path d="M152 108l20 19a6 6 0 0 1-9 9l-19-20z" fill={violet} />
    <Circle cx={132} cy={96} r={27} fill={orange} />
    <Circle cx={132} cy={96} r={19} fill={peach} />
    <Path d="M121 95a12 12 0 0 1 10-10" stroke={white} />
  </IllustrationFrame>
);

export default MagnifierIllustration;

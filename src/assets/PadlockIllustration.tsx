import {Circle, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {ink, orange, teal, white} = ARTWORK_COLORS;

const PadlockIllustration = () => (
  <IllustrationFrame>
    <Path
      d="M84 80V60a26 26 0 0 1 52 0v20h-12V60a14 14 0 0 0-28 0v20z"
      fill={white}
    />
    <Rect x={72} y={78} width={76} height={60} rx={12} fill={orange} />
    <Circle cx={110} cy={102} r={7} fill={ink} />
    <Path d="M110 104l-5 17h10z" fill={ink} />
    <Path d="M34 138h152M50 138v-26M50 122h7M50 130h7" />
    <Circle cx={50} cy={103} r={9} fill={teal} />
  </IllustrationFrame>
);

export default PadlockIllustration;

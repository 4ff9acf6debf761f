import {Circle, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, teal, violet, white} = ARTWORK_COLORS;

const ReceiptIllustration = () => (
  <IllustrationFrame>
    <Path
      d="M72 36h68v100l-8.5-6l-8.5 6l-8.5-6l-8.5 6l-8.5-6l-8.5 6l-8.5-6l-8.5 6z"
      fill={white}
    />
    <Rect x={84} y={50} width={44} height={12} rx={4} fill={orange} />
    <Path d="M84 76h24M120 76h8M84 88h18M120 88h8M84 100h22M84 114h28" />
    <Circle cx={142} cy={114} r={20} fill={teal} />
    <Path d="M133 114l6 7l12-14" stroke={white} strokeWidth={4} />
    <Path d="M52 70v12M46 76h12M56 108v8M52 112h8" stroke={violet} />
  </IllustrationFrame>
);

export default ReceiptIllustration;

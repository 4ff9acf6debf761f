import {Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, pink, teal, violet, white} = ARTWORK_COLORS;

const PhoneCalendarIllustration = () => (
  <IllustrationFrame>
    <Rect x={78} y={30} width={64} height={108} rx={12} fill={white} />
    <Path
      d="M78 56V42a12 12 0 0 1 12-12h40a12 12 0 0 1 12 12v14z"
      fill={orange}
    />
    <Rect x={88} y={66} width={44} height={12} rx={4} fill={violet} />
    <Rect x={88} y={86} width={28} height={12} rx={4} fill={teal} />
    <Rect x={98} y={106} width={34} height={12} rx={4} fill={pink} />
    <Path d="M103 39h14M101 130h18M36 138h148" />
    <Path d="M64 82q-8 12 0 24M52 74q-14 20 0 40M156 82q8 12 0 24M168 74q14 20 0 40" />
  </IllustrationFrame>
);

export default PhoneCalendarIllustration;

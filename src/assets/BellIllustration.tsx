import {Circle, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, teal, violet, white} = ARTWORK_COLORS;

/** A reception desk's bell. */
const BellIllustration = () => (
  <IllustrationFrame>
    <Path d="M106 60v14" />
    <Rect x={95} y={52} width={22} height={9} rx={4.5} fill={violet} />
    <Rect x={72} y={116} width={68} height={10} fill={white} />
    <Path d="M62 118a44 45 0 0 1 88 0z" fill={orange} />
    <Path d="M75 106a33 33 0 0 1 18-20" stroke={white} strokeWidth={4} />
    <Rect x={54} y={125} width={104} height={13} rx={5} fill={violet} />
    <Path d="M36 138h148" />
    <Path d="M106 30v10M80 38l7 8M132 38l-7 8" />
    <Circle cx={158} cy={96} r={15} fill={teal} />
    <Path d="M151 96l5 5l9-10" stroke={white} strokeWidth={3} />
  </IllustrationFrame>
);

export default BellIllustration;

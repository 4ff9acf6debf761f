import {Circle, Ellipse, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, peach, pink, teal, white} = ARTWORK_COLORS;

const WallCalendarIllustration = () => (
  <IllustrationFrame>
    <Rect x={64} y={44} width={92} height={94} rx={10} fill={white} />
    <Path
      d="M64 70V54a10 10 0 0 1 10-10h72a10 10 0 0 1 10 10v16z"
      fill={orange}
    />
    <Path d="M86 34v18M134 34v18" />
    <Path d="M80 86h8M106 86h8M132 86h8M80 104h8M132 104h8M80 122h8M106 122h8" />
    <Circle cx={110} cy={104} r={9} fill={peach} />
    <Path d="M24 138h172M42 138q-4-16 0-32M178 138q4-10 0-20" />
    <Ellipse cx={42} cy={94} rx={10} ry={12} fill={teal} />
    <Ellipse cx={178} cy={108} rx={9} ry={11} fill={pink} />
  </IllustrationFrame>
);

export default WallCalendarIllustration;

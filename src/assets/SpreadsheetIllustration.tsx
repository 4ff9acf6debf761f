import {Circle, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {orange, pink, teal, violet, white} = ARTWORK_COLORS;

/** A spreadsheet that turns into a calendar. */
const SpreadsheetIllustration = () => (
  <IllustrationFrame>
    <Rect x={36} y={62} width={60} height={76} rx={8} fill={white} />
    <Path d="M36 81V70a8 8 0 0 1 8-8h44a8 8 0 0 1 8 8v11z" fill={teal} />
    <Path d="M36 100h60M36 119h60M58 81v57" />
    <Path d="M72 50q32-28 62 8M135 46l-1 12-12-2" />
    <Rect x={116} y={76} width={68} height={62} rx={8} fill={white} />
    <Path d="M116 95V84a8 8 0 0 1 8-8h52a8 8 0 0 1 8 8v11z" fill={orange} />
    <Path d="M133 70v12M167 70v12M147 108h6M130 124h6M164 124h6M24 138h172" />
    <Circle cx={133} cy={108} r={5} fill={violet} />
    <Circle cx={167} cy={108} r={5} fill={pink} />
    <Circle cx={150} cy={124} r={5} fill={teal} />
  </IllustrationFrame>
);

export default SpreadsheetIllustration;

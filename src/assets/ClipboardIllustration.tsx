import {Circle, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {apricot, orange, pink, teal, violet, white} = ARTWORK_COLORS;

const ClipboardIllustration = () => (
  <IllustrationFrame>
    <Rect x={62} y={36} width={78} height={102} rx={10} fill={orange} />
    <Rect x={71} y={47} width={60} height={82} rx={4} fill={white} />
    <Path d="M86 52V36h7a8 8 0 0 1 16 0h7v16z" fill={apricot} />
    <Circle cx={84} cy={71} r={4.5} fill={violet} />
    <Circle cx={84} cy={91} r={4.5} fill={teal} />
    <Circle cx={84} cy={111} r={4.5} fill={pink} />
    <Path d="M96 71h25M96 91h25M96 111h16M36 138h152" />
    <Path d="M151 112h24v18a8 8 0 0 1-8 8h-8a8 8 0 0 1-8-8z" fill={teal} />
    <Path d="M175 117a6.5 6.5 0 0 1 0 13M159 104q-3-4 0-9M168 104q-3-4 0-9" />
  </IllustrationFrame>
);

export default ClipboardIllustration;

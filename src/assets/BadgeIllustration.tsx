import {Circle, G, Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {apricot, orange, peach, teal, violet, white} = ARTWORK_COLORS;

const BadgeIllustration = () => (
  <IllustrationFrame>
    <G transform="rotate(-14 66 106)">
      <Rect x={42} y={74} width={48} height={60} rx={8} fill={peach} />
      <Path d="M53 116a13 12 0 0 1 26 0z" fill={teal} />
      <Circle cx={66} cy={95} r={8} fill={white} />
    </G>
    <Path d="M86 22h12l12 24l12-24h12l-17 34h-14z" fill={violet} />
    <Rect x={78} y={60} width={64} height={82} rx={10} fill={white} />
    <Rect x={101} y={52} width={18} height={15} rx={4} fill={apricot} />
    <Path d="M92 118a18 16 0 0 1 36 0z" fill={orange} />
    <Circle cx={110} cy={89} r={11} fill={peach} />
    <Path d="M96 130h28" />
  </IllustrationFrame>
);

export default BadgeIllustration;

import {Path, Rect} from 'react-native-svg';
import IllustrationFrame from './IllustrationFrame';
import {ARTWORK_COLORS} from './palette';

const {apricot, orange, pink, teal, violet, white} = ARTWORK_COLORS;

const CakeIllustration = () => (
  <IllustrationFrame>
    <Rect x={66} y={100} width={88} height={38} rx={6} fill={white} />
    <Path
      d="M66 110v-4a6 6 0 0 1 6-6h76a6 6 0 0 1 6 6v4a11 9 0 0 1-22 0a11 9 0 0 1-22 0a11 9 0 0 1-22 0a11 9 0 0 1-22 0z"
      fill={orange}
    />
    <Rect x={83} y={68} width={54} height={32} rx={6} fill={white} />
    <Path
      d="M83 77v-3a6 6 0 0 1 6-6h42a6 6 0 0 1 6 6v3a9 8 0 0 1-18 0a9 8 0 0 1-18 0a9 8 0 0 1-18 0z"
      fill={pink}
    />
    <Rect x={106} y={48} width={8} height={20} rx={2} fill={violet} />
    <Path d="M110 26q11 15 0 17q-11-2 0-17z" fill={apricot} />
    <Path d="M40 138h140" />
    <Path d="M50 74l6 5M170 100l6-4" stroke={teal} />
    <Path d="M66 50l3 7M42 106l7-2" stroke={pink} />
  </IllustrationFrame>
);

export default CakeIllustration;

import Svg, {Path, Rect} from 'react-native-svg';
import {ARTWORK_COLORS} from './palette';

const {ink, orange, white} = ARTWORK_COLORS;

type LogoProps = {size: number};

const Logo = ({size}: LogoProps) => (
  <Svg width={size} height={size} viewBox="0 0 64 64">
    <Rect width={64} height={64} rx={18} fill={orange} />
    <Path
      d="M32 19V9l9 3-9 3"
      fill={ink}
      stroke={ink}
      strokeWidth={2}
      strokeLinejoin="round"
    />
    <Path d="M16 35h32v17H39q-6-4-7-11q-1 7-7 11h-9z" fill={ink} />
    <Path
      d="M32 17q7 10 20 15a5 5 0 0 1-10 1a5 5 0 0 1-10 0a5 5 0 0 1-10 0a5 5 0 0 1-10-1q13-5 20-15z"
      fill={white}
    />
  </Svg>
);

export default Logo;

import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../types';

const NativeGradient = (props: GradientProps) => (
  <LinearGradient useAngle pointerEvents="none" {...props} />
);

export default NativeGradient;

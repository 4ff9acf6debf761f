import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {ColorName} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';

type IconProps = {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
};

const Icon = ({icon: Glyph, size = 20, color = 'text'}: IconProps) => (
  <View aria-hidden>
    <Glyph size={size} color={useTheme().colors[color]} />
  </View>
);

export default Icon;

import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {TONES, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import Icon from './Icon';

type IconTileProps = {
  icon: LucideIcon;
  tone?: Tone;
};

const IconTile = ({icon, tone = 'primary'}: IconTileProps) => {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.tile, {backgroundColor: colors[TONES[tone].background]}]}>
      <Icon icon={icon} color={TONES[tone].foreground} />
    </View>
  );
};

export default IconTile;

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
});

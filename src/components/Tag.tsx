import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TONES, type Tone} from '../constants/theme';
import {useLayoutSize} from '../hooks/useLayoutSize';
import {useTheme} from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

type TagProps = {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
};

const Tag = ({label, tone, icon}: TagProps) => {
  const {colors} = useTheme();
  const {fontScale} = useLayoutSize();
  const {foreground, background} = TONES[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon && <Icon icon={icon} size={13 * fontScale} color={foreground} />}
      <AppText variant="captionStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

export default Tag;

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});

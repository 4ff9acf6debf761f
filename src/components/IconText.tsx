import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {SPACING, TYPOGRAPHY, type ColorName} from '../constants/theme';
import {useLayoutSize} from '../hooks/useLayoutSize';
import AppText from './AppText';
import Icon from './Icon';

type IconTextProps = {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  iconColor?: ColorName;
};

/** A short text with an icon beside its first line. */
const IconText = ({
  icon,
  text,
  color = 'text',
  iconColor = color,
}: IconTextProps) => {
  const lineHeight = TYPOGRAPHY.detail.lineHeight * useLayoutSize().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, {height: lineHeight}]}>
        <Icon icon={icon} size={16} color={iconColor} />
      </View>
      <AppText variant="detail" color={color}>
        {text}
      </AppText>
    </View>
  );
};

export default IconText;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  icon: {justifyContent: 'center'},
});

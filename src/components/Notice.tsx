import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, TONES, type Tone} from '../constants/theme';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useTheme} from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

type NoticeProps = {
  tone: Tone;
  text: string;
  icon?: LucideIcon;
  children?: ReactNode;
};

const Notice = ({tone, text, icon, children}: NoticeProps) => {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? text : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[background]}]}>
      <View style={styles.message}>
        <Icon
          icon={icon ?? (isAlert ? TriangleAlert : Info)}
          size={18}
          color={foreground}
        />
        <AppText variant="label" color={foreground}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: {gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.button},
  message: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});

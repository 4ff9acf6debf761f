import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type ColorName} from '../constants/theme';
import {useLayoutSize} from '../hooks/useLayoutSize';
import AppText from './AppText';

type SectionHeaderProps = {
  title: string;
  color?: ColorName;
  detail?: string;
  /** Usually a `TextButton`. */
  action?: ReactNode;
};

const SectionHeader = ({title, color, detail, action}: SectionHeaderProps) => {
  const {hasLargeText} = useLayoutSize();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="subheading"
        color={color}
        style={styles.title}>
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="detail" color="textMuted">
          {detail}
        </AppText>
      )}
      {action && <View style={!hasLargeText && styles.action}>{action}</View>}
    </View>
  );
};

export default SectionHeader;

const styles = StyleSheet.create({
  header: {
    minHeight: 28,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
  },
  title: {flexGrow: 1},
  // The action's touch target overflows, so that headers have one height with and without it.
  action: {marginVertical: -SPACING.sm},
});

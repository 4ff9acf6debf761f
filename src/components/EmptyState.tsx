import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../constants/theme';
import AppText from './AppText';

type EmptyStateProps = {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The action that leads out of the state. */
  children?: ReactNode;
};

const EmptyState = ({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) => (
  <View style={styles.container}>
    <View aria-hidden style={styles.illustration}>
      {illustration}
    </View>
    <AppText role="heading" variant="heading" isCentered>
      {title}
    </AppText>
    <AppText color="textMuted" isCentered style={styles.message}>
      {message}
    </AppText>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  illustration: {marginBottom: SPACING.sm},
  message: {maxWidth: 326},
  actions: {
    minWidth: 220,
    maxWidth: '100%',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});

import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {RADIUS, SPACING} from '../../constants/theme';
import type {Overlay} from '../../hooks/useOverlay';
import {createThemedStyles} from '../../hooks/useTheme';
import AppText from '../AppText';
import ModalLayer from './ModalLayer';

type DialogProps = {
  overlay: Overlay;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
};

const Dialog = ({overlay, title, message, children}: DialogProps) => {
  const styles = useStyles();
  return (
    <ModalLayer overlay={overlay} position="center" onDismiss={overlay.close}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
        {children}
      </ScrollView>
    </ModalLayer>
  );
};

export default Dialog;

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    marginBottom: SPACING.xxl,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: {gap: SPACING.sm, padding: SPACING.xl},
  message: {marginBottom: SPACING.md},
}));

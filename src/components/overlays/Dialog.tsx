import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {RADIUS, SPACING} from '../../constants/theme';
import {MaxFontScaleContext} from '../../hooks/useMaxFontScale';
import type {Overlay} from '../../hooks/useOverlay';
import {createThemedStyles} from '../../hooks/useTheme';
import AppText from '../AppText';
import ModalLayer from './ModalLayer';

/** Larger text would push the last button, which is the safe choice, out of view. */
const MAX_DIALOG_FONT_SCALE = 1.5;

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
        <MaxFontScaleContext value={MAX_DIALOG_FONT_SCALE}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted" style={styles.message}>
            {message}
          </AppText>
          {children}
        </MaxFontScaleContext>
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

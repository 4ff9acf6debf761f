import {useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {MAX_FONT_SCALE, SPACING} from '../../constants/theme';
import {MaxFontScaleContext} from '../../hooks/useMaxFontScale';
import type {Overlay} from '../../hooks/useOverlay';
import ToastHost from '../ToastHost';
import {ParentLayerContext, useLayerNesting} from './useLayerNesting';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 180;
/** Keeps a toast off the title and the Close button of a full-height sheet. */
const SHEET_HEADER_CLEARANCE = 80;

const ANIMATIONS = {
  bottom: {animationIn: 'slideInUp', animationOut: 'slideOutDown'},
  center: {animationIn: 'fadeIn', animationOut: 'fadeOut'},
} as const;

type ModalLayerProps = {
  overlay: Overlay;
  position: keyof typeof ANIMATIONS;
  /** A tap on the backdrop, Android's back button, or VoiceOver's escape gesture. */
  onDismiss: () => void;
  onOpened?: () => void;
  children: ReactNode;
};

/** The only module that imports react-native-modal. */
const ModalLayer = ({
  overlay,
  position,
  onDismiss,
  onOpened,
  children,
}: ModalLayerProps) => {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const {layer, isPresented} = useLayerNesting(overlay.isVisible);
  const [isOpening, setIsOpening] = useState(true);

  const handleOpened = (): void => {
    setIsOpening(false);
    onOpened?.();
  };

  // The second press of a double tap on Save lands on the backdrop of the closing sheet.
  const dismissLayer = (): void => {
    if (!layer.isClosing) {
      onDismiss();
    }
  };

  return (
    <Modal
      isVisible={isPresented}
      onModalShow={handleOpened}
      onModalHide={overlay.handleHidden}
      onBackdropPress={isOpening ? undefined : dismissLayer}
      onBackButtonPress={dismissLayer}
      {...ANIMATIONS[position]}
      animationInTiming={ENTER_DURATION_MS}
      animationOutTiming={EXIT_DURATION_MS}
      backdropTransitionInTiming={ENTER_DURATION_MS}
      backdropTransitionOutTiming={EXIT_DURATION_MS}
      backdropOpacity={0.5}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}>
      {/* The library's `avoidKeyboard` does nothing on Android, where edge-to-edge needs it too. */}
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={dismissLayer}
        style={[
          styles.layer,
          styles[position],
          layer.isClosing && styles.closing,
          {paddingTop: insets.top + SPACING.md},
        ]}>
        {/* An overlay that opens from a footer must not inherit its limit. */}
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <ParentLayerContext value={layer}>{children}</ParentLayerContext>
        </MaxFontScaleContext>
      </KeyboardAvoidingView>
      {/* Takes the second press of a double tap, which would hit a moving control. */}
      {isOpening && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      {/* The modal keeps its children past `onModalHide`, where this host would swallow a toast. */}
      {!layer.isClosing && (
        <ToastHost position="top" topMargin={SHEET_HEADER_CLEARANCE} />
      )}
    </Modal>
  );
};

export default ModalLayer;

const styles = StyleSheet.create({
  modal: {margin: 0},
  layer: {flex: 1, pointerEvents: 'box-none'},
  closing: {pointerEvents: 'none'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center', paddingHorizontal: SPACING.xl},
});

import {AccessibilityInfo, Keyboard} from 'react-native';
import Toast, {type ToastShowParams} from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export type ToastAction = {label: string; onPress: () => void};

const presentToast = (message: string, params: ToastShowParams): void => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    ...params,
    text1: message,
    // The library avoids the keyboard on iOS only, and Android's would cover a toast at the bottom.
    position: Keyboard.isVisible() ? 'top' : undefined,
  });
};

export const showToast = (message: string, action?: ToastAction): void =>
  presentToast(message, {
    type: 'success',
    props: {action},
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });

export const showErrorToast = (message: string): void =>
  presentToast(message, {type: 'error', visibilityTime: LONG_DURATION_MS});

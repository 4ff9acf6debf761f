import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export type ToastAction = {label: string; onPress: () => void};

export const showToast = (message: string, action?: ToastAction): void => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'success',
    text1: message,
    props: {action},
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
};

export const showErrorToast = (message: string): void => {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({type: 'error', text1: message, visibilityTime: LONG_DURATION_MS});
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import {createSocketPushGateway} from '../../src/platform/socketPushGateway';
import type {PlatformServices} from '../../src/platform/types';
import {showToast} from '../../src/utils/toast';
import PlainPhoneInput from '../PlainPhoneInput';
import BrowserDateTimeWheel from './BrowserDateTimeWheel';
import {pickFile, shareFile} from './browserFiles';
import BrowserGradient from './BrowserGradient';
import {getBrowserLocale} from './browserLocale';
import {createBrowserNotifier} from './browserNotifier';

const API_URL = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';

const subscribeToNetwork: PlatformServices['subscribeToNetwork'] = listener => {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), {
    signal: controller.signal,
  });
  window.addEventListener('offline', () => listener(false), {
    signal: controller.signal,
  });
  return () => controller.abort();
};

export const createPreviewServices = (): PlatformServices => ({
  apiUrl: API_URL,
  storage: AsyncStorage,
  locale: getBrowserLocale(),
  notifier: createBrowserNotifier(),
  pushGateway: createSocketPushGateway(API_URL),
  subscribeToNetwork,
  shareText: async text => showToast(`Shared: ${text}`),
  shareFile,
  pickFile,
  DateTimeWheel: BrowserDateTimeWheel,
  PhoneInput: PlainPhoneInput,
  Gradient: BrowserGradient,
});

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Share} from 'react-native';
import {createSocketPushGateway} from '../socketPushGateway';
import type {PlatformServices} from '../types';
import {getApiUrl} from './apiUrl';
import {getDeviceLocale} from './deviceLocale';
import {pickFile} from './filePicker';
import {shareFile} from './fileSharing';
import NativeDateTimeWheel from './NativeDateTimeWheel';
import NativeGradient from './NativeGradient';
import NativePhoneInput from './NativePhoneInput';
import {subscribeToNetwork} from './network';
import {phoneNotifier} from './phoneNotifier';

export const createPhoneServices = (): PlatformServices => ({
  apiUrl: getApiUrl(),
  storage: createAsyncStorage('hallday'),
  locale: getDeviceLocale(),
  notifier: phoneNotifier,
  pushGateway: createSocketPushGateway(getApiUrl()),
  subscribeToNetwork,
  shareText: async message => {
    await Share.share({message});
  },
  shareFile,
  pickFile,
  DateTimeWheel: NativeDateTimeWheel,
  PhoneInput: NativePhoneInput,
  Gradient: NativeGradient,
});

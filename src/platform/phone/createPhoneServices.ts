import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Share} from 'react-native';
import type {PlatformServices} from '../types';
import {getApiUrl} from './apiUrl';
import {getDeviceLocale} from './deviceLocale';
import NativeDateTimeWheel from './NativeDateTimeWheel';
import NativeGradient from './NativeGradient';
import NativePhoneInput from './NativePhoneInput';
import {subscribeToNetwork} from './network';

export const createPhoneServices = (): PlatformServices => ({
  apiUrl: getApiUrl(),
  storage: createAsyncStorage('hallday'),
  locale: getDeviceLocale(),
  subscribeToNetwork,
  shareText: async message => {
    await Share.share({message});
  },
  DateTimeWheel: NativeDateTimeWheel,
  PhoneInput: NativePhoneInput,
  Gradient: NativeGradient,
});

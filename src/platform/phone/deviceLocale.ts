import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import type {DeviceLocale} from '../../domain/locale';

export const getDeviceLocale = (): DeviceLocale => ({
  languageTag: getLocales()[0].languageTag,
  countryCode: getCountry(),
  timeZone: getTimeZone(),
  currency: getCurrencies()[0],
  uses24HourClock: uses24HourClock(),
  ...getNumberFormatSettings(),
});

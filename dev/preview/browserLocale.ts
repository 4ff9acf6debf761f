import type {DeviceLocale} from '../../src/domain/locale';

export const getBrowserLocale = (): DeviceLocale => {
  const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const numberParts = new Intl.NumberFormat(locale).formatToParts(10000.5);
  const countryCode = new Intl.Locale(locale).maximize().region ?? 'US';
  return {
    languageTag: locale,
    countryCode,
    timeZone,
    // A browser does not report a currency.
    currency: countryCode === 'GB' ? 'GBP' : 'USD',
    uses24HourClock: !hour12,
    decimalSeparator:
      numberParts.find(part => part.type === 'decimal')?.value ?? '.',
    groupingSeparator:
      numberParts.find(part => part.type === 'group')?.value ?? ',',
  };
};

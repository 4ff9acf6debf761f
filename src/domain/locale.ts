export type DeviceLocale = {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2, such as `GB`. */
  countryCode: string;
  timeZone: string;
  currency: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
  groupingSeparator: string;
};

export const isMonthBeforeDay = ({languageTag}: DeviceLocale): boolean => {
  const partTypes = new Intl.DateTimeFormat(languageTag, {
    month: 'numeric',
    day: 'numeric',
  })
    .formatToParts(0)
    .map(part => part.type);
  return partTypes.indexOf('month') < partTypes.indexOf('day');
};

import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

/** Returns E.164 for a complete number. Anything else, such as an extension, stays as typed. */
export const normalizePhoneNumber = (
  text: string,
  countryCode: string,
): string => {
  const defaultCountry = isSupportedCountry(countryCode)
    ? countryCode
    : undefined;
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry,
    extract: false,
  });
  return phoneNumber?.isPossible() && !phoneNumber.ext
    ? phoneNumber.number
    : text.trim();
};

export const formatPhoneNumber = (storedNumber: string): string =>
  parsePhoneNumberFromString(storedNumber, {
    extract: false,
  })?.formatInternational() ?? storedNumber;

export type PhoneEntry = {countryCode: string; text: string};

/** Splits a stored number into the country and the text that a phone field shows. */
export const splitPhoneNumber = (
  storedNumber: string,
  defaultCountryCode: string,
): PhoneEntry => {
  const phoneNumber = parsePhoneNumberFromString(storedNumber, {
    extract: false,
  });
  const countryCode =
    phoneNumber?.country ?? phoneNumber?.getPossibleCountries()[0];
  return phoneNumber && countryCode
    ? {countryCode, text: phoneNumber.formatNational()}
    : {
        countryCode: isSupportedCountry(defaultCountryCode)
          ? defaultCountryCode
          : 'US',
        text: storedNumber,
      };
};

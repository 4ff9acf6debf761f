/** URLs that open the phone's own apps. No part of a user's text can act as URL syntax. */
import {normalizePhoneNumber} from './phoneNumbers';

/**
 * Keeps only the first number in `storedNumber`, so that a remark, an extension or a service
 * code's `*` and `#` never reach the dialler. Null when the text holds no number.
 */
export const buildPhoneUrl = (
  scheme: 'tel' | 'sms',
  storedNumber: string,
  countryCode: string,
): string | null => {
  const match = /\+?\d[\d\s().-]{2,}/.exec(
    normalizePhoneNumber(storedNumber, countryCode),
  );
  return match && `${scheme}:${match[0].replace(/[^+\d]/g, '')}`;
};

export const buildEmailUrl = (address: string, subject: string): string =>
  `mailto:${address.split('@').map(encodeURIComponent).join('@')}?subject=${encodeURIComponent(subject)}`;

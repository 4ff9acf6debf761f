/** Rules for typed text that several forms share, with the messages that users see. */
import {z} from 'zod';
import {
  MAX_GUEST_COUNT,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
  MAX_TURNAROUND_MINUTES,
} from '../constants/limits';
import type {DeviceLocale} from './locale';
import {parseAmountText} from './money';

const GUEST_COUNT_MESSAGE = `Enter 1 to ${MAX_GUEST_COUNT.toLocaleString('en')}`;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com';

const isGuestCount = (text: string): boolean =>
  /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_GUEST_COUNT;

const isEmailAddress = (text: string): boolean =>
  /^[^\s@]+@[^\s@]+\.[^\s@.]{2,}$/.test(text);

export const buildTextSchema = (maxLength = MAX_NAME_LENGTH) =>
  z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters`);

export const buildNameSchema = (missingMessage: string) =>
  buildTextSchema().min(1, missingMessage);

export const guestCountSchema = z
  .string()
  .trim()
  .refine(isGuestCount, GUEST_COUNT_MESSAGE)
  .transform(Number);

export const optionalCapacitySchema = z
  .string()
  .trim()
  .refine(text => text === '' || isGuestCount(text), GUEST_COUNT_MESSAGE)
  .transform(text => (text === '' ? null : Number(text)));

/** Typed set-up or clean-up minutes. Empty text is 0. */
export const turnaroundMinutesSchema = z
  .string()
  .trim()
  .refine(
    text => /^\d*$/.test(text) && Number(text) <= MAX_TURNAROUND_MINUTES,
    `Enter 0 to ${MAX_TURNAROUND_MINUTES.toLocaleString('en')}`,
  )
  .transform(Number);

export const emailSchema = z
  .string()
  .trim()
  .refine(isEmailAddress, EMAIL_MESSAGE);

export const optionalEmailSchema = z
  .string()
  .trim()
  .refine(text => text === '' || isEmailAddress(text), EMAIL_MESSAGE)
  .transform(text => text || null);

export const optionalPhoneSchema = buildTextSchema(MAX_PHONE_LENGTH).transform(
  text => text || null,
);

export const buildOptionalAmountSchema = (locale: DeviceLocale) =>
  z
    .string()
    .trim()
    .refine(
      text => text === '' || parseAmountText(text, locale) !== null,
      `Enter an amount like 200 or 200${locale.decimalSeparator}50`,
    )
    .transform(text => parseAmountText(text, locale));

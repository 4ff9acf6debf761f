import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {Recurrence} from '../../api/schema';
import {MAX_NOTES_LENGTH} from '../../constants/limits';
import {
  buildNameSchema,
  buildOptionalAmountSchema,
  buildTextSchema,
  guestCountSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  turnaroundMinutesSchema,
} from '../../domain/fieldSchemas';
import type {DeviceLocale} from '../../domain/locale';
import {
  DEFAULT_OCCURRENCE_COUNT,
  MAX_OCCURRENCE_COUNT,
  MAX_REPEAT_INTERVAL,
  getUntilDateError,
  type Frequency,
} from '../../domain/recurrence';
import type {WallRange} from '../../domain/time/wallRanges';

const repeatSchema = z.object({
  frequency: z.custom<Frequency | null>(),
  interval: z.string().trim(),
  occurrenceCount: z.string().trim(),
  /** Null ends the series after `occurrenceCount` dates. */
  untilDate: z.string().nullable(),
});

type RepeatValues = z.input<typeof repeatSchema>;

export const NO_REPEAT: RepeatValues = {
  frequency: null,
  interval: '1',
  occurrenceCount: String(DEFAULT_OCCURRENCE_COUNT),
  untilDate: null,
};

/** Checks only the fields that the chosen rule shows. */
const recurrenceSchema = repeatSchema.transform(
  ({frequency, untilDate, ...texts}, context): Recurrence | null => {
    const parseInteger = (
      name: keyof typeof texts,
      min: number,
      max: number,
    ): number => {
      const value = Number(texts[name]);
      if (!/^\d+$/.test(texts[name]) || value < min || value > max) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `Enter ${min} to ${max}`,
        });
      }
      return value;
    };
    return (
      frequency && {
        frequency,
        interval: parseInteger('interval', 1, MAX_REPEAT_INTERVAL),
        untilDate,
        occurrenceCount: untilDate
          ? null
          : parseInteger('occurrenceCount', 2, MAX_OCCURRENCE_COUNT),
      }
    );
  },
);

export const buildBookingFormSchema = (
  locale: DeviceLocale,
  canSetPrice: boolean,
) =>
  z
    .object({
      spaceId: z.string(),
      // `useSlotCheck` validates the times on every change.
      times: z.custom<WallRange>(),
      // Null follows the chosen space.
      setupMinutes: turnaroundMinutesSchema.nullable(),
      cleanupMinutes: turnaroundMinutesSchema.nullable(),
      clientName: buildNameSchema('Enter the client’s name'),
      clientPhone: optionalPhoneSchema,
      guestCount: guestCountSchema,
      eventTypeId: z.string().nullable(),
      clientEmail: optionalEmailSchema,
      notes: buildTextSchema(MAX_NOTES_LENGTH),
      totalPrice: canSetPrice
        ? buildOptionalAmountSchema(locale)
        : z.string().transform(() => null),
      repeat: recurrenceSchema,
    })
    .superRefine(({times, repeat}, context) => {
      const message = repeat && getUntilDateError(times.start.date, repeat);
      if (message) {
        context.addIssue({
          code: 'custom',
          path: ['repeat', 'untilDate'],
          message,
        });
      }
    });

type BookingFormSchema = ReturnType<typeof buildBookingFormSchema>;
export type BookingFormValues = z.input<BookingFormSchema>;
export type BookingFormOutput = z.output<BookingFormSchema>;
export type BookingForm = UseFormReturn<
  BookingFormValues,
  unknown,
  BookingFormOutput
>;

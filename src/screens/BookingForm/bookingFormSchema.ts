import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import type {BookingCreate} from '../../api/schema';
import {MAX_NOTES_LENGTH} from '../../constants/limits';
import {
  buildNameSchema,
  buildTextSchema,
  guestCountSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
} from '../../domain/fieldSchemas';
import {serializeInterval} from '../../domain/time/intervals';
import {toInterval, type WallRange} from '../../domain/time/wallRanges';

export const bookingFormSchema = z.object({
  spaceId: z.string(),
  // `useSlotCheck` validates the times on every change.
  times: z.custom<WallRange>(),
  clientName: buildNameSchema('Enter the client’s name'),
  clientPhone: optionalPhoneSchema,
  guestCount: guestCountSchema,
  eventTypeId: z.string().nullable(),
  clientEmail: optionalEmailSchema,
  notes: buildTextSchema(MAX_NOTES_LENGTH),
});

export type BookingFormValues = z.input<typeof bookingFormSchema>;
export type BookingFormOutput = z.output<typeof bookingFormSchema>;
export type BookingForm = UseFormReturn<
  BookingFormValues,
  unknown,
  BookingFormOutput
>;

export const toBookingFields = (
  {times, ...fields}: BookingFormOutput,
  timeZone: string,
): BookingCreate => ({
  ...fields,
  ...serializeInterval(toInterval(times, timeZone)),
});

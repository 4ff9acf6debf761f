/** Converts between a stored booking and the values of the form that edits it. */
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type {Turnaround} from '../../domain/conflicts';
import type {DeviceLocale} from '../../domain/locale';
import {toAmountText} from '../../domain/money';
import {parseInterval} from '../../domain/time/intervals';
import {toWallRange} from '../../domain/time/wallRanges';
import type {Booking, Space} from '../../domain/types';
import {NO_REPEAT, type BookingFormValues} from './bookingFormSchema';

type ConversionContext = {
  spaces: Space[];
  timeZone: string;
  locale: DeviceLocale;
};

export const toFormValues = (
  booking: Booking,
  {spaces, timeZone, locale}: ConversionContext,
): BookingFormValues => {
  const space = spaces.find(({id}) => id === booking.spaceId);
  // A value that equals the space's was not the user's choice, so it follows a change of space.
  const toMinutesText = (name: keyof Turnaround): string | null =>
    booking[name] === space?.[name] ? null : String(booking[name]);
  return {
    spaceId: booking.spaceId,
    times: toWallRange(parseInterval(booking), timeZone),
    setupMinutes: toMinutesText('setupMinutes'),
    cleanupMinutes: toMinutesText('cleanupMinutes'),
    clientName: booking.clientName,
    clientPhone: booking.clientPhone ?? '',
    guestCount: String(booking.guestCount),
    eventTypeId: booking.eventTypeId,
    clientEmail: booking.clientEmail ?? '',
    notes: booking.notes,
    totalPrice: toAmountText(booking.totalPrice, locale),
    repeat: NO_REPEAT,
  };
};

/** The start and end count as one value, so that a merge never mixes two users' times. */
export const pickEditedValues = (
  values: BookingFormValues,
  originalValues: BookingFormValues,
): Partial<BookingFormValues> =>
  pickBy(
    values,
    (value, name) =>
      !isEqual(value, originalValues[name as keyof BookingFormValues]),
  );

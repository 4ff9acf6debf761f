import type {Booking} from '../../src/domain/types';
import {launchSignedInApp} from './app';
import {buildBooking} from './factories';
import {pressButton} from './interactions';
import type {VenueOptions} from './venue';

/** Opens the detail of a booking from Today. `options.bookings` are the venue's other bookings. */
export const launchOnBookingDetail = async (
  overrides: Partial<Booking> = {},
  options: VenueOptions = {},
) => {
  const booking = buildBooking(overrides);
  const app = await launchSignedInApp({
    ...options,
    bookings: [booking, ...(options.bookings ?? [])],
  });
  await pressButton(new RegExp(`^${booking.clientName}, `));
  const getStoredBooking = () => app.workspace.findRow('bookings', booking.id);
  const changeAsTeammate = (changes: Partial<Booking>) => {
    const storedBooking = getStoredBooking()!;
    app.workspace.saveRow('bookings', {
      ...storedBooking,
      ...changes,
      version: storedBooking.version + 1,
    });
  };
  return {...app, booking, getStoredBooking, changeAsTeammate};
};

export const pressMenuAction = async (label: string) => {
  await pressButton('More actions');
  await pressButton(new RegExp(`^${label}, `));
};

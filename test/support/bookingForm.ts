import {launchSignedInApp} from './app';
import {pressButton, typeText} from './interactions';
import type {VenueOptions} from './venue';

/** Opens Quick Booking from Today, and types the two required fields. */
export const openFilledForm = async (options?: VenueOptions) => {
  const venue = await launchSignedInApp(options);
  await pressButton('Quick Booking');
  await typeText('Client name', 'Sofia Marín');
  await typeText('Guests', '20');
  return venue;
};

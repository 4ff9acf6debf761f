import {v4 as generateUuid} from 'uuid';
import type {Booking, Worker} from '../../src/domain/types';
import {buildBooking, buildSyncedRow} from './factories';

export const buildWorker = (overrides: Partial<Worker> = {}): Worker => ({
  ...buildSyncedRow(),
  name: 'Tom Ferris',
  roleLabel: '',
  phone: null,
  memberId: null,
  ...overrides,
});

export const buildAssignedBooking = (
  worker: Worker,
  overrides: Partial<Booking> = {},
): Booking => {
  const booking = buildBooking(overrides);
  return {
    ...booking,
    assignments: [
      {
        id: generateUuid(),
        bookingId: booking.id,
        workerId: worker.id,
        task: null,
      },
    ],
  };
};

import memoize from 'lodash/memoize';
import {v4 as generateUuid} from 'uuid';
import type {HistoryEntryResponse} from '../../../src/api/schema';
import {serializeInstant} from '../../../src/domain/time/intervals';
import type {Booking} from '../../../src/domain/types';
import type {FakeWorkspace} from '../FakeWorkspace';
import {
  defineWorkspaceRoute,
  requireRow,
  type WorkspaceRequest,
} from '../routing';

export type HistoryAction = HistoryEntryResponse['action'];
export type BookingValues = Partial<Omit<Booking, 'assignments'>>;

/** Newest first. */
const getEntries = memoize(
  (_workspace: FakeWorkspace): HistoryEntryResponse[] => [],
);

/** `booking` is the row before it received `values`. */
export const recordHistory = (
  {workspace, member}: WorkspaceRequest<unknown>,
  booking: Booking,
  action: HistoryAction,
  values: BookingValues = {},
): void => {
  const changes = Object.entries(values)
    .map(([field, newValue]) => ({
      field,
      oldValue: booking[field as keyof BookingValues],
      newValue,
    }))
    .filter(
      ({field, oldValue, newValue}) =>
        field !== 'depositPaidAt' && oldValue !== newValue,
    );
  getEntries(workspace).unshift({
    id: generateUuid(),
    bookingId: booking.id,
    memberId: member.id,
    action,
    at: serializeInstant(Date.now()),
    changes,
  });
};

export const HISTORY_ROUTE = defineWorkspaceRoute(
  'GET /bookings/:bookingId/history',
  ({workspace, params}) => {
    const {id} = requireRow(workspace, 'bookings', params.bookingId);
    return getEntries(workspace).filter(entry => entry.bookingId === id);
  },
);

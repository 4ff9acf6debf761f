import {v4 as generateUuid} from 'uuid';
import type {BookingCreate, BookingUpdate} from '../../../src/api/schema';
import {findConflict, isActiveBooking} from '../../../src/domain/conflicts';
import {canCreateBooking} from '../../../src/domain/permissions';
import {parseInterval} from '../../../src/domain/time/intervals';
import type {Booking} from '../../../src/domain/types';
import {buildBooking} from '../../support/factories';
import type {FakeWorkspace} from '../FakeWorkspace';
import {
  HttpError,
  defineWorkspaceRoute,
  requirePermission,
  requireRow,
} from '../routing';
import {HISTORY_ROUTE} from './bookingHistory';
import {filterByRange} from './sync';

export const saveBooking = (
  workspace: FakeWorkspace,
  booking: Booking,
): Booking => {
  const conflict =
    isActiveBooking(booking) &&
    findConflict(
      {...booking, ...parseInterval(booking)},
      workspace.tables,
      booking.id,
    );
  if (conflict) {
    throw new HttpError(409, 'schedule_conflict', {conflict});
  }
  return workspace.saveRow('bookings', booking);
};

export const requireVersion = (booking: Booking, version: number): void => {
  if (booking.version !== version) {
    throw new HttpError(409, 'version_mismatch');
  }
};

export const BOOKING_ROUTES = [
  HISTORY_ROUTE,
  defineWorkspaceRoute('GET /bookings', ({workspace, query}) =>
    filterByRange(workspace.tables.bookings, {
      start: query.from,
      end: query.to,
    }),
  ),
  defineWorkspaceRoute('GET /bookings/:bookingId', ({workspace, params}) =>
    requireRow(workspace, 'bookings', params.bookingId),
  ),
  defineWorkspaceRoute<BookingCreate>(
    'POST /bookings',
    ({workspace, member, body}) => {
      requirePermission(canCreateBooking(member));
      const id = body.id ?? generateUuid();
      const space = requireRow(workspace, 'spaces', body.spaceId);
      const booking = buildBooking({
        ...body,
        id,
        setupMinutes: body.setupMinutes ?? space.setupMinutes,
        cleanupMinutes: body.cleanupMinutes ?? space.cleanupMinutes,
        createdBy: member.id,
      });
      return (
        workspace.findRow('bookings', id) ?? saveBooking(workspace, booking)
      );
    },
  ),
  defineWorkspaceRoute<BookingUpdate>(
    'PATCH /bookings/:bookingId',
    ({workspace, params, body}) => {
      const booking = requireRow(workspace, 'bookings', params.bookingId);
      requireVersion(booking, body.version);
      return saveBooking(workspace, {
        ...booking,
        ...body,
        version: booking.version + 1,
      });
    },
  ),
];

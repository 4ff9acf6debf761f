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
  type WorkspaceRequest,
} from '../routing';
import {
  HISTORY_ROUTE,
  recordHistory,
  type BookingValues,
  type HistoryAction,
} from './bookingHistory';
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

export const changeBooking = (
  request: WorkspaceRequest<unknown>,
  booking: Booking,
  action: HistoryAction,
  values: BookingValues,
): Booking => {
  const savedBooking = saveBooking(request.workspace, {
    ...booking,
    ...values,
    version: booking.version + 1,
  });
  recordHistory(request, booking, action, values);
  return savedBooking;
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
  defineWorkspaceRoute<BookingCreate>('POST /bookings', request => {
    const {workspace, member, body} = request;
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
    const storedBooking = workspace.findRow('bookings', id);
    if (storedBooking) {
      return storedBooking;
    }
    const savedBooking = saveBooking(workspace, booking);
    recordHistory(request, savedBooking, 'created');
    return savedBooking;
  }),
  defineWorkspaceRoute<BookingUpdate>('PATCH /bookings/:bookingId', request => {
    const {version, ...values} = request.body;
    const booking = requireRow(
      request.workspace,
      'bookings',
      request.params.bookingId,
    );
    requireVersion(booking, version);
    return changeBooking(request, booking, 'edited', values);
  }),
];

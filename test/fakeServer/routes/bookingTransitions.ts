import type {
  DepositPayment,
  FullPayment,
  VersionedRequest,
} from '../../../src/api/schema';
import {isActiveBooking} from '../../../src/domain/conflicts';
import {
  canEditBooking,
  canEditPayments,
  canManageWorkspace,
} from '../../../src/domain/permissions';
import {serializeInstant} from '../../../src/domain/time/intervals';
import type {Booking, Member} from '../../../src/domain/types';
import {
  defineWorkspaceRoute,
  requirePermission,
  requireRow,
  type WorkspaceRequest,
} from '../routing';
import {recordHistory} from './bookingHistory';
import {changeBooking, requireVersion} from './bookings';

type TransitionRequest = WorkspaceRequest<DepositPayment & FullPayment>;

const deletedBookingsById = new Map<string, Booking>();

const defineTransition = (
  path: string,
  isPermitted: (member: Member, booking: Booking) => boolean,
  handle: (request: TransitionRequest, booking: Booking) => unknown,
) =>
  defineWorkspaceRoute(
    `POST /bookings/:bookingId/${path}`,
    (request: TransitionRequest) => {
      const booking = requireRow(
        request.workspace,
        'bookings',
        request.params.bookingId,
      );
      requirePermission(isPermitted(request.member, booking));
      requireVersion(booking, request.body.version);
      return handle(request, booking);
    },
  );

const confirmBooking = (request: TransitionRequest, booking: Booking) =>
  changeBooking(request, booking, 'confirmed', {status: 'confirmed'});

const cancelBooking = (request: TransitionRequest, booking: Booking) =>
  changeBooking(request, booking, 'cancelled', {status: 'cancelled'});

export const BOOKING_TRANSITION_ROUTES = [
  defineTransition('confirm', canEditBooking, confirmBooking),
  defineTransition('cancel', canEditBooking, cancelBooking),
  defineTransition('following/cancel', canEditBooking, (request, first) =>
    request.workspace.tables.bookings
      .filter(
        booking =>
          booking.seriesId === first.seriesId &&
          booking.start >= first.start &&
          isActiveBooking(booking),
      )
      .map(booking => cancelBooking(request, booking)),
  ),
  defineTransition('restore', canEditBooking, (request, booking) =>
    changeBooking(request, booking, 'restored', {status: 'pending'}),
  ),
  defineTransition('mark-deposit-paid', canEditPayments, (request, booking) => {
    const {depositAmount = null, alsoConfirm, version} = request.body;
    const savedBooking = changeBooking(request, booking, 'deposit_paid', {
      paymentStatus: 'deposit_paid',
      depositAmount,
      depositPaidAt: serializeInstant(Date.now()),
      paidAmount: depositAmount,
    });
    return alsoConfirm
      ? confirmBooking(request, {...savedBooking, version})
      : savedBooking;
  }),
  defineTransition('mark-paid', canEditPayments, (request, booking) =>
    changeBooking(request, booking, 'paid', {
      paymentStatus: 'paid',
      paidAmount: request.body.paidAmount ?? null,
    }),
  ),
  defineTransition('undo-payment', canEditPayments, (request, booking) =>
    changeBooking(
      request,
      booking,
      'payment_undone',
      booking.paymentStatus === 'paid' && booking.depositPaidAt
        ? {paymentStatus: 'deposit_paid', paidAmount: booking.depositAmount}
        : {
            paymentStatus: 'unpaid',
            depositAmount: null,
            depositPaidAt: null,
            paidAmount: null,
          },
    ),
  ),
  defineWorkspaceRoute('DELETE /bookings/:bookingId', request => {
    const {workspace, member, params, query} = request;
    requirePermission(canManageWorkspace(member));
    const booking = requireRow(workspace, 'bookings', params.bookingId);
    requireVersion(booking, Number(query.version));
    workspace.deleteRow('bookings', booking.id);
    deletedBookingsById.set(booking.id, booking);
    recordHistory(request, booking, 'deleted');
    return booking;
  }),
  defineWorkspaceRoute<VersionedRequest>(
    'POST /bookings/:bookingId/undelete',
    request => {
      requirePermission(canManageWorkspace(request.member));
      const booking = deletedBookingsById.get(request.params.bookingId)!;
      requireVersion(booking, request.body.version);
      return changeBooking(request, booking, 'undeleted', {});
    },
  ),
];

import memoize from 'lodash/memoize';
import {v4 as generateUuid} from 'uuid';
import type {AttachmentResponse} from '../../../src/api/schema';
import {
  canEditBooking,
  canManageWorkspace,
} from '../../../src/domain/permissions';
import {serializeInstant} from '../../../src/domain/time/intervals';
import type {Booking} from '../../../src/domain/types';
import type {FakeWorkspace} from '../FakeWorkspace';
import {
  HttpError,
  defineWorkspaceRoute,
  requirePermission,
  requireRow,
  type WorkspaceRequest,
} from '../routing';

const getStoredFiles = memoize(
  (_workspace: FakeWorkspace) =>
    new Map<string, {attachment: AttachmentResponse; file: File}>(),
);

const getFeedUrlsByMemberId = memoize(
  (_workspace: FakeWorkspace) => new Map<string, string>(),
);

export const storeAttachment = (
  workspace: FakeWorkspace,
  booking: Booking,
  file: File,
  memberId = booking.createdBy,
): AttachmentResponse => {
  const attachment = {
    id: generateUuid(),
    bookingId: booking.id,
    fileName: file.name,
    contentType: file.type,
    sizeBytes: file.size,
    createdBy: memberId,
    createdAt: serializeInstant(Date.now()),
  };
  getStoredFiles(workspace).set(attachment.id, {attachment, file});
  workspace.saveRow('bookings', booking);
  return attachment;
};

const requireEditableBooking = ({
  workspace,
  member,
  params,
}: WorkspaceRequest<unknown>) => {
  const booking = requireRow(workspace, 'bookings', params.bookingId);
  requirePermission(canEditBooking(member, booking));
  return booking;
};

const requireStoredFile = ({workspace, params}: WorkspaceRequest<unknown>) => {
  const storedFile = getStoredFiles(workspace).get(params.attachmentId);
  if (!storedFile) {
    throw new HttpError(404, 'not_found');
  }
  return storedFile;
};

const defineFeedRoute = (
  method: string,
  handle: (feedUrls: Map<string, string>, memberId: string) => unknown,
) =>
  defineWorkspaceRoute(`${method} /calendar-feed`, ({workspace, member}) => {
    requirePermission(canManageWorkspace(member));
    if (method !== 'GET') {
      workspace.updateDetails();
    }
    return handle(getFeedUrlsByMemberId(workspace), member.id);
  });

export const FILE_ROUTES = [
  defineWorkspaceRoute(
    'GET /bookings/:bookingId/attachments',
    ({workspace, params}) => {
      const {id} = requireRow(workspace, 'bookings', params.bookingId);
      return [...getStoredFiles(workspace).values()]
        .map(({attachment}) => attachment)
        .filter(({bookingId}) => bookingId === id);
    },
  ),
  defineWorkspaceRoute<FormData>(
    'POST /bookings/:bookingId/attachments',
    request =>
      storeAttachment(
        request.workspace,
        requireEditableBooking(request),
        request.body.get('file') as File,
        request.member.id,
      ),
  ),
  defineWorkspaceRoute(
    'GET /bookings/:bookingId/attachments/:attachmentId',
    request => requireStoredFile(request).file,
  ),
  defineWorkspaceRoute(
    'DELETE /bookings/:bookingId/attachments/:attachmentId',
    request => {
      const booking = requireEditableBooking(request);
      getStoredFiles(request.workspace).delete(
        requireStoredFile(request).attachment.id,
      );
      request.workspace.saveRow('bookings', booking);
    },
  ),
  defineFeedRoute('GET', (feedUrls, memberId) => ({
    url: feedUrls.get(memberId) ?? null,
  })),
  defineFeedRoute('POST', (feedUrls, memberId) => {
    const url = `http://localhost/calendar-feeds/${generateUuid()}.ics`;
    feedUrls.set(memberId, url);
    return {url};
  }),
  defineFeedRoute('DELETE', (feedUrls, memberId) => {
    feedUrls.delete(memberId);
  }),
];

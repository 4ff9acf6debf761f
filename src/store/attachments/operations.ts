import * as attachmentsApi from '../../api/attachments';
import type {AttachmentResponse} from '../../api/schema';
import type {UploadControls} from '../../api/transfers';
import type {DownloadedFile, UploadFile} from '../../domain/files';
import type {Saga} from '../effects';
import {callWorkspaceApi, writeToWorkspace} from '../requests';

export function* loadAttachments(
  bookingId: string,
): Saga<AttachmentResponse[]> {
  return yield* callWorkspaceApi(attachmentsApi.listAttachments, bookingId);
}

export function* addAttachment(
  bookingId: string,
  file: UploadFile,
  controls: UploadControls,
): Saga<AttachmentResponse> {
  return yield* writeToWorkspace(
    attachmentsApi.addAttachment,
    bookingId,
    file,
    controls,
  );
}

export function* downloadAttachment(
  attachment: AttachmentResponse,
): Saga<DownloadedFile> {
  return {
    name: attachment.fileName,
    mediaType: attachment.contentType,
    content: yield* callWorkspaceApi(
      attachmentsApi.downloadAttachment,
      attachment,
    ),
  };
}

export function* deleteAttachment(attachment: AttachmentResponse): Saga {
  yield* writeToWorkspace(attachmentsApi.deleteAttachment, attachment);
}

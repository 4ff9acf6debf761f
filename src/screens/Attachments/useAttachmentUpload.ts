import type {ApiErrorCode} from '../../api/errors';
import type {AttachmentResponse} from '../../api/schema';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_BYTES,
  MAX_STORAGE_GIBIBYTES,
} from '../../constants/limits';
import {formatFileSize} from '../../domain/files';
import {useFilePicker} from '../../hooks/useFilePicker';
import {useOperation} from '../../hooks/useOperation';
import {useUpload, type Upload} from '../../hooks/useUpload';
import {addAttachment} from '../../store/attachments/operations';
import {showErrorToast, showToast} from '../../utils/toast';

const HANDLED_CODES: ApiErrorCode[] = [
  'payload_too_large',
  'validation_failed',
];
const COUNT_LIMIT_TEXT = `A booking holds up to ${MAX_ATTACHMENT_COUNT} files. Delete one to add another.`;
const SIZE_LIMIT_TEXT = `There’s no room for this file. A workspace holds ${MAX_STORAGE_GIBIBYTES} GB of files, each up to ${formatFileSize(MAX_FILE_BYTES)}.`;

type AttachmentUpload = {
  attachFile: () => Promise<void>;
  upload: Upload | null;
  isBusy: boolean;
};

export const useAttachmentUpload = (
  bookingId: string,
  attachmentCount: number,
  onAdded: (attachment: AttachmentResponse) => void,
): AttachmentUpload => {
  const {chooseFile, isChoosing} = useFilePicker(showErrorToast);
  const {upload, trackUpload} = useUpload();
  const addition = useOperation(addAttachment, HANDLED_CODES);

  const attachFile = async (): Promise<void> => {
    if (attachmentCount >= MAX_ATTACHMENT_COUNT) {
      showErrorToast(COUNT_LIMIT_TEXT);
      return;
    }
    const file = await chooseFile();
    if (!file) {
      return;
    }
    const result = await trackUpload(file.name, controls =>
      addition.run(bookingId, file, controls),
    );
    if (result.ok) {
      onAdded(result.value);
      showToast('File attached');
    } else if (result.error.code === 'payload_too_large') {
      showErrorToast(SIZE_LIMIT_TEXT);
    } else if (result.error.code === 'validation_failed') {
      const isFull = result.error.fieldErrors.some(
        ({field}) => field === 'bookingId',
      );
      showErrorToast(isFull ? COUNT_LIMIT_TEXT : `“${file.name}” is empty.`);
    }
  };

  return {attachFile, upload, isBusy: isChoosing || upload !== null};
};

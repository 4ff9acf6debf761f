import {MAX_FILE_BYTES} from '../constants/limits';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

/** What `FormData` sends as a file. React Native streams the second kind from disk. */
export type FilePart = Blob | {uri: string; name: string; type: string};

export type UploadFile = {name: string; part: FilePart};

export type DownloadedFile = {name: string; mediaType: string; content: Blob};

/** `340 KB`, `1.5 MB` */
export const formatFileSize = (sizeBytes: number): string =>
  sizeBytes < 1000 * KIBIBYTE
    ? `${Math.ceil(sizeBytes / KIBIBYTE)} KB`
    : `${Number((sizeBytes / MEBIBYTE).toFixed(1))} MB`;

/** Returns why the server would refuse the file. An unknown size is left to the server. */
export const validateFileSize = (
  name: string,
  sizeBytes: number | null,
): string | undefined => {
  if (sizeBytes === 0) {
    return `“${name}” is empty.`;
  }
  if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
    return `“${name}” is too large. Choose a file of up to ${formatFileSize(MAX_FILE_BYTES)}.`;
  }
  return undefined;
};

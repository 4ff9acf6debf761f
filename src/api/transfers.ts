/** Requests that carry a file. */
import type {UploadFile} from '../domain/files';
import {readBody, type ApiClient} from './client';

/** Android applies a timeout to the whole request. This allows 20 MiB at 300 kbit/s. */
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export type UploadControls = {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export const uploadFile = <Body>(
  client: ApiClient,
  path: string,
  file: UploadFile,
  fields: Record<string, string | undefined>,
  {onProgress, signal}: UploadControls = {},
): Promise<Body> => {
  const form = new FormData();
  form.append('file', file.part as Blob);
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) {
      form.append(name, value);
    }
  }
  return readBody(
    client.post(path, form, {
      timeout: TRANSFER_TIMEOUT_MS,
      signal,
      onUploadProgress: ({progress}) => onProgress?.(progress ?? 0),
    }),
  );
};

/** A blob stays in native memory, while an array buffer is decoded from base64 in JavaScript. */
export const downloadFile = (
  client: ApiClient,
  path: string,
  params?: Record<string, string>,
): Promise<Blob> =>
  readBody(
    client.get(path, {
      params,
      responseType: 'blob',
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  );

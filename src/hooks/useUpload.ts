import {useState} from 'react';
import type {UploadControls} from '../api/transfers';

export type Upload = {fileName: string; fraction: number; cancel: () => void};

type UploadTracker = {
  /** Null between uploads. */
  upload: Upload | null;
  trackUpload: <Value>(
    fileName: string,
    sendFile: (controls: UploadControls) => Promise<Value>,
  ) => Promise<Value>;
};

/** Holds the progress of one upload at a time, and lets the user cancel it. */
export const useUpload = (): UploadTracker => {
  const [upload, setUpload] = useState<Upload | null>(null);

  const trackUpload: UploadTracker['trackUpload'] = async (
    fileName,
    sendFile,
  ) => {
    const controller = new AbortController();
    setUpload({fileName, fraction: 0, cancel: () => controller.abort()});
    try {
      return await sendFile({
        signal: controller.signal,
        // axios throttles progress events, so one can arrive after the request has ended.
        onProgress: fraction =>
          setUpload(current => current && {...current, fraction}),
      });
    } finally {
      setUpload(null);
    }
  };

  return {upload, trackUpload};
};

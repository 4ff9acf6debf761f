import {useState} from 'react';
import {validateFileSize, type UploadFile} from '../domain/files';
import {usePlatformServices} from '../platform/PlatformContext';

type FilePicker = {
  /** Resolves to null when the user cancels, or after `onError`. */
  chooseFile: () => Promise<UploadFile | null>;
  isChoosing: boolean;
};

/** Refuses an empty or oversized file before it is copied or sent. */
export const useFilePicker = (
  onError: (errorText: string) => void,
): FilePicker => {
  const {pickFile} = usePlatformServices();
  const [isChoosing, setIsChoosing] = useState(false);

  const chooseFile = async (): Promise<UploadFile | null> => {
    setIsChoosing(true);
    try {
      const file = await pickFile();
      if (!file) {
        return null;
      }
      const errorText = validateFileSize(file.name, file.sizeBytes);
      if (errorText) {
        onError(errorText);
        return null;
      }
      return {name: file.name, part: await file.createPart()};
    } catch {
      onError('Couldn’t get that file. Save it to your phone and try again.');
      return null;
    } finally {
      setIsChoosing(false);
    }
  };

  return {chooseFile, isChoosing};
};

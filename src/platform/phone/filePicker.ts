import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type {FilePart} from '../../domain/files';
import type {PickedFile} from '../types';

const DEFAULT_FILE_NAME = 'file';
/** Android refuses to send a file part that has no media type. */
const DEFAULT_MEDIA_TYPE = 'application/octet-stream';

/**
 * Android takes a part's length from `InputStream.available()`, which is wrong for a file that a
 * cloud provider streams. A local copy also stays the same between a preview and its import.
 */
const copyToCache = async (
  {uri, type}: DocumentPickerResponse,
  name: string,
): Promise<FilePart> => {
  // Each copy gets its own directory, and a provider's display name need not be a valid path.
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: DEFAULT_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  return {uri: copy.localUri, name, type: type ?? DEFAULT_MEDIA_TYPE};
};

/** Offers every file: providers disagree on the media types of CSV and ICS. */
export const pickFile = async (): Promise<PickedFile | null> => {
  try {
    const [response] = await pick();
    const name = response.name ?? DEFAULT_FILE_NAME;
    return {
      name,
      sizeBytes: response.size,
      createPart: () => copyToCache(response, name),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};

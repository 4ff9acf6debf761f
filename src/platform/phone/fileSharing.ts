import {isKnownType} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {DownloadedFile} from '../../domain/files';

/** A response's blob has no type on Android, and the share sheet reads the type from the URL. */
const encodeDataUrl = ({content, mediaType}: DownloadedFile): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content.slice(0, content.size, mediaType));
  });

/**
 * Android's sheet lists viewer apps only for a single `url`, and then appends the media type's
 * extension to `filename`. With `urls`, both platforms keep the name as it is.
 */
const buildFileOptions = (
  {name, mediaType}: DownloadedFile,
  url: string,
): ShareOptions => {
  if (Platform.OS === 'android') {
    const extension = isKnownType({
      kind: 'mimeType',
      value: mediaType,
    }).preferredFilenameExtension;
    if (extension && name.toLowerCase().endsWith(`.${extension}`)) {
      return {
        url,
        filename: name.slice(0, name.lastIndexOf('.')),
        showAppsToView: true,
      };
    }
  }
  return {urls: [url], filenames: [name]};
};

export const shareFile = async (file: DownloadedFile): Promise<void> => {
  await Share.open({
    ...buildFileOptions(file, await encodeDataUrl(file)),
    // The library's file provider does not serve Android's external cache, its default.
    useInternalStorage: true,
    failOnCancel: false,
  });
};

import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {DownloadedFile} from '../domain/files';
import {usePlatformServices} from '../platform/PlatformContext';
import type {Saga} from '../store/effects';
import {showErrorToast} from '../utils/toast';
import {useOperation} from './useOperation';

type FileDownload<Args extends unknown[]> = {
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
};

/** Downloads a file and opens the share sheet on it, unless the user has left the screen. */
export const useFileDownload = <Args extends unknown[]>(
  saga: (...args: Args) => Saga<DownloadedFile>,
): FileDownload<Args> => {
  const navigation = useNavigation();
  const {shareFile} = usePlatformServices();
  const download = useOperation(saga);
  const [isSharing, setIsSharing] = useState(false);

  const downloadAndShare = async (...args: Args): Promise<void> => {
    const result = await download.run(...args);
    if (result.ok && navigation.isFocused()) {
      setIsSharing(true);
      await shareFile(result.value).catch(() =>
        showErrorToast(
          'Couldn’t open the file. Check that your phone has free storage.',
        ),
      );
      setIsSharing(false);
    }
  };

  return {run: downloadAndShare, isRunning: download.isRunning || isSharing};
};

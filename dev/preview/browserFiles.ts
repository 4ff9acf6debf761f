import type {DownloadedFile} from '../../src/domain/files';
import type {PickedFile} from '../../src/platform/types';
import {toPickedFile} from '../pickedFile';

export const pickFile = (): Promise<PickedFile | null> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () =>
      resolve(input.files?.length ? toPickedFile(input.files[0]) : null);
    input.oncancel = () => resolve(null);
    input.click();
  });

/** A download stands in for the share sheet. */
export const shareFile = async ({
  name,
  content,
}: DownloadedFile): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

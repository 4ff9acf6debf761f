import type {PickedFile} from '../src/platform/types';

export const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  createPart: async () => file,
});

import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {pickFile} from '../../src/platform/phone/filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const SOURCE_URI = 'content://drive/1';
const LOCAL_URI = 'file:///cache/1/file';

const mockDocument = (overrides = {}) =>
  (pick as jest.Mock).mockResolvedValue([
    {
      uri: SOURCE_URI,
      name: 'Menu.pdf',
      type: 'application/pdf',
      size: 2048,
      ...overrides,
    },
  ]);

beforeEach(() => {
  jest
    .mocked(keepLocalCopy)
    .mockReset()
    .mockResolvedValue([
      {status: 'success', sourceUri: SOURCE_URI, localUri: LOCAL_URI},
    ]);
});

test('reports the size before it copies the file', async () => {
  mockDocument();

  expect(await pickFile()).toMatchObject({name: 'Menu.pdf', sizeBytes: 2048});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('the part points at a local copy and keeps the name', async () => {
  mockDocument();

  expect(await (await pickFile())?.createPart()).toEqual({
    uri: LOCAL_URI,
    name: 'Menu.pdf',
    type: 'application/pdf',
  });
});

test('the part has a name and a type when the provider reports neither', async () => {
  mockDocument({name: null, type: null});

  expect(await (await pickFile())?.createPart()).toMatchObject({
    name: 'file',
    type: 'application/octet-stream',
  });
});

test('a failed copy rejects', async () => {
  mockDocument();
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'error', sourceUri: SOURCE_URI, copyError: 'ENOSPC'},
    ]);

  await expect((await pickFile())?.createPart()).rejects.toThrow('ENOSPC');
});

test('cancelling resolves to null', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await pickFile()).toBeNull();
});

test('any other picker error rejects', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'NULL_PRESENTER'});

  await expect(pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
});

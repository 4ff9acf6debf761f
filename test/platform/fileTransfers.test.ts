/** Runs axios on React Native's own XMLHttpRequest and FormData, down to the native module. */
const mockNetworking = {
  addListener: () => ({remove: () => {}}),
  sendRequest: jest.fn(),
  abortRequest: jest.fn(),
};

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: mockNetworking,
}));

// axios reads both globals when it loads.
Object.assign(globalThis, {
  FormData: jest.requireActual('react-native/Libraries/Network/FormData')
    .default,
  XMLHttpRequest: jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default,
});
const {createApiClient} = require('../../src/api/client');
const {uploadFile} = require('../../src/api/transfers');

const PHONE_FILE = {
  name: 'Menü.csv',
  part: {uri: 'file:///cache/file', name: 'Menü.csv', type: 'text/csv'},
};
const client = createApiClient({apiUrl: 'http://localhost', token: 'token-1'});

const waitForNativeRequest = async () => {
  await jest.advanceTimersByTimeAsync(0);
  const [, , , headers, body] = mockNetworking.sendRequest.mock.lastCall;
  return {headers, body};
};

test('an upload sends the file by its URI, and omits undefined fields', async () => {
  uploadFile(client, '/imports', PHONE_FILE, {
    dryRun: 'true',
    dateOrder: undefined,
  });

  expect((await waitForNativeRequest()).body.getParts()).toMatchObject([
    {
      uri: 'file:///cache/file',
      headers: {
        'content-disposition':
          'form-data; name="file"; filename="Men%C3%BC.csv"',
        'content-type': 'text/csv',
      },
    },
    {fieldName: 'dryRun', string: 'true'},
  ]);
});

test('an upload leaves Content-Type and its boundary to the native module', async () => {
  uploadFile(client, '/imports', PHONE_FILE, {});

  expect((await waitForNativeRequest()).headers).toEqual({
    accept: expect.any(String),
    authorization: 'Bearer token-1',
  });
});

test('a cancelled upload rejects as aborted', async () => {
  const controller = new AbortController();
  const upload = uploadFile(
    client,
    '/imports',
    PHONE_FILE,
    {},
    {signal: controller.signal},
  );
  await waitForNativeRequest();

  controller.abort();

  await expect(upload).rejects.toMatchObject({code: 'aborted'});
});

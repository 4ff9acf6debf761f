import {screen} from '@testing-library/react-native';
import {MAX_ATTACHMENT_COUNT, MAX_FILE_BYTES} from '../../src/constants/limits';
import {storeAttachment} from '../fakeServer/routes/files';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchApp} from '../support/app';
import {buildBooking} from '../support/factories';
import {pressButton} from '../support/interactions';
import {createVenue, type VenueOptions} from '../support/venue';

const UPLOAD_REQUEST = /^POST .*attachments$/;
const MENU_FILE = new File(['%PDF'], 'Menu.pdf', {type: 'application/pdf'});

const openBookingWithFiles = async (
  files: File[],
  options: VenueOptions = {},
) => {
  const booking = buildBooking();
  const venue = createVenue({bookings: [booking], ...options});
  files.forEach(file => storeAttachment(venue.workspace, booking, file));
  venue.device.fileToPick = MENU_FILE;
  await launchApp(venue.device);
  await pressButton(/^Priya Nair, Main/);
  return venue;
};

test('lists an added file with its size and time', async () => {
  await openBookingWithFiles([]);

  await pressButton('Add file');

  expect(
    screen.getByRole('button', {name: 'Menu.pdf, 1 KB · Today, 13:20'}),
  ).toBeOnTheScreen();
});

test('a slow upload shows its progress bar and outlasts the usual timeout', async () => {
  const {server} = await openBookingWithFiles([]);
  server.failNextRequest(UPLOAD_REQUEST, 'noResponse');

  await pressButton('Add file');
  await advanceTime(20_000);

  expect(
    screen.getByRole('progressbar', {name: 'Uploading Menu.pdf'}),
  ).toBeOnTheScreen();
});

test('cancelling the picker sends nothing', async () => {
  const {server, device} = await openBookingWithFiles([]);
  device.fileToPick = null;

  await pressButton('Add file');

  expect(server.countRequests(UPLOAD_REQUEST)).toBe(0);
});

test('refuses a file over the size limit before sending it', async () => {
  const {server, device} = await openBookingWithFiles([]);
  device.fileToPick = new File(
    [new Uint8Array(MAX_FILE_BYTES + 1)],
    'Tour.mov',
  );

  await pressButton('Add file');

  expect(
    screen.getByText('“Tour.mov” is too large. Choose a file of up to 20 MB.'),
  ).toBeOnTheScreen();
  expect(server.countRequests(UPLOAD_REQUEST)).toBe(0);
});

test('refuses a file over the count limit before sending it', async () => {
  const {server} = await openBookingWithFiles(
    Array(MAX_ATTACHMENT_COUNT).fill(MENU_FILE),
  );

  await pressButton('Add file');

  expect(screen.getByText(/^A booking holds up to 50 files/)).toBeOnTheScreen();
  expect(server.countRequests(UPLOAD_REQUEST)).toBe(0);
});

test('names the storage limit when the workspace is full', async () => {
  const {server} = await openBookingWithFiles([]);
  server.failNextRequest(
    UPLOAD_REQUEST,
    new HttpError(413, 'payload_too_large'),
  );

  await pressButton('Add file');

  expect(screen.getByText(/A workspace holds 5 GB of files/)).toBeOnTheScreen();
  expect(screen.queryByText('Menu.pdf')).toBeNull();
});

test('lists a file once when the response to its upload is lost', async () => {
  const {server} = await openBookingWithFiles([]);
  server.failNextRequest(UPLOAD_REQUEST, 'lostResponse');

  await pressButton('Add file');

  expect(screen.getAllByRole('button', {name: /^Menu.pdf, /})).toHaveLength(1);
});

test('opens a file in the share sheet', async () => {
  const {device} = await openBookingWithFiles([MENU_FILE]);

  await pressButton(/^Menu.pdf, /);

  expect(device.sharedFiles).toEqual([
    {name: 'Menu.pdf', mediaType: 'application/pdf', content: MENU_FILE},
  ]);
});

test('words a failed download by the code in its body', async () => {
  const {server} = await openBookingWithFiles([MENU_FILE]);
  server.failNextRequest(
    /^GET .*attachments\//,
    new HttpError(404, 'not_found'),
  );

  await pressButton(/^Menu.pdf, /);

  expect(screen.getByText(/^That no longer exists/)).toBeOnTheScreen();
});

test('deletes a file after confirmation', async () => {
  await openBookingWithFiles([MENU_FILE]);

  await pressButton('Delete Menu.pdf');
  await pressButton('Delete file');

  expect(screen.queryByText('Menu.pdf')).toBeNull();
});

test('read-only staff can neither add nor delete', async () => {
  await openBookingWithFiles([MENU_FILE], {member: {role: 'staff'}});

  expect(screen.getByText('Menu.pdf')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /^(Add file|Delete Menu.pdf)$/}),
  ).toBeNull();
});

test('read-only staff see no card on a booking without files', async () => {
  await openBookingWithFiles([], {member: {role: 'staff'}});

  expect(screen.queryByText('Attachments')).toBeNull();
});

test('a lost connection disables adding and says why', async () => {
  const {server} = await openBookingWithFiles([]);
  server.isReachable = false;

  await pressButton('Add file');

  expect(screen.getByRole('button', {name: 'Add file'})).toBeDisabled();
  expect(screen.getByText('Files need a connection.')).toBeOnTheScreen();
});

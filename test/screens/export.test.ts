import {screen} from '@testing-library/react-native';
import {defineWorkspaceRoute} from '../fakeServer/routing';
import {advanceTime, launchSignedInApp} from '../support/app';
import {pickValue, pressButton, pressControl} from '../support/interactions';

const CONTENT = new Blob(['Client name']);
const DOWNLOAD_DURATION_MS = 5000;

const openExport = async () => {
  const venue = await launchSignedInApp({
    workspace: {timeZone: 'Europe/London'},
  });
  const queries: Record<string, string>[] = [];
  venue.server.addRoute(
    defineWorkspaceRoute('GET /exports', ({query}) => {
      queries.push(query);
      return new Promise(resolve =>
        setTimeout(resolve, DOWNLOAD_DURATION_MS, CONTENT),
      );
    }),
  );
  await pressControl('tab', 'Settings');
  await pressButton('Export bookings');
  return {...venue, queries};
};

test('shares this year as XLSX by default', async () => {
  const {device} = await openExport();

  await pressButton('Export');
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(device.sharedFiles).toEqual([
    {
      name: 'bookings-2027-01-01-to-2027-12-31.xlsx',
      mediaType:
        'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      content: CONTENT,
    },
  ]);
});

test('requests whole days in the workspace zone', async () => {
  const {queries} = await openExport();
  await pressControl('radio', 'This month');
  await pressControl('radio', /^CSV/);

  await pressButton('Export');

  expect(queries).toEqual([
    {format: 'csv', from: '2027-05-31T23:00:00Z', to: '2027-06-30T23:00:00Z'},
  ]);
});

test('a reversed range cannot be exported', async () => {
  await openExport();

  await pickValue('To', '2026-12-31');

  expect(
    screen.getByText('The last date can’t be before the first.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Export'})).toBeDisabled();
});

test('opens no share sheet after the user has left', async () => {
  const {device} = await openExport();
  await pressButton('Export');

  await pressButton('Back');
  await advanceTime(DOWNLOAD_DURATION_MS);

  expect(device.sharedFiles).toEqual([]);
});

test('Settings hides Your data from staff', async () => {
  await launchSignedInApp({member: {role: 'staff'}});

  await pressControl('tab', 'Settings');

  expect(screen.queryByText('Your data')).toBeNull();
});

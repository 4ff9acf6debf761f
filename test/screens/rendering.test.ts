import range from 'lodash/range';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime, launchApp, launchSignedInApp} from '../support/app';
import {listShownClients, selectView} from '../support/calendar';
import {createCommitCounter} from '../support/commitCounter';
import {buildBooking, buildTimes} from '../support/factories';
import {pressControl} from '../support/interactions';
import {createVenue} from '../support/venue';

/** Today and Reminders stay mounted behind the calendar, so their updates count too. */
const openTabs = async (view: 'Month' | 'Week' | 'Day') => {
  const venue = createVenue({bookings: [buildBooking()]});
  const {wrapper, onCommit} = createCommitCounter();
  await launchApp(venue.device, {wrapper});
  await pressControl('tab', /^Reminders/);
  await pressControl('tab', 'Calendar');
  await selectView(view);
  onCommit.mockClear();
  venue.server.requestLines = [];
  venue.device.storage.writtenKeys = [];
  return {...venue, onCommit};
};

test.each(['Month', 'Week', 'Day'] as const)(
  'a poll with no changes renders nothing in %s',
  async view => {
    const {server, onCommit} = await openTabs(view);

    await advanceTime(POLL_INTERVAL_MS);

    expect(server.countRequests(/changes/)).toBe(1);
    expect(onCommit).not.toHaveBeenCalled();
  },
);

test('a poll with no changes rewrites no cached month', async () => {
  const {device} = await openTabs('Month');

  await advanceTime(POLL_INTERVAL_MS);

  expect(device.storage.writtenKeys).toEqual([
    'cache/user-1/workspace-1/index',
  ]);
});

test('a booking on a date that no screen shows renders nothing', async () => {
  const {workspace, device, onCommit} = await openTabs('Week');
  workspace.saveRow(
    'bookings',
    buildBooking({
      status: 'confirmed',
      ...buildTimes('14:00', '16:00', '2027-06-28'),
    }),
  );

  await advanceTime(POLL_INTERVAL_MS);

  expect(device.storage.writtenKeys).toContain(
    'cache/user-1/workspace-1/bookings/2027-06',
  );
  expect(onCommit).not.toHaveBeenCalled();
});

test('Today mounts only the first events of a busy day', async () => {
  await launchSignedInApp({bookings: range(60).map(() => buildBooking())});

  expect(listShownClients()).toHaveLength(10);
});

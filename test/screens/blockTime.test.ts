import {act, fireEvent, screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime} from '../support/app';
import {launchCalendar} from '../support/calendar';
import {
  GARDEN_SPACE_ID,
  MEMBER_ID,
  buildBlock,
  buildBooking,
  buildTimes,
} from '../support/factories';
import {
  pickValue,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import type {VenueOptions} from '../support/venue';

const CREATE_REQUEST = /POST .*\/blocks$/;

const openBlockTime = async (options?: VenueOptions) => {
  const app = await launchCalendar('Day', options);
  await pressButton('Block');
  return app;
};

const setSwitch = async (label: string, value: boolean) => {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime(0);
};

const getSaveButton = () => screen.getByRole('button', {name: 'Block time'});

const listBlockLabels = () =>
  screen
    .queryAllByLabelText(/^Blocked, /)
    .map(block => block.props.accessibilityLabel);

describe('blocking time', () => {
  test('saves the space, times and weekdays that the sentence names', async () => {
    const {workspace} = await openBlockTime();
    await pressControl('radio', 'Garden');
    await pickValue('Last date', '2027-06-22');
    await pressControl('checkbox', 'Monday');
    await setSwitch('All day', false);
    expect(
      screen.getByText(
        'Garden will be blocked from 09:00 to 17:00, every Monday from Sat 12 Jun to Tue 22 Jun.',
      ),
    ).toBeOnTheScreen();

    await pressButton('Block time');

    expect(workspace.tables.blocks).toMatchObject([
      {spaceId: GARDEN_SPACE_ID, ...buildTimes('09:00', '17:00', '2027-06-14')},
      {spaceId: GARDEN_SPACE_ID, ...buildTimes('09:00', '17:00', '2027-06-21')},
    ]);
  });

  test('an end time of 00:00 is the end of the day', async () => {
    await openBlockTime();
    await setSwitch('All day', false);
    await pickValue('End', '00:00');

    await pressButton('Block time');

    expect(listBlockLabels()).toEqual([
      'Blocked, All spaces, Sat 12 Jun, 09:00–00:00',
    ]);
  });

  test('a booking that only the server knows is shown and stops the save', async () => {
    const {workspace} = await openBlockTime();
    workspace.saveRow('bookings', buildBooking());

    await pressButton('Block time');

    expect(screen.getByText('1 booking is in the way')).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  test('skipping the conflicting dates blocks the others', async () => {
    const {workspace} = await openBlockTime({bookings: [buildBooking()]});
    await pickValue('Last date', '2027-06-14');
    await setSwitch('Skip the conflicting dates', true);
    expect(screen.getByText(/, except Sat 12 Jun\.$/)).toBeOnTheScreen();

    await pressButton('Block time');

    expect(workspace.tables.blocks).toMatchObject([
      {start: '2027-06-13T00:00:00Z', end: '2027-06-15T00:00:00Z'},
    ]);
  });

  test('the summary names the free dates when they are the minority', async () => {
    await openBlockTime({bookings: [buildBooking()]});
    await pickValue('Last date', '2027-06-13');

    await setSwitch('Skip the conflicting dates', true);

    expect(
      screen.getByText(/blocked all day on Sun 13 Jun\.$/),
    ).toBeOnTheScreen();
  });

  test.each(['Closed', 'Changed'])(
    'a retry with the reason "%s" after a lost response leaves one block',
    async reason => {
      const {server, workspace} = await openBlockTime();
      await typeText('Reason', 'Closed');
      server.failNextRequest(CREATE_REQUEST, 'lostResponse');
      await pressButton('Block time');
      await typeText('Reason', reason);

      await pressButton('Block time');

      expect(workspace.tables.blocks).toMatchObject([{reason}]);
      expect(listBlockLabels()).toEqual([
        `Blocked, ${reason}, All spaces, Sat 12 Jun, all day`,
      ]);
    },
  );

  test('Undo removes the new block', async () => {
    const {workspace} = await openBlockTime();
    await pressButton('Block time');

    await pressButton('Undo');

    expect(workspace.tables.blocks).toEqual([]);
  });

  test('offline, the save is disabled', async () => {
    const {device} = await openBlockTime();

    act(() => device.setNetworkConnected(false));

    expect(getSaveButton()).toBeDisabled();
  });

  test('a manager who is made staff meanwhile cannot save', async () => {
    const {workspace} = await openBlockTime({member: {role: 'manager'}});

    workspace.saveRow('members', {
      ...workspace.findRow('members', MEMBER_ID)!,
      role: 'staff',
    });
    await advanceTime(POLL_INTERVAL_MS);

    expect(getSaveButton()).toBeDisabled();
  });
});

describe('removing a block', () => {
  test('one date of a longer block leaves the others', async () => {
    await launchCalendar('Week', {
      blocks: [
        buildBlock({
          start: '2027-06-12T00:00:00Z',
          end: '2027-06-14T00:00:00Z',
        }),
      ],
    });
    await pressButton(/^Blocked, /);
    await pressButton('Remove Sun 13 Jun only');

    await pressButton('Remove');
    await advanceTime(1000);

    expect(listBlockLabels()).toEqual([
      'Blocked, Floor polishing, All spaces, Sat 12 Jun, all day',
    ]);
  });

  test('all dates of a group leaves other groups', async () => {
    const otherBlock = buildBlock(buildTimes('08:00', '10:00', '2027-06-15'));
    const {workspace} = await launchCalendar('Day', {
      blocks: [
        buildBlock({groupId: 'group-1'}),
        buildBlock({
          groupId: 'group-1',
          ...buildTimes('14:00', '16:00', '2027-07-03'),
        }),
        otherBlock,
      ],
    });
    await pressButton(/^Blocked, /);
    await pressButton('Remove all dates');

    await pressButton('Remove');

    expect(workspace.tables.blocks).toEqual([otherBlock]);
  });

  test('staff see a block without a way to remove it', async () => {
    await launchCalendar('Day', {
      member: {role: 'staff'},
      blocks: [buildBlock()],
    });

    await pressButton(/^Blocked, /);

    expect(screen.getByText('Added by Jo Osei')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Remove/})).toBeNull();
  });
});

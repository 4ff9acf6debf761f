import {screen} from '@testing-library/react-native';
import type {Booking} from '../../src/domain/types';
import {HttpError, defineWorkspaceRoute} from '../fakeServer/routing';
import {launchOnBookingDetail} from '../support/bookingDetail';
import {
  MAIN_SPACE_ID,
  buildBooking,
  buildSpace,
  buildTimes,
} from '../support/factories';
import {
  pickValue,
  pressButton,
  pressControl,
  typeText,
} from '../support/interactions';
import type {VenueOptions} from '../support/venue';

const openEditForm = async (
  overrides?: Partial<Booking>,
  options?: VenueOptions,
) => {
  const app = await launchOnBookingDetail(overrides, options);
  await pressButton('Edit booking');
  return app;
};

describe('saving', () => {
  test('moves a booking onto part of its own time', async () => {
    const {getStoredBooking} = await openEditForm();
    await pickValue('Start', '15:00');

    await pressButton('Save changes');

    expect(getStoredBooking()).toMatchObject({
      ...buildTimes('15:00', '17:00'),
      version: 2,
    });
  });

  test('sends only the changed fields', async () => {
    const {server, booking} = await openEditForm({
      notes: 'Vegan meals\n',
      totalPrice: '200.00',
      cleanupMinutes: 20,
    });
    const handleEdit = jest.fn().mockReturnValue(booking);
    server.addRoute(defineWorkspaceRoute('PATCH /bookings/:id', handleEdit));
    await typeText('Guests', '45');

    await pressButton('Save changes');

    expect(handleEdit.mock.lastCall[0].body).toEqual({
      guestCount: 45,
      version: 1,
    });
  });

  test('keeps the instants of an unchanged form in another zone', async () => {
    jest.setSystemTime(Date.parse('2027-06-13T00:30:00Z'));
    const {booking, getStoredBooking} = await openEditForm(
      buildTimes('01:00', '03:00', '2027-06-13'),
      {workspace: {timeZone: 'America/Chicago'}},
    );

    await pressButton('Save changes');

    expect(screen.queryByText('Edit Booking')).not.toBeOnTheScreen();
    expect(getStoredBooking()).toEqual(booking);
  });

  test('keeps an end in the second occurrence of a repeated hour', async () => {
    jest.setSystemTime(Date.parse('2027-10-31T00:00:00Z'));
    const times = buildTimes('00:30', '01:15', '2027-10-31');
    const {getStoredBooking} = await openEditForm(times, {
      workspace: {timeZone: 'Europe/London'},
    });
    await typeText('Guests', '45');

    await pressButton('Save changes');

    expect(getStoredBooking()).toMatchObject({...times, guestCount: 45});
  });

  test('keeps an archived space', async () => {
    const {getStoredBooking} = await openEditForm(
      {},
      {
        spaces: [
          buildSpace({id: MAIN_SPACE_ID, archived: true}),
          buildSpace({name: 'Garden'}),
        ],
      },
    );
    await typeText('Guests', '45');

    await pressButton('Save changes');

    expect(getStoredBooking()).toMatchObject({
      spaceId: MAIN_SPACE_ID,
      guestCount: 45,
    });
  });

  test('is not offered to staff on a teammate’s booking', async () => {
    await launchOnBookingDetail(
      {createdBy: 'member-2'},
      {member: {role: 'staff', canBook: true}},
    );

    expect(
      screen.queryByRole('button', {name: 'Edit booking'}),
    ).not.toBeOnTheScreen();
  });
});

describe('a version mismatch', () => {
  const saveAfterTeammate = async () => {
    const app = await openEditForm();
    await typeText('Guests', '45');
    app.changeAsTeammate({guestCount: 40, ...buildTimes('17:00', '19:00')});
    await pressButton('Save changes');
    return app;
  };

  test('saves nothing and asks for a reload', async () => {
    const {getStoredBooking} = await saveAfterTeammate();

    expect(screen.getByText('This booking changed; reload')).toBeOnTheScreen();
    expect(getStoredBooking()?.guestCount).toBe(40);
  });

  test('lists the teammate’s changes after the reload', async () => {
    await saveAfterTeammate();

    await pressButton('Reload');

    expect(screen.getByText('Moved from 14:00 to 17:00')).toBeOnTheScreen();
    expect(screen.getByText('Guests changed from 30 to 40')).toBeOnTheScreen();
  });

  test('merges the user’s fields into the teammate’s version', async () => {
    const {getStoredBooking} = await saveAfterTeammate();

    await pressButton('Reload');
    await pressButton('Save changes');

    expect(getStoredBooking()).toMatchObject({
      ...buildTimes('17:00', '19:00'),
      guestCount: 45,
      version: 3,
    });
  });

  test('still asks before the kept changes are discarded', async () => {
    await saveAfterTeammate();
    await pressButton('Reload');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a series', () => {
  const seriesId = 'series-1';
  const nextOccurrence = buildBooking({
    seriesId,
    ...buildTimes('14:00', '16:00', '2027-06-13'),
  });

  const moveOntoNextOccurrence = async () => {
    const app = await openEditForm({seriesId}, {bookings: [nextOccurrence]});
    await pickValue('Date', '2027-06-13');
    return app;
  };

  test('one occurrence conflicts with the next', async () => {
    await moveOntoNextOccurrence();

    expect(screen.getByText('Main is taken then')).toBeOnTheScreen();
  });

  test('occurrences that move together do not conflict', async () => {
    const {server, booking} = await moveOntoNextOccurrence();
    server.addRoute(
      defineWorkspaceRoute('PATCH /bookings/:id/following', () => [
        booking,
        nextOccurrence,
      ]),
    );

    await pressControl('radio', 'This and following');
    await pressButton('Save changes');

    expect(screen.getByText('2 bookings updated')).toBeOnTheScreen();
  });

  test('a conflict on a later date is shown', async () => {
    const {server} = await moveOntoNextOccurrence();
    const item = buildBooking(buildTimes('15:00', '17:00', '2027-06-14'));
    server.failNextRequest(
      /following$/,
      new HttpError(409, 'schedule_conflict', {
        conflict: {kind: 'booking', item},
      }),
    );

    await pressControl('radio', 'This and following');
    await pressButton('Save changes');

    expect(screen.getByText('Mon 14 Jun, 15:00–17:00')).toBeOnTheScreen();
  });
});

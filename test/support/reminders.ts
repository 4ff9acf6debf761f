import {act, screen} from '@testing-library/react-native';
import {v4 as generateUuid} from 'uuid';
import {DEV_CODE} from '../../dev/testLogins';
import type {ReminderResponse} from '../../src/api/schema';
import type {AppStore} from '../../src/store/createAppStore';
import {
  requestSignInCode,
  signIn,
  verifySignInCode,
} from '../../src/store/session/operations';
import {launchApp} from './app';
import {USER_ID, WORKSPACE_ID} from './factories';
import type {FakeDevice} from './FakeDevice';
import {pressButton, pressControl, typeText} from './interactions';
import {createVenue, type VenueOptions} from './venue';

export const buildReminder = (
  overrides: Partial<ReminderResponse> = {},
): ReminderResponse => ({
  id: generateUuid(),
  userId: USER_ID,
  workspaceId: WORKSPACE_ID,
  title: 'Chase the deposit',
  dueAt: '2027-06-12T15:00:00Z',
  bookingId: null,
  done: false,
  ...overrides,
});

export const createVenueWithReminders = (
  reminders: ReminderResponse[] = [],
  options?: VenueOptions,
) => {
  const venue = createVenue(options);
  venue.workspace.reminders = [...reminders];
  return venue;
};

export const openRemindersTab = () => pressControl('tab', 'Reminders');

export const launchOnReminders = async (
  reminders?: ReminderResponse[],
  options?: VenueOptions,
) => {
  const venue = createVenueWithReminders(reminders, options);
  const store = await launchApp(venue.device);
  await openRemindersTab();
  return {...venue, store};
};

/** Saves it with the default due time, one hour from now. */
export const addReminder = async (title: string) => {
  await pressButton('Add a reminder');
  await typeText('Title', title);
  await pressButton('Save reminder');
};

export const getCheckbox = (title: string) =>
  screen.getByRole('checkbox', {name: title});

export const listTitles = (rows: {title: string}[]) =>
  rows.map(row => row.title);

export const setConnected = (device: FakeDevice, isConnected: boolean) =>
  act(async () => device.setNetworkConnected(isConnected));

export const signInAs = (store: AppStore, email: string) =>
  act(async () => {
    await store.runSaga(() => requestSignInCode(email));
    await store.runSaga(function* () {
      yield* signIn(yield* verifySignInCode({email, code: DEV_CODE}));
    });
  });

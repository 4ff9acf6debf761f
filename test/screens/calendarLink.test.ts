import {screen} from '@testing-library/react-native';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchSignedInApp} from '../support/app';
import {pressButton, pressControl} from '../support/interactions';

const openSettingsAsManager = async () => {
  const venue = await launchSignedInApp({member: {role: 'manager'}});
  await pressControl('tab', 'Settings');
  return venue;
};

const turnOnLink = async () => {
  const venue = await openSettingsAsManager();
  await pressButton('Calendar link, Off');
  await pressButton('Turn on link');
  return venue;
};

test('shares the link that it shows', async () => {
  const {device} = await turnOnLink();

  await pressButton('Share link');

  expect(device.sharedTexts).toEqual([
    screen.getByText(/\.ics$/).props.children,
  ]);
});

test('Settings shows that the link is on', async () => {
  await turnOnLink();

  await pressButton('Back');

  expect(
    screen.getByRole('button', {name: 'Calendar link, On'}),
  ).toBeOnTheScreen();
});

test('shows the steps for the chosen calendar', async () => {
  await turnOnLink();

  await pressControl('radio', 'Outlook');

  expect(screen.getByText(/Subscribe from web/)).toBeOnTheScreen();
});

test('turns the link off after confirmation', async () => {
  await turnOnLink();

  await pressButton('Turn off link');
  await pressButton('Turn off link');

  expect(screen.getByRole('button', {name: 'Turn on link'})).toBeOnTheScreen();
});

test('a failed load offers Retry, and no way to replace the link', async () => {
  const {server} = await openSettingsAsManager();
  server.failNextRequest(/calendar-feed/, new HttpError(500, 'internal_error'));

  await pressButton('Calendar link, Off');

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(screen.queryByText('Turn on link')).toBeNull();
});

test('a demoted manager loses the open page', async () => {
  const {workspace} = await turnOnLink();

  workspace.saveRow('members', {...workspace.tables.members[0], role: 'staff'});
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('You no longer have access')).toBeOnTheScreen();
});

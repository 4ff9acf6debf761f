import {screen} from '@testing-library/react-native';
import {pressButton, typeText} from '../support/interactions';
import {confirmAction, openSettingsPage} from '../support/settings';

const openSheet = async (buttonName: string) => {
  const venue = await openSettingsPage(/^Event types/);
  await pressButton(buttonName);
  return venue;
};

test('a new event type is listed', async () => {
  await openSheet('Add event type');
  await typeText('Name', 'Wedding');

  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Wedding'})).toBeOnTheScreen();
});

test('an event type is renamed in place', async () => {
  const {workspace} = await openSheet('Birthday');
  await typeText('Name', 'Birthday party');

  await pressButton('Save');

  expect(workspace.tables.eventTypes).toMatchObject([{name: 'Birthday party'}]);
});

test('a repeated name is refused', async () => {
  await openSheet('Add event type');
  await typeText('Name', 'birthday ');

  await pressButton('Save');

  expect(
    screen.getByText('You already have one with this name'),
  ).toBeOnTheScreen();
});

test('deleting the last event type shows the empty state', async () => {
  await openSheet('Birthday');

  await confirmAction('Delete event type');

  expect(screen.getByText('No event types')).toBeOnTheScreen();
});

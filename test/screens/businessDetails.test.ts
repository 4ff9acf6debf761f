import {screen} from '@testing-library/react-native';
import {pressButton, typeText} from '../support/interactions';
import {listCacheKeys, openSettingsPage} from '../support/settings';

const BUSINESS_ROW = /^Business details/;

const selectOption = async (fieldLabel: string, optionLabel: string) => {
  await pressButton(new RegExp(`^${fieldLabel}, `));
  await typeText('Search', optionLabel);
  await pressButton(new RegExp(`^${optionLabel}`));
};

test('a new name shows in Settings', async () => {
  await openSettingsPage(BUSINESS_ROW);
  await typeText('Business name', 'Sunny Barn');
  await pressButton('Save changes');

  await pressButton('Back');

  expect(screen.getByText('Owner · Sunny Barn')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openSettingsPage(BUSINESS_ROW);
  await typeText('Business name', 'Sunny Barn');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Time zone', 'New York', /14:00 today will show as 10:00\.$/],
  ['Time zone', 'Auckland', /will show as 02:00 on Sun 13 Jun\.$/],
  ['Currency', 'EUR', /£200 will show as €200\.$/],
])(
  '%s %s says what will change',
  async (fieldLabel, optionLabel, expectedText) => {
    await openSettingsPage(BUSINESS_ROW);

    await selectOption(fieldLabel, optionLabel);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('24:00 can be chosen as the closing time', async () => {
  const {workspace} = await openSettingsPage(BUSINESS_ROW, {
    workspace: {closingTime: '18:00'},
  });
  await selectOption('Closes', '24:00');

  await pressButton('Save changes');

  expect(workspace.details.closingTime).toBe('24:00');
});

test('a closing time before the opening time is refused', async () => {
  await openSettingsPage(BUSINESS_ROW);
  await selectOption('Closes', '02:00');

  await pressButton('Save changes');

  expect(screen.getByText(/^Closing time must be after/)).toBeOnTheScreen();
});

test('deleting the workspace needs the typed confirmation', async () => {
  await openSettingsPage(BUSINESS_ROW);

  await pressButton(/^Delete workspace/);

  expect(screen.getByLabelText('Delete workspace')).toBeDisabled();
});

test('a deleted workspace leaves no cache and shows no removal notice', async () => {
  const {server, device} = await openSettingsPage(BUSINESS_ROW);
  await pressButton(/^Delete workspace/);
  await typeText('Type DELETE to confirm', 'delete');

  await pressButton('Delete workspace');

  expect(server.database.workspaces).toEqual([]);
  expect(listCacheKeys(device)).toEqual([]);
  expect(screen.getByText('Let’s get you set up')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import range from 'lodash/range';
import {buildMember} from '../support/factories';
import {pressButton, typeText} from '../support/interactions';
import {confirmAction, openSettingsPage} from '../support/settings';
import {buildWorker} from '../support/teamFactories';

const PERSONNEL_ROW = /^Personnel/;
const worker = buildWorker();

test('a new worker is listed with their role and phone', async () => {
  await openSettingsPage(PERSONNEL_ROW);
  await pressButton('Add worker');
  await typeText('Name', 'Tom Ferris');
  await typeText('Role', 'Bartender');
  await typeText('Phone', '07700 900123');

  await pressButton('Save worker');

  expect(
    screen.getByLabelText('Tom Ferris, Bartender +44 7700 900123'),
  ).toBeOnTheScreen();
});

test('linking a member fills in an empty name', async () => {
  const teammate = buildMember();
  const {workspace} = await openSettingsPage(PERSONNEL_ROW, {
    teammates: [teammate],
  });
  await pressButton('Add worker');
  await pressButton(/^Team member/);
  await pressButton(/^Dana Kim/);

  await pressButton('Save worker');

  expect(workspace.tables.workers).toMatchObject([
    {name: 'Dana Kim', memberId: teammate.id},
  ]);
});

test('an edit keeps a teammate’s change to another field', async () => {
  const {workspace} = await openSettingsPage(PERSONNEL_ROW, {
    workers: [worker],
  });
  await pressButton('Tom Ferris');
  await typeText('Name', 'Thomas Ferris');
  workspace.saveRow('workers', {...worker, roleLabel: 'Chef'});

  await pressButton('Save worker');

  expect(screen.getByLabelText('Thomas Ferris, Chef')).toBeOnTheScreen();
});

test('a field that is changed back after a lost response is saved', async () => {
  const {server, workspace} = await openSettingsPage(PERSONNEL_ROW, {
    workers: [worker],
  });
  await pressButton('Tom Ferris');
  await typeText('Name', 'Thomas Ferris');
  server.failNextRequest(/PATCH/, 'lostResponse');
  await pressButton('Save worker');
  await typeText('Name', 'Tom Ferris');

  await pressButton('Save worker');

  expect(workspace.tables.workers).toMatchObject([{name: 'Tom Ferris'}]);
});

test('deleting the last worker shows the empty state', async () => {
  await openSettingsPage(PERSONNEL_ROW, {workers: [worker]});
  await pressButton('Tom Ferris');

  await confirmAction('Delete worker');

  expect(screen.getByText('No workers yet')).toBeOnTheScreen();
});

test('a long list is searched without accents', async () => {
  const workers = range(12).map(index =>
    buildWorker({name: `Worker ${index}`}),
  );
  await openSettingsPage(PERSONNEL_ROW, {
    workers: [...workers, buildWorker({name: 'José'})],
  });

  await typeText('Search by name or role', 'jose');

  expect(screen.getByText('José')).toBeOnTheScreen();
  expect(screen.queryByText('Worker 0')).toBeNull();
});

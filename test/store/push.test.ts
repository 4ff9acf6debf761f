import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {signOut} from '../../src/store/session/operations';
import {launchSignedInApp} from '../support/app';
import {WORKSPACE_ID, buildBooking} from '../support/factories';
import {setConnected} from '../support/reminders';

test('the app registers once, for the active workspace', async () => {
  const {device} = await launchSignedInApp();

  expect(device.pushGateway.registrations).toEqual([
    {token: 'token-1', workspaceId: WORKSPACE_ID},
  ]);
});

test('a new revision shows a teammate’s booking at once', async () => {
  const {device, workspace} = await launchSignedInApp();
  const {revision} = workspace.saveRow('bookings', buildBooking());

  await act(async () =>
    device.pushGateway.emitMessage({type: 'revision', revision}),
  );

  expect(screen.getByLabelText('1 pending')).toBeOnTheScreen();
});

test('a revision that the cache holds causes no request', async () => {
  const {device, server, workspace} = await launchSignedInApp();
  server.requestLines = [];

  await act(async () =>
    device.pushGateway.emitMessage({
      type: 'revision',
      revision: workspace.details.revision,
    }),
  );

  expect(server.requestLines).toEqual([]);
});

test('a revoked token returns to sign-in at once', async () => {
  const {device, server} = await launchSignedInApp();
  server.database.accountsByToken.clear();

  await act(async () => device.pushGateway.emitMessage({type: 'accessEnded'}));

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});

test('the registration ends in the background', async () => {
  const {device} = await launchSignedInApp();

  await act(async () => device.setAppState('background'));

  expect(device.pushGateway.activeRegistrationCount).toBe(0);
});

test('the registration ends at sign-out', async () => {
  const {device, store} = await launchSignedInApp();

  await act(() => store.runSaga(signOut));

  expect(device.pushGateway.activeRegistrationCount).toBe(0);
});

test('a restored connection replaces the registration', async () => {
  const {device} = await launchSignedInApp();
  await setConnected(device, false);

  await setConnected(device, true);

  expect(device.pushGateway.registrations).toHaveLength(2);
  expect(device.pushGateway.activeRegistrationCount).toBe(1);
});

test('a launch in the background uses no network', async () => {
  const {currentState} = AppState;
  AppState.currentState = 'background';

  const {device, server} = await launchSignedInApp();

  AppState.currentState = currentState;
  expect(device.pushGateway.registrations).toEqual([]);
  expect(server.requestLines).toEqual([]);
});

import {screen} from '@testing-library/react-native';
import {RESTART_DELAY_MS} from '../../src/store/rootSaga';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {FakeWorkspace} from '../fakeServer/FakeWorkspace';
import {HttpError, defineRoute} from '../fakeServer/routing';
import {advanceTime, launchApp, launchSignedInApp} from '../support/app';
import {
  USER_ID,
  buildMember,
  buildSpace,
  buildWorkspace,
} from '../support/factories';
import {pressButton} from '../support/interactions';
import {createVenue, type VenueOptions} from '../support/venue';

const createTwoWorkspaces = (options?: VenueOptions) => {
  const venue = createVenue(options);
  const other = new FakeWorkspace(
    buildWorkspace({id: 'workspace-2', name: 'Play Barn'}),
  );
  other.saveRow('members', buildMember({userId: USER_ID}));
  other.saveRow('spaces', buildSpace());
  venue.server.database.workspaces.push(other);
  return venue;
};

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

test('a response that cannot be applied shows the offline banner', async () => {
  const {server} = await launchSignedInApp();
  server.addRoute(
    defineRoute('GET /workspaces/:workspaceId/changes', () => ({})),
  );

  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByText('Offline, showing saved data')).toBeOnTheScreen();
});

test('a watcher restarts after an uncaught error', async () => {
  const {device} = createVenue();
  jest.spyOn(device.pushGateway, 'register').mockImplementationOnce(() => {
    throw new Error('register failed');
  });
  await launchApp(device);

  await advanceTime(RESTART_DELAY_MS);

  expect(device.pushGateway.activeRegistrationCount).toBe(1);
});

test('a proxy’s page with status 200 does not replace the reminders', async () => {
  const {server, store} = await launchSignedInApp();
  server.addRoute(defineRoute('GET /me/reminders', () => '<html></html>'));

  await advanceTime(POLL_INTERVAL_MS);

  expect(store.getState().reminders.savedById).toEqual({});
});

test('a workspace that fails to load offers the user’s other one', async () => {
  const {server, device} = createTwoWorkspaces();
  server.failNextRequest(/snapshot/, new HttpError(500, 'internal_error'));
  await launchApp(device);

  await pressButton('Switch to Play Barn');

  expect(screen.getByText('No events today')).toBeOnTheScreen();
});

test('a workspace that fails to render offers the user’s other one', async () => {
  const {device} = createTwoWorkspaces({workspace: {timeZone: 'Mars/Olympus'}});
  await launchApp(device);

  await pressButton('Switch to Play Barn');

  expect(screen.getByText('No events today')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {DEV_CODE} from '../../dev/testLogins';
import {FakeServer} from '../fakeServer/FakeServer';
import {HttpError} from '../fakeServer/routing';
import {advanceTime, launchApp} from '../support/app';
import {FakeDevice} from '../support/FakeDevice';
import {pressButton, typeText} from '../support/interactions';

let server: FakeServer;
let device: FakeDevice;

const requestCode = async (email = 'jo@example.com') => {
  await typeText('Email', email);
  await pressButton('Email me a code');
};

const openCreateWorkspace = async () => {
  await requestCode();
  await typeText('6-digit code', DEV_CODE);
  await typeText('Your name', 'Jo Osei');
  await pressButton('Continue');
  await pressButton(/Create a workspace/);
};

beforeEach(async () => {
  server = new FakeServer();
  device = new FakeDevice(server);
  await launchApp(device);
});

describe('sign-in', () => {
  test('refuses a malformed email without a request', async () => {
    await requestCode('jo@example');

    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(server.requestLines).toEqual([]);
  });

  test('keeps the email when the code cannot be sent', async () => {
    server.failNextRequest(
      /auth\/code/,
      new HttpError(503, 'service_unavailable'),
    );

    await requestCode();

    expect(screen.getByText(/unavailable right now/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('jo@example.com');
  });

  test('shows a toast at the top while the keyboard is open', async () => {
    const isVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
    server.failNextRequest(/auth\/code/, 'lostResponse');

    await requestCode();
    isVisible.mockRestore();

    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle({top: 0});
  });

  test('shows the server’s refusal of the email beside the field', async () => {
    server.failNextRequest(
      /auth\/code/,
      new HttpError(422, 'validation_failed', {
        fieldErrors: [{field: 'email', message: 'reserved domain'}],
      }),
    );

    await requestCode('jo@example.test');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t be used/);
  });

  test('retries a failed profile request without the used code', async () => {
    await requestCode();
    server.failNextRequest(/GET \/me/, 'lostResponse');
    await typeText('6-digit code', DEV_CODE);

    await pressButton('Try again');

    expect(screen.getByText('What’s your name?')).toBeOnTheScreen();
    expect(server.countRequests(/auth\/verify/)).toBe(1);
  });

  test('explains a wrong code and clears the field', async () => {
    await requestCode();

    await typeText('6-digit code', '000000');

    expect(screen.getByText(/wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('sends one request when autofill fires four times', async () => {
    await requestCode();
    server.failNextRequest(/auth\/verify/, 'noResponse');

    for (let index = 0; index < 4; index++) {
      await typeText('6-digit code', DEV_CODE);
    }

    expect(server.countRequests(/auth\/verify/)).toBe(1);
  });

  test('accepts a code pasted with a space', async () => {
    await requestCode();

    await typeText('6-digit code', '123 456');

    expect(screen.getByText('What’s your name?')).toBeOnTheScreen();
  });

  test('offers a new code after 30 seconds', async () => {
    await requestCode();
    expect(
      screen.getByRole('button', {name: 'Send a new code in 0:30'}),
    ).toBeDisabled();

    await advanceTime(30_000);
    await pressButton('Send a new code');

    expect(server.countRequests(/auth\/code/)).toBe(2);
  });

  test('keeps the user signed in across a restart', async () => {
    await requestCode();
    await typeText('6-digit code', DEV_CODE);

    await launchApp(device);

    expect(screen.getByText('What’s your name?')).toBeOnTheScreen();
  });
});

describe('Create Workspace', () => {
  test('uses the zone and currency of the phone and leads to Today', async () => {
    await openCreateWorkspace();
    await typeText('Business name', 'Sunny Hall');
    await typeText('Space name', 'Main');

    await pressButton('Create workspace');

    expect(screen.getByText('No events today')).toBeOnTheScreen();
    expect(server.database.workspaces[0].details).toMatchObject({
      name: 'Sunny Hall',
      timeZone: 'Europe/London',
      currency: 'GBP',
    });
  });

  test.each([
    ['unchanged', 'Sunny Hall'],
    ['changed', 'Sunnier Hall'],
  ])('a retry of the %s form leaves one workspace', async (_case, name) => {
    await openCreateWorkspace();
    await typeText('Business name', 'Sunny Hall');
    await typeText('Space name', 'Main');
    server.failNextRequest(/POST \/workspaces/, 'lostResponse');
    await pressButton('Create workspace');

    await typeText('Business name', name);
    await pressButton('Create workspace');

    expect(server.database.workspaces.map(({details}) => details.name)).toEqual(
      [name],
    );
  });

  test('requires a named space', async () => {
    await openCreateWorkspace();
    await typeText('Business name', 'Sunny Hall');

    await pressButton('Create workspace');

    expect(screen.getByText('Name this space')).toBeOnTheScreen();
  });

  test('finds a time zone by one of its cities', async () => {
    await openCreateWorkspace();
    await pressButton(/^Time zone/);

    await typeText('Search', 'mumbai');
    await pressButton(/^Kolkata/);

    expect(
      screen.getByRole('button', {name: 'Time zone, Kolkata'}),
    ).toBeOnTheScreen();
  });

  test('asks before discarding typed text', async () => {
    await openCreateWorkspace();
    await typeText('Business name', 'Sunny Hall');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

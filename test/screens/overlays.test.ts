import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime} from '../support/app';
import {launchOnBookingDetail} from '../support/bookingDetail';
import {openFilledForm} from '../support/bookingForm';
import {ANIMATION_MS, pressButton, typeText} from '../support/interactions';

/** The native modals, lowest first. */
const listModals = () => screen.UNSAFE_queryAllByType(Modal);

const saveWithoutWaiting = async () => {
  fireEvent.press(screen.getByRole('button', {name: 'Save booking'}));
  await advanceTime(0);
};

test('a sheet that is closing ignores the back button', async () => {
  await openFilledForm();
  await saveWithoutWaiting();

  await act(async () => listModals()[0].props.onRequestClose());

  expect(listModals()).toHaveLength(1);
});

test('a sheet closes after the dialog above it', async () => {
  await openFilledForm();
  await pressButton('Close');
  await saveWithoutWaiting();

  await advanceTime(ANIMATION_MS);
  expect(listModals()).toHaveLength(1);

  await advanceTime(ANIMATION_MS);
  expect(listModals()).toHaveLength(0);
});

describe('a session that expires under a dialog above a sheet', () => {
  beforeEach(async () => {
    const {server} = await openFilledForm();
    await pressButton('Close');
    server.database.accountsByToken.clear();
    await saveWithoutWaiting();
  });

  test('keeps the sheet mounted while the dialog closes', () => {
    expect(listModals()).toHaveLength(2);
  });

  test('returns to sign-in once the dialog has closed', async () => {
    await advanceTime(ANIMATION_MS);

    expect(
      screen.getByRole('button', {name: 'Email me a code'}),
    ).toBeOnTheScreen();
  });
});

describe('a booking that a teammate deletes under an open form', () => {
  beforeEach(async () => {
    const {workspace, booking} = await launchOnBookingDetail();
    await pressButton('Edit booking');
    await typeText('Notes', 'Nut allergy');
    workspace.deleteRow('bookings', booking.id);
    await advanceTime(POLL_INTERVAL_MS);
  });

  test('keeps the typed text', () => {
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Nut allergy');
  });

  test('shows as deleted once the form has closed', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('This booking was deleted')).toBeOnTheScreen();
  });
});

import {fireEvent, screen} from '@testing-library/react-native';
import type {Booking} from '../../src/domain/types';
import {POLL_INTERVAL_MS} from '../../src/store/sync/saga';
import {advanceTime, launchApp} from '../support/app';
import {launchOnBookingDetail} from '../support/bookingDetail';
import {NOW, UK_LOCALE, buildBooking} from '../support/factories';
import {pressButton, typeText} from '../support/interactions';
import {createVenue} from '../support/venue';

const DEPOSIT_PAID: Partial<Booking> = {
  status: 'confirmed',
  totalPrice: '900.00',
  paymentStatus: 'deposit_paid',
  depositAmount: '200.00',
  depositPaidAt: NOW,
  paidAmount: '200.00',
};
const FULLY_PAID: Partial<Booking> = {
  ...DEPOSIT_PAID,
  paymentStatus: 'paid',
  paidAmount: '900.00',
};
const PAYMENT_STAFF = {member: {role: 'staff', canEditPayments: true}} as const;

const recordDeposit = async (amountText: string) => {
  await pressButton('Mark Deposit Paid');
  await typeText('Deposit (GBP)', amountText);
  await pressButton('Save deposit');
};

test('a deposit shows its badge and adds a history entry', async () => {
  await launchOnBookingDetail();

  await recordDeposit('200');

  expect(screen.getByText('Deposit paid')).toBeOnTheScreen();
  expect(screen.getByText('Deposit marked as paid: £200')).toBeOnTheScreen();
  expect(screen.getByText('Jo Osei · Today, 13:20')).toBeOnTheScreen();
});

test('a deposit is typed with the decimal separator of the locale', async () => {
  const {device, workspace} = createVenue({bookings: [buildBooking()]});
  device.locale = {...UK_LOCALE, decimalSeparator: ',', groupingSeparator: '.'};
  await launchApp(device);
  await pressButton(/^Priya Nair, /);

  await recordDeposit('200,50');

  expect(workspace.tables.bookings[0].depositAmount).toBe('200.50');
});

test('text that is not an amount is refused beside its field', async () => {
  const {getStoredBooking} = await launchOnBookingDetail();

  await recordDeposit('-5');

  expect(
    screen.getByText('Enter an amount like 200 or 200.50'),
  ).toBeOnTheScreen();
  expect(getStoredBooking()?.paymentStatus).toBe('unpaid');
});

test('"Also confirm" confirms with the deposit', async () => {
  const {getStoredBooking} = await launchOnBookingDetail();
  await pressButton('Mark Deposit Paid');
  fireEvent(screen.getByLabelText('Also confirm'), 'valueChange', true);

  await pressButton('Save deposit');

  expect(getStoredBooking()).toMatchObject({
    status: 'confirmed',
    paymentStatus: 'deposit_paid',
  });
});

test('"Also confirm" is hidden from staff who may not confirm', async () => {
  await launchOnBookingDetail({}, PAYMENT_STAFF);

  await pressButton('Mark Deposit Paid');

  expect(screen.queryByText('Also confirm')).toBeNull();
});

test('a deposit without an amount shows no balance', async () => {
  await launchOnBookingDetail({totalPrice: '900.00'});

  await recordDeposit('');

  expect(screen.getByText('Amount not recorded')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Due: /)).toBeNull();
});

test('Mark Fully Paid suggests the price', async () => {
  const {getStoredBooking} = await launchOnBookingDetail(DEPOSIT_PAID);
  await pressButton('Mark Fully Paid');

  await pressButton('Save payment');

  expect(getStoredBooking()).toMatchObject(FULLY_PAID);
});

test('a total below the deposit is refused', async () => {
  await launchOnBookingDetail(DEPOSIT_PAID);
  await pressButton('Mark Fully Paid');
  await typeText('Total received (GBP)', '150');

  await pressButton('Save payment');

  expect(screen.getByText(/can’t be less than the deposit/)).toBeOnTheScreen();
});

test('Undo steps back to the deposit', async () => {
  await launchOnBookingDetail(FULLY_PAID);
  await pressButton('Undo payment');

  await pressButton('Undo full payment');

  expect(screen.getByLabelText('Due: £700')).toBeOnTheScreen();
});

test('Mark Balance Paid settles extras added after the full payment', async () => {
  const {getStoredBooking} = await launchOnBookingDetail({
    ...FULLY_PAID,
    totalPrice: '960.00',
  });
  await pressButton('Mark Balance Paid');

  await pressButton('Save payment');

  expect(getStoredBooking()?.paidAmount).toBe('960.00');
});

test('staff with only canEditPayments set the price', async () => {
  await launchOnBookingDetail({}, PAYMENT_STAFF);
  await pressButton('Add price');
  await typeText('Total price (GBP)', '1,200');

  await pressButton('Save');

  expect(screen.getByLabelText('Due: £1,200')).toBeOnTheScreen();
});

test('a corrected deposit also corrects the money received', async () => {
  const {getStoredBooking} = await launchOnBookingDetail(DEPOSIT_PAID);
  await pressButton('Edit price and amounts');
  await typeText('Deposit (GBP)', '150');

  await pressButton('Save');

  expect(getStoredBooking()).toMatchObject({
    depositAmount: '150.00',
    paidAmount: '150.00',
  });
});

test('a reload keeps the typed amount and takes the teammate’s price', async () => {
  const {changeAsTeammate, getStoredBooking} =
    await launchOnBookingDetail(DEPOSIT_PAID);
  await pressButton('Edit price and amounts');
  await typeText('Total received (GBP)', '500');
  changeAsTeammate({totalPrice: '1000.00'});
  await advanceTime(POLL_INTERVAL_MS);
  await pressButton('Save');
  await pressButton('Reload');

  await pressButton('Save');

  expect(getStoredBooking()).toMatchObject({
    totalPrice: '1000.00',
    paidAmount: '500.00',
  });
});

test('a deposit that a teammate has recorded cannot be saved again', async () => {
  const {changeAsTeammate} = await launchOnBookingDetail();
  changeAsTeammate(DEPOSIT_PAID);
  await recordDeposit('200');

  await pressButton('Reload');

  expect(
    screen.getByText('This booking is now marked “Deposit paid”.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save deposit'})).toBeDisabled();
});

test('an open sheet is disabled when the permission is lost', async () => {
  const {workspace} = await launchOnBookingDetail({}, PAYMENT_STAFF);
  await pressButton('Mark Deposit Paid');

  workspace.saveRow('members', {
    ...workspace.tables.members[0],
    canEditPayments: false,
  });
  await advanceTime(POLL_INTERVAL_MS);

  expect(screen.getByRole('button', {name: 'Save deposit'})).toBeDisabled();
});

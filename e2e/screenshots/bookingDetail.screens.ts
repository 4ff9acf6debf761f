import {createTestBooking, createTestVenue} from '../../dev/apiFixtures';
import {deleteBooking, updateBooking} from '../../src/api/bookings';
import {createSeries} from '../../src/api/series';
import {getConnection, getDemoAccount, openToday} from '../support/app';
import {
  cancelOpenBooking,
  openNewBooking,
  pressMenuAction,
  recordDeposit,
} from '../support/bookingDetail';
import {getButton, pressButton, typeText} from '../support/interactions';
import {failRequests, scrollToHeading, stallRequests, test} from './capture';

test('Booking detail', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await pressButton(page, /^Amara & Tom, Main Hall/);
  await captureScreen('detail');
  await scrollToHeading(page, 'Payment');
  await captureScreen('detail-scrolled');
  await pressButton(page, 'Mark Fully Paid');
  await captureScreen('detail-full-payment');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit price and amounts');
  await captureScreen('detail-amounts');
  await pressButton(page, 'Close');
  await pressButton(page, 'Undo deposit');
  await captureScreen('detail-undo');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'More actions');
  await captureScreen('detail-menu');
  await pressButton(page, /^Cancel booking, /);
  await getButton(page, 'Keep booking').waitFor();
  await captureScreen('detail-cancel');
  await pressButton(page, 'Keep booking');
  await pressButton(page, 'Show earlier changes');
  await page.getByText('Booking created').click();
  await captureScreen('detail-history');
});

test('deposit and version mismatch', async ({page, captureScreen}) => {
  const {venue, booking} = await openNewBooking(page);
  await captureScreen('detail-pending');
  await pressButton(page, 'Mark Deposit Paid');
  await typeText(page, 'Deposit (GBP)', '200');
  await captureScreen('detail-deposit');
  await updateBooking(venue.client, venue.workspaceId, booking.id, {
    version: 1,
    guestCount: 45,
  });
  await pressButton(page, 'Save deposit');
  await getButton(page, 'Reload').waitFor();
  await captureScreen('detail-changed');
});

test('a booking that is not cached', async ({page, captureScreen}) => {
  const bookingUrl = /\/bookings\/[\da-f-]{36}$/;
  const venue = await createTestVenue(getConnection());
  await createTestBooking(venue, {
    start: '2025-03-01T14:00:00Z',
    end: '2025-03-01T16:00:00Z',
  });
  await openToday(page, venue);
  await pressButton(page, 'Search');
  await typeText(page, 'Name, phone, email or notes', 'Priya');
  await failRequests(page, bookingUrl);
  await pressButton(page, /^Priya Nair, Main/);
  await getButton(page, 'Retry').waitFor();
  await captureScreen('detail-error');
  await stallRequests(page, bookingUrl);
  await pressButton(page, 'Retry');
  await captureScreen('detail-loading');
});

test('a series, and saving', async ({page, captureScreen}) => {
  const venue = await createTestVenue(getConnection());
  await createSeries(venue.client, venue.workspaceId, {
    spaceId: venue.spaceIds[0],
    start: '2027-06-12T14:00:00Z',
    end: '2027-06-12T16:00:00Z',
    clientName: 'Tots club',
    guestCount: 18,
    recurrence: {frequency: 'weekly', occurrenceCount: 4},
  });
  await openToday(page, venue);
  await pressButton(page, /^Tots club, Main/);
  await pressMenuAction(page, 'Cancel booking');
  await getButton(page, 'Keep booking').waitFor();
  await captureScreen('detail-series-cancel');
  await pressButton(page, 'Keep booking');
  await stallRequests(page, /confirm$/);
  await pressButton(page, /^Confirm/);
  await captureScreen('detail-saving');
});

test('long text, a failed history and offline', async ({
  page,
  captureScreen,
}) => {
  await failRequests(page, /\/bookings\/.*\/history$/);
  await openNewBooking(page, {
    clientName: 'The Brightwater and District Amateur Operatic Society',
    clientEmail: 'honorary.secretary@brightwater-operatic.example.com',
    end: '2027-06-14T02:00:00Z',
    setupMinutes: 60,
    cleanupMinutes: 90,
    guestCount: 140,
    totalPrice: '128400.50',
  });
  await recordDeposit(page, '');
  await getButton(page, 'Undo').waitFor();
  await page.clock.fastForward('00:10');
  await page.context().setOffline(true);
  await captureScreen('detail-long-offline');
  await page.context().setOffline(false);
  await page.getByText('Couldn’t load the history.').click();
  await captureScreen('detail-history-error');
});

test('restore conflict and deletion', async ({page, captureScreen}) => {
  const {venue, booking} = await openNewBooking(page, {totalPrice: '260'});
  await cancelOpenBooking(page);
  await createTestBooking(venue, {clientName: 'Leo Chen'});
  await pressButton(page, 'Restore');
  await page.getByRole('alert').waitFor();
  await page.clock.fastForward('00:10');
  await captureScreen('detail-restore-conflict');
  await deleteBooking(venue.client, venue.workspaceId, booking.id, {
    version: 2,
  });
  await page.clock.fastForward('00:30');
  await getButton(page, 'Go back').waitFor();
  await captureScreen('detail-deleted');
});

test('Needs attention', async ({page, captureScreen}) => {
  await openToday(page, getDemoAccount());
  await captureScreen('attention-today');
  await pressButton(page, /^Needs attention/);
  await captureScreen('attention-unconfirmed');
  await page.getByRole('radio', {name: 'Balances'}).click();
  await captureScreen('attention-balances');
});

test('Needs attention without balances', async ({page, captureScreen}) => {
  await openNewBooking(page);
  await pressButton(page, 'Back');
  await pressButton(page, /^Needs attention/);
  await page.getByRole('radio', {name: 'Balances'}).click();
  await captureScreen('attention-empty');
});

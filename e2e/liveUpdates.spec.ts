import {expect, test, type Page} from '@playwright/test';
import {
  createTestBooking,
  createTestMember,
  createTestVenue,
} from '../dev/apiFixtures';
import {removeMember} from '../src/api/members';
import {getConnection, openToday} from './support/app';
import {getButton} from './support/interactions';

/** Opens Today for a member of a new venue, with the clock stopped so that no poll runs. */
const openWithoutPolling = async (page: Page) => {
  const venue = await createTestVenue(getConnection());
  const member = await createTestMember(getConnection(), venue);
  const syncOnFocus = page.waitForResponse(/changes/);
  await openToday(page, member);
  await syncOnFocus;
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  return {venue, member};
};

const getBookingCard = (page: Page) => getButton(page, /^Priya Nair, Main, /);

test('a teammate’s booking shows through the socket, without a poll', async ({
  page,
}) => {
  const messages: unknown[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) =>
      messages.push(JSON.parse(String(payload))),
    ),
  );
  const {venue} = await openWithoutPolling(page);

  const {revision} = await createTestBooking(venue);

  await expect(getBookingCard(page)).toBeVisible();
  expect(messages.at(-1)).toEqual({revision});
});

test('a teammate’s booking shows by polling while the socket is down', async ({
  page,
}) => {
  await page.routeWebSocket(/revision-stream/, socket =>
    socket.close({code: 1013}),
  );
  const {venue} = await openWithoutPolling(page);
  await createTestBooking(venue);
  await expect(getBookingCard(page)).toBeHidden();

  await page.clock.runFor('00:30');

  await expect(getBookingCard(page)).toBeVisible();
});

test('a removed member leaves the workspace without a poll', async ({page}) => {
  const {venue, member} = await openWithoutPolling(page);

  await removeMember(venue.client, venue.workspaceId, member.memberId);

  await expect(page.getByText('You’re no longer in Sunny Hall')).toBeVisible();
});

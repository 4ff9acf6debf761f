import {getDemoAccount} from '../support/app';
import {openFreeSlots, searchSaturdayEvenings} from '../support/freeSlots';
import {
  getButton,
  pickValue,
  pressButton,
  typeText,
} from '../support/interactions';
import {failRequests, scrollToHeading, stallRequests, test} from './capture';

test('Find a free slot', async ({page, captureScreen}) => {
  await openFreeSlots(page, getDemoAccount());
  await captureScreen('free-slots');
  await searchSaturdayEvenings(page, '60');
  await captureScreen('free-slots-filtered');
  await scrollToHeading(page, /^Saturday\D+12\b/);
  await captureScreen('free-slots-results');
  await typeText(page, 'Guests', '900');
  await getButton(page, 'Start again').scrollIntoViewIfNeeded();
  await captureScreen('free-slots-empty');
  await pressButton(page, 'Start again');
  await page.context().setOffline(true);
  await pickValue(page, 'First date', '2029-05-20');
  await pickValue(page, 'Last date', '2029-08-01');
  await captureScreen(
    'free-slots-offline',
    page.getByText(/can’t be checked offline/),
  );
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`Find a free slot, ${state}`, async ({page, captureScreen}) => {
    await openFreeSlots(page, getDemoAccount());
    await interceptRequests(page, /\/bookings\?/);
    await pickValue(page, 'First date', '2030-05-20');
    await pickValue(page, 'Last date', '2030-06-20');
    await page
      .getByLabel('Guests', {exact: true})
      .evaluate(field => field.scrollIntoView());
    await captureScreen(`free-slots-${state}`);
  });
}

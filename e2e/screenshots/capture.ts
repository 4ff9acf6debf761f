/** All screenshot scripts share the demo venue, so one that writes creates a venue of its own. */
import {test as baseTest, type Locator, type Page} from '@playwright/test';

const ANIMATION_MS = 400;
const NOTCHED_INSETS = {top: 47, bottom: 34};
const PLAIN_INSETS = {top: 20, bottom: 0};

export const test = baseTest.extend<{
  /** Scrolls to `subject` first, since a small screen or large text may push it out of view. */
  captureScreen: (name: string, subject?: Locator) => Promise<void>;
}>({
  captureScreen: async ({page, viewport}, provide, {project}) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport?.width === 390 ? NOTCHED_INSETS : PLAIN_INSETS,
    });
    await provide(async (name, subject) => {
      await subject?.scrollIntoViewIfNeeded();
      await page.waitForTimeout(ANIMATION_MS);
      await page.screenshot({
        path: `build/screenshots/${project.name}/${name}.png`,
      });
    });
  },
});

/** Leaves matching requests unanswered, for loading and saving states. */
export const stallRequests = (page: Page, url: RegExp) =>
  page.route(url, () => {});

export const failRequests = (page: Page, url: RegExp) =>
  page.route(url, route =>
    route.fulfill({
      status: 500,
      json: {code: 'internal_error', message: 'Internal server error'},
    }),
  );

export const scrollToHeading = (page: Page, name: string | RegExp) =>
  page
    .getByRole('heading', {name, exact: true})
    .last()
    .evaluate(heading => {
      heading.style.scrollMarginTop = '16px';
      heading.scrollIntoView();
    });

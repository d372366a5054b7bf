import type { Page } from '@playwright/test';

import { test as base } from '../../e2e/support/fixtures';

const ANIMATION_DURATION_MS = 500;

/** Adds `capture`, which writes screenshots/SIZE-THEME/NAME.png. */
export const test = base.extend<{ capture(name: string): Promise<void> }>({
  async capture({ page }, provide, testInfo) {
    await provide(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
    });
  },
});

/** Keeps matching requests unanswered, for a loading state, until the result is called. */
export async function holdRequests(page: Page, url: RegExp): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(url, route => released.then(() => route.continue()));
  return release;
}

export { expect } from '../../e2e/support/fixtures';

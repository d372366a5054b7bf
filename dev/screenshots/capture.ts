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

export { expect } from '../../e2e/support/fixtures';

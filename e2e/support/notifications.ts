import type { Locator, Page } from '@playwright/test';

/** React Native for Web derives `AppState` from the document's visibility. */
export async function moveToBackground(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export function getSystemNotifications(page: Page): Locator {
  return page.getByRole('article', { name: 'System notification' });
}

export function getBanner(page: Page): Locator {
  return page.getByTestId('notification-banner');
}

import { HostClient } from '../HostClient';
import { expect, test } from './capture';

test('notifications in the demo', async ({ app, capture }) => {
  await app.tap('Try the demo');
  await app.tap('Settings');
  await app.tap(/^Notifications/);
  await capture('notifications-demo');
  await app.tap('Send a test notification');
  await capture('notifications-demo-banner');
});

test('notifications with a host', async ({ app, page, host, project, capture }) => {
  await page.goto('/?notifications=denied&delivery=connection');
  await app.pair(host);
  await capture('notifications-question');
  await app.tap('Not now');
  await app.openProject(project.name);
  const title = `Rename ${'AVeryLongIdentifier'.repeat(5)}`;
  const description = 'The name no longer says what it holds. '.repeat(20);
  await host.runMoggy(['card', 'propose', title, '--description', description], project.directory);
  await capture('notifications-banner-long-text');
  await HostClient.pair(host);
  await capture('notifications-banner-pairing');
  await app.tap('Dismiss notification');
  await app.tap('Back');
  await app.tap('Settings');
  await capture('notifications-entry');
  await app.tap(/^Notifications/);
  await capture('notifications-denied');
  await host.stop();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await app.getText('Email is off').evaluate(element => element.scrollIntoView());
  await capture('notifications-offline');
});

import type { AppDriver } from '../../e2e/support/AppDriver';
import { holdRequests, test } from './capture';

const FEATURE_REQUESTS = /\/loopback\/\d+\/(git|files|terminal|assistant|notification)/;

async function captureFeatures(app: AppDriver, capture: (name: string) => Promise<void>) {
  await app.selectTab('Git');
  await capture('git');
  await app.selectTab('Files');
  await capture('files');
  await app.tap('Ask the steward');
  await capture('steward');
  await app.tap('Close the steward');
  await app.selectTab('Terminal');
  await capture('terminal');
  await app.selectTab('Board');
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap(/^Notifications/);
  await capture('notifications');
}

test('features while loading', async ({ app, host, project, capture }) => {
  await holdRequests(app.page, FEATURE_REQUESTS);
  await app.openBoard(host, project.name);
  await captureFeatures(app, name => capture(`${name}-loading`));
});

test('features after an error', async ({ app, host, project, capture }) => {
  await app.page.route(FEATURE_REQUESTS, route => route.fulfill({ status: 500 }));
  await app.openBoard(host, project.name);
  await captureFeatures(app, name => capture(`${name}-error`));
});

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

const DETAIL_REQUESTS = /\/(git\/(diff|commits)|files\/(content|data))/;

async function captureDetails(app: AppDriver, capture: (name: string) => Promise<void>) {
  await app.selectTab('Git');
  await app.tap(/^README.md/);
  await capture('git-diff');
  await app.selectTab('History');
  await app.tap(/Add the README/);
  await capture('git-commit');
  await app.page.reload();
  await app.openProject('billing-api');
  await app.selectTab('Files');
  await app.tap(/^README.md/);
  await capture('files-viewer');
}

test('details while loading', async ({ app, host, project, capture }) => {
  project.writeFile('README.md', '# Billing\n');
  await holdRequests(app.page, DETAIL_REQUESTS);
  await app.openBoard(host, project.name);
  await captureDetails(app, name => capture(`${name}-loading`));
});

test('details after an error', async ({ app, host, project, capture }) => {
  project.writeFile('README.md', '# Billing\n');
  await app.page.route(DETAIL_REQUESTS, route => route.fulfill({ status: 500 }));
  await app.openBoard(host, project.name);
  await captureDetails(app, name => capture(`${name}-error`));
});

test('history while loading and without a match', async ({ app, host, project, capture }) => {
  const releaseHistory = await holdRequests(app.page, /\/git\/log/);
  await app.openBoard(host, project.name);
  await app.selectTab('Git');
  await app.selectTab('History');
  await capture('git-history-loading');
  releaseHistory();
  await app.tap('Search history');
  await app.getField('Message or author').fill('nothing here');
  await app.getText('No commits found').waitFor();
  await capture('git-history-empty');
});

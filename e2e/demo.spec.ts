import { FilesDriver } from './support/FilesDriver';
import { expect, test } from './support/fixtures';
import { StewardDriver } from './support/StewardDriver';
import { TerminalDriver } from './support/TerminalDriver';

test('acceptance 12: every demo screen has sample data and the banner', async ({ app }) => {
  async function expectDemoScreen(sampleText: string | RegExp) {
    await expect(app.getText(sampleText).first()).toBeVisible();
    await expect(app.getButton('Exit demo')).toBeVisible();
  }
  const connections: string[] = [];
  app.page.on('websocket', socket => connections.push(socket.url()));
  app.page.on(
    'request',
    request => request.resourceType() === 'font' || connections.push(request.url()),
  );

  await app.tap('Try the demo');
  await expectDemoScreen('docs-site');
  await app.tap('Settings');
  await expectDemoScreen('studio-mac');
  await app.tap(/^Notifications/);
  await expectDemoScreen('Blocked cards');
  await app.tap('Back');
  await app.tap('Back');
  await app.openProject('billing-api');
  await expectDemoScreen('Retry webhook delivery with backoff');
  await app.tap(/^Upgrade the payments client/);
  await expectDemoScreen('4 failed, 31 passed');
  await app.tap('Back');
  await app.tap('Rejected and cancelled');
  await expectDemoScreen('Rewrite the PDF renderer');
  await app.tap('Back');
  const steward = new StewardDriver(app);
  await steward.open();
  await expect(steward.answers).toHaveCount(1);
  await steward.close();
  await app.selectTab('Git');
  await expectDemoScreen('delivery.py');
  await app.selectTab('Diff');
  await expectDemoScreen('TIMEOUT_SECONDS');
  await app.selectTab('History');
  await app.tap(/Fix rounding/);
  await expectDemoScreen('credit_notes.py');
  await app.tap('Back');
  await app.selectTab('Files');
  const files = new FilesDriver(app);
  await files.tapEntry('README.md');
  await expect(files.preview.getByRole('heading').first()).toContainText('billing-api');
  await app.tap('Back');
  const terminal = await TerminalDriver.open(app);
  await expect(terminal.rows).toContainText('billing-api');
  await app.tap('Exit demo');

  await expect(app.getButton('Pair a computer')).toBeVisible();
  await expect(app.getText('billing-api')).toHaveCount(0);
  expect(connections).toEqual([]);
  expect(await app.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('leaving the demo returns to the pairing', async ({ app, host }) => {
  await app.pair(host);
  await app.tap('Settings');
  await app.page.getByRole('switch', { name: 'Demo' }).click();
  await expect(app.getText('docs-site')).toBeVisible();

  await app.tap('Exit demo');

  await expect(app.getText('No projects on this computer yet')).toBeVisible();
});

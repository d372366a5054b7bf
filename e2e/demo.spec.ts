import { expect, test } from './support/fixtures';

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
  await app.tap('Back');
  await app.openProject('billing-api');
  await expectDemoScreen('Retry webhook delivery with backoff');
  await app.tap(/^Upgrade the payments client/);
  await expectDemoScreen('4 failed, 31 passed');
  await app.tap('Back');
  await app.tap('Rejected and cancelled');
  await expectDemoScreen('Rewrite the PDF renderer');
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

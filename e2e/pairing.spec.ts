import { hostname } from 'node:os';

import { expect, test } from './support/fixtures';

test('acceptance 1: pairing lists the projects and Settings shows the computer', async ({
  app,
  host,
  project,
}) => {
  await app.tap('Pair a computer');
  await app.submitPairing(` 127.0.0.1:${host.port}/ `, await host.createPairingCode());

  await expect(app.getButton(new RegExp(`^${project.name},`))).toBeVisible();
  await app.tap('Settings');
  await expect(app.getText(hostname().replace(/\.local$/, '')).first()).toBeVisible();
  await expect(app.getText(/^Paired /)).toBeVisible();
});

test('a scanned QR code pairs', async ({ app, host }) => {
  const query = new URLSearchParams({ url: host.url, code: await host.createPairingCode() });
  await app.tap('Pair a computer');
  await app.tap('Scan the QR code');

  await app.getField('QR code content').fill(`moggy://pair?${query}`);
  await app.page.keyboard.press('Enter');

  await expect(app.getText('No projects on this computer yet')).toBeVisible();
});

test('a wrong code has its own message', async ({ app, host }) => {
  const wrongCode = String((Number(await host.createPairingCode()) + 1) % 1e6).padStart(6, '0');
  await app.tap('Pair a computer');

  await app.submitPairing(host.url, wrongCode);

  await expect(app.getText('That code is wrong')).toBeVisible();
});

test('an expired code has its own message', async ({ app, host }) => {
  await app.tap('Pair a computer');

  await app.submitPairing(host.url, '123456');

  await expect(app.getText('That code has expired')).toBeVisible();
});

test('an unreachable host gets the private network hint', async ({ app, host }) => {
  await host.stop();
  await app.tap('Pair a computer');

  await app.submitPairing(host.url, '123456');

  await expect(app.getText(/private network/)).toBeVisible();
});

test('revoking the device returns the app to Pairing', async ({ app, host }) => {
  await app.pair(host);

  await host.runMoggy(['device', 'revoke', 'Browser preview']);

  await expect(app.getText('This computer no longer trusts this device')).toBeVisible();
  expect(await app.page.evaluate(() => localStorage.getItem('secure:pairing'))).toBeNull();
});

test('Unpair deletes the keys, the cache and the device on the host', async ({ app, host }) => {
  await app.pair(host);
  await app.tap('Settings');

  await app.tap('Unpair');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).click();

  await expect(app.getButton('Pair a computer')).toBeVisible();
  expect(await app.page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  expect(await host.runMoggy(['device', 'list'])).toContain('No device is paired');
});

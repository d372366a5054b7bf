import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { type DevelopmentHost, PYTHON_PATH } from '../dev/DevelopmentHost';
import type { Envelope } from '../src/api/generated';
import { expect, test } from './support/fixtures';
import { getBanner, getSystemNotifications, moveToBackground } from './support/notifications';

// The scripted agent blocks a card with "payments" in its title.
const TITLE = 'Upgrade the payments client';
const PLAINTEXT = /payments client|billing-api|PAYMENTS_TEST_KEY/;
const ENVELOPE_KEYS = ['id', 'wrappedKey', 'nonce', 'ciphertext', 'signature'];

/** Returns the stored rows that still hold an envelope for a blocked card. */
function readOutboxRows(host: DevelopmentHost): { envelope_json: string }[] {
  const script = `
import json, sqlite3, sys
database = sqlite3.connect(sys.argv[1])
database.row_factory = sqlite3.Row
query = "SELECT * FROM outbox_entries WHERE kind = 'blocked' AND envelope_json IS NOT NULL"
print(json.dumps([dict(row) for row in database.execute(query)]))`;
  const databasePath = `${host.dataDirectory}/moggy.sqlite3`;
  return JSON.parse(execFileSync(PYTHON_PATH, ['-c', script, databasePath], { encoding: 'utf8' }));
}

function recordEnvelopes(page: Page): Envelope[] {
  const envelopes: Envelope[] = [];
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      envelopes.push(...(JSON.parse(String(payload)).envelopes ?? []));
    }),
  );
  return envelopes;
}

function expectCiphertext(envelope: Envelope): void {
  expect(Object.keys(envelope)).toEqual(ENVELOPE_KEYS);
  expect(Object.values(envelope).map(atob).join()).not.toMatch(PLAINTEXT);
}

test('a blocked card notifies once, as ciphertext, and is redispatched from the action', async ({
  app,
  page,
  host,
  client,
  project,
}) => {
  const envelopes = recordEnvelopes(page);
  const notifications = getSystemNotifications(page);
  await app.pair(host);
  await moveToBackground(page);

  const card = await client.applyAction(await client.createCard(project.id, TITLE), 'approve');

  await expect(notifications).toHaveText([
    /^billing-apiBlocked: Upgrade the payments clientThe contract tests need .*OpenRedispatch$/,
  ]);
  // The second device never acknowledges, so its copy is the one that remains.
  await expect.poll(() => readOutboxRows(host)).toHaveLength(1);
  const [row] = readOutboxRows(host);
  expect(JSON.stringify(row)).not.toMatch(PLAINTEXT);
  expectCiphertext(JSON.parse(row!.envelope_json));
  expectCiphertext(envelopes[0]!);

  await host.stop();
  await expect(app.getText(/· connected/)).toBeHidden();
  await host.start();
  await expect(app.getText(/· connected/)).toBeVisible({ timeout: 45_000 });
  await notifications.getByRole('button', { name: 'Redispatch' }).click();

  await expect(notifications).toHaveText([/Finished: Upgrade the payments client/]);
  expect(await client.getCard(card.id)).toMatchObject({ state: 'done', attemptCount: 2 });
  expect(envelopes).toHaveLength(2);
});

test('a tampered envelope gives the generic text and no action', async ({
  app,
  page,
  host,
  project,
}) => {
  await page.routeWebSocket(/\/events$/, socket => {
    socket.connectToServer().onMessage(message => {
      socket.send(String(message).replace('"ciphertext":"', '"ciphertext":"AAAA'));
    });
  });
  await page.reload();
  await app.pair(host);
  await moveToBackground(page);

  await host.runMoggy(['card', 'propose', 'Count retries'], project.directory);

  await expect(getSystemNotifications(page)).toHaveText([
    'MoggyUpdate from your computerOpen Moggy to see what changed.Open',
  ]);
});

test('a proposal’s banner shows its origin and description, and opens the board', async ({
  app,
  page,
  host,
  project,
}) => {
  await app.pair(host);
  const proposal = ['card', 'propose', 'Count retries', '--description', 'Nothing shows them.'];
  await host.runMoggy(proposal, project.directory);

  await app.tap(/Proposed: Count retries From an agent: Nothing shows them\./);

  await expect(app.getColumn('Proposed')).toContainText('Count retries');
  await expect(getBanner(page)).toBeHidden();
});

test('a notification is withdrawn when another device acts on its card', async ({
  app,
  page,
  host,
  client,
  project,
}) => {
  await app.pair(host);
  await moveToBackground(page);
  const card = await client.applyAction(await client.createCard(project.id, TITLE), 'approve');
  await expect(getSystemNotifications(page)).toHaveCount(1);

  await client.applyAction(await client.getCard(card.id), 'cancel');

  await expect(getSystemNotifications(page)).toHaveCount(0);
});

test('the settings keep a toggle, and the test button takes the real path', async ({
  app,
  page,
  host,
}) => {
  const toggle = page.getByRole('switch', { name: 'Finished work' });
  await app.pair(host);
  await app.tap('Settings');
  await app.tap(/^Notifications/);
  await toggle.click();

  await app.tap('Send a test notification');
  await expect(getSystemNotifications(page)).toHaveText([/Notifications work/]);

  await page.reload();
  await app.tap('Settings');
  await app.tap(/^Notifications/);
  await expect(toggle).toBeEnabled();
  await expect(toggle).not.toBeChecked();
});

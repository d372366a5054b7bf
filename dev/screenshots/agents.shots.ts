import { rmSync } from 'node:fs';

import { expect, test } from './capture';

test('follow-ups in the demo', async ({ app, capture }) => {
  await app.openDemoBoard();
  await app.tap(/^Move receipts/);
  await capture('agents-waiting');
  await app.tap('Back');
  await app.tap(/^Upgrade the payments/);
  await capture('agents-blocked');
  await app.tap('Ask follow-up');
  await app.getField('Your question').fill('Can the recordings cover all four tests?');
  await capture('agents-question');
  await app.tap('Ask');
  await capture('agents-answering');
  await expect(app.getText(/The four failing tests/)).toBeVisible();
  await capture('agents-answer');
  await app.tap('Add a note for the redispatch');
  await app.getField('Note for the agent').fill('Use the recordings, and skip the refund test.');
  await capture('agents-note');
});

test('follow-ups with a host', async ({ app, host, client, project, capture }) => {
  await client.applyAction(await client.createCard(project.id, 'A crash at start'), 'approve');
  await app.openBoard(host, project.name);
  await app.tap(/^A crash.*exited/);
  rmSync(project.directory, { recursive: true });
  await app.tap('Ask follow-up');
  await app.getField('Your question').fill(`Why ${'AVeryLongIdentifier'.repeat(4)}?`);
  await app.tap('Ask');
  await expect(app.getButton('Retry')).toBeVisible();
  await capture('agents-failed');
  await host.stop();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await capture('agents-offline');
});

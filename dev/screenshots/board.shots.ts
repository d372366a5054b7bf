import { expect, holdRequests, test } from './capture';

test('board in the demo', async ({ app, capture }) => {
  await capture('pairing-welcome');
  await app.tap('Try the demo');
  await capture('projects-demo');
  await app.tap('Settings');
  await capture('settings-demo');
  await app.tap('Back');
  await app.openProject('billing-api');
  await capture('board-demo');
  await app.tap(/^Move receipts/);
  await capture('card-waiting');
  await app.tap('Back');
  await app.tap(/^Upgrade the payments/);
  await capture('card-blocked');
  await app.tap('Card actions');
  await capture('card-menu');
  await app.tap('Cancel card');
  await capture('card-confirmation');
  await app.tap('Keep it');
  await app.tap('Back');
  await app.getColumn('Blocked').scrollIntoViewIfNeeded();
  await capture('board-blocked');
  await app.getColumn('Done').scrollIntoViewIfNeeded();
  await capture('board-done');
  await app.tap('Rejected and cancelled');
  await capture('board-closed');
  await app.tap('Back');
  await app.tap('New proposal');
  await app.tap('Add to board');
  await capture('proposal-invalid');
});

test('board with a host', async ({ app, host, client, project, capture }) => {
  await app.tap('Pair a computer');
  await capture('pairing-form');
  await app.tap('Scan the QR code');
  await capture('pairing-scanner');
  await app.tap('Deny the camera');
  await capture('pairing-camera-denied');
  await app.submitPairing('192.168.1.9', '123456');
  await capture('pairing-unreachable');
  const releaseProjects = await holdRequests(app.page, /\/projects$/);
  await app.submitPairing(host.url, await host.createPairingCode());
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('projects-loading');
  releaseProjects();
  await app.openProject(project.name);
  await capture('board-empty');
  await client.createCard(
    project.id,
    `Rename ${'AVeryLongIdentifier'.repeat(5)}`,
    'Details. '.repeat(400),
  );
  await capture('board-long-text');
  await app.tap(/^Rename/);
  await capture('card-long-text');
  await app.tap('Back');
  await host.stop();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await capture('board-offline');
  await app.tap('Rejected and cancelled');
  await capture('board-closed-error');
  await app.tap('Back');
  await app.tap('Back');
  await app.tap('Settings');
  await capture('settings-offline');
  await host.runMoggy(['project', 'remove', project.name, '--yes']);
  await host.start();
  await app.tap('Retry');
  await app.tap('Back');
  await expect(app.getText('No projects on this computer yet')).toBeVisible();
  await capture('projects-empty');
  await host.runMoggy(['device', 'revoke', 'Browser preview']);
  await expect(app.getText(/no longer trusts/)).toBeVisible();
  await capture('pairing-revoked');
});

test('board while loading', async ({ app, host, client, project, capture }) => {
  await client.createCard(project.id, 'Add an index');
  await holdRequests(app.page, /\/cards\?/);
  await app.openBoard(host, project.name);
  await capture('board-loading');
  await app.tap('Rejected and cancelled');
  await capture('board-closed-loading');
});

test('board after an error', async ({ app, host, client, project, capture }) => {
  const card = await client.createCard(project.id, 'Add an index');
  await app.page.route(/\/(projects$|cards\?)/, route => route.fulfill({ status: 500 }));
  await app.pair(host);
  await capture('projects-error');
  await app.page.unrouteAll();
  await app.page.route(/\/cards\?/, route => route.fulfill({ status: 500 }));
  await app.tap('Try again');
  await app.openProject(project.name);
  await capture('board-error');
  await app.tap('Back');
  await app.tap(/^Add an index/);
  await client.http.delete(`/cards/${card.id}`, { params: { updatedAt: card.updatedAt } });
  await capture('card-deleted');
});

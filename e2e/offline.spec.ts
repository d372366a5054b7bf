import { expect, test } from './support/fixtures';

test('acceptance 11: offline, the board shows cached cards and Approve is disabled', async ({
  app,
  host,
  client,
  project,
}) => {
  await client.createCard(project.id, 'Add an index');
  await app.openBoard(host, project.name);
  await app.page.waitForFunction(
    id => JSON.parse(localStorage['storage:persist:board'] ?? '{}').doneCursors?.includes(id),
    project.id,
  );

  await host.stop('SIGKILL');
  await app.page.reload();
  await app.openProject(project.name);

  await expect(app.getColumn('Proposed')).toContainText('Add an index');
  await expect(app.getText(/Last updated \d+:\d\d/)).toBeVisible();
  await expect(app.getButton('Approve')).toBeDisabled();
});

test('the app reconnects by itself and catches up', async ({ app, host, project }) => {
  await app.openBoard(host, project.name);
  await host.stop();
  await expect(app.getText(/^Offline/)).toBeVisible();

  await host.runMoggy(['card', 'propose', 'Proposed meanwhile'], project.directory);
  await host.start();

  await expect(app.getColumn('Proposed')).toContainText('Proposed meanwhile', { timeout: 45_000 });
  await expect(app.getButton('Approve')).toBeEnabled();
});

test('offline, Unpair says how to revoke the device on the computer', async ({ app, host }) => {
  await app.pair(host);
  await host.stop();
  await app.tap('Settings');
  await expect(app.getText(/^Unreachable$/)).toBeVisible();

  await app.tap('Unpair');

  await expect(app.getText(/moggy device revoke [0-9a-f]{8}/)).toBeVisible();
});

import { test as base, expect } from './support/fixtures';
import { UnreliableLink } from './support/UnreliableLink';

/** `link` pairs the app through a proxy that adds 300 ms each way, and opens the board. */
const test = base.extend<{ link: UnreliableLink }>({
  async link({ app, host, project }, provide) {
    const link = new UnreliableLink(host.port);
    link.latencyMs = 300;
    await link.start();
    await app.tap('Pair a computer');
    await app.submitPairing(link.url, await host.createPairingCode());
    await app.openProject(project.name);
    await expect(app.getButton('New proposal')).toBeEnabled();
    await provide(link);
    link.stop();
  },
});

test('after a dropped link, the app catches up by itself', async ({
  app,
  client,
  link,
  project,
}) => {
  link.silentDirections = ['toApp'];
  await client.createCard(project.id, 'Missed event');

  link.dropConnections();

  await expect(app.getColumn('Proposed')).toContainText('Missed event');
});

test('on a silent link, the app notices and reconnects by itself', async ({
  app,
  client,
  link,
  project,
}) => {
  link.silentDirections = ['toHost', 'toApp'];
  await client.createCard(project.id, 'Missed event');
  await expect(app.getText(/^Offline/)).toBeVisible({ timeout: 45_000 });

  link.silentDirections = [];

  await expect(app.getColumn('Proposed')).toContainText('Missed event', { timeout: 45_000 });
});

test('a save whose answer is lost keeps its text, and saving again adds no second card', async ({
  app,
  client,
  link,
  project,
}) => {
  const countCards = async () =>
    (await client.http.get('/cards', { params: { projectId: project.id } })).data.cards.length;
  await app.tap('New proposal');
  await app.getField('Title').fill('Add an index');
  link.silentDirections = ['toApp'];
  await app.tap('Add to board');
  await expect.poll(countCards).toBe(1);
  await expect(app.getText('The card wasn’t saved')).toBeVisible({ timeout: 30_000 });
  await expect(app.getField('Title')).toHaveValue('Add an index');
  link.dropConnections();

  await app.tap('Add to board');

  await expect(app.getColumn('Proposed')).toContainText('Add an index');
  expect(await countCards()).toBe(1);
});

test('an approval whose answer is lost starts one run', async ({ app, client, link, project }) => {
  const card = await client.createCard(project.id, 'Add an index');
  await expect(app.getButton('Approve')).toBeEnabled();
  link.silentDirections = ['toApp'];
  await app.tap('Approve');
  await expect.poll(async () => (await client.getCard(card.id)).state).toBe('done');

  link.dropConnections();

  await expect(app.getColumn('Done')).toContainText('Add an index');
  expect((await client.getCard(card.id)).attemptCount).toBe(1);
});

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

function sendFromWatch({ page }: AppDriver, request: object) {
  return page.evaluate(value => window.watchBridge.sendRequest(value), request);
}

function getWatchCounts({ page }: AppDriver) {
  return page.evaluate(() => window.watchBridge.contexts.at(-1)?.projects[0]?.counts);
}

test('the watch approves a proposal, reads why it is blocked and redispatches it', async ({
  app,
  host,
  client,
  project,
}) => {
  const { id: cardId, updatedAt } = await client.createCard(project.id, 'Upgrade payments');
  const approval = { performAction: { action: 'approve', cardId, updatedAt } };
  await app.pair(host);

  await sendFromWatch(app, approval);
  await expect.poll(() => getWatchCounts(app)).toMatchObject({ proposed: 0, blocked: 1 });
  expect(await sendFromWatch(app, approval)).toEqual({ error: { cardChanged: {} } });

  const { result } = await sendFromWatch(app, { listCards: { projectId: project.id } });
  const [card] = result.cards;
  expect(card.detail).toContain('PAYMENTS_TEST_KEY');

  const redispatch = { action: 'redispatch', cardId, updatedAt: card.updatedAt };
  await sendFromWatch(app, { performAction: redispatch });
  await expect.poll(() => getWatchCounts(app)).toMatchObject({ blocked: 0, done: 1 });
});

test('the watch asks the steward and polls until the answer is complete', async ({
  app,
  host,
  project,
}) => {
  await app.pair(host);
  const question = { projectId: project.id, questionId: 'a'.repeat(32), text: 'What is proposed?' };

  const { result } = await sendFromWatch(app, { askQuestion: question });

  await expect
    .poll(() => sendFromWatch(app, { getAnswer: { answerId: result.id } }))
    .toMatchObject({
      result: { isComplete: true, text: expect.stringContaining('scripted agent') },
    });
});

test('the watch is told when the computer is offline', async ({ app, host }) => {
  await app.pair(host);

  await host.stop();

  expect(await sendFromWatch(app, { getSnapshot: {} })).toEqual({ error: { computerOffline: {} } });
});

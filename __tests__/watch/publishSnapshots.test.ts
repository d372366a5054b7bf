import fixture from '../../dev/fixtures/watch.json';
import { createTestCard, PROJECTS, startWatchTest } from '../../dev/testing/startWatchTest';

const { exchanges } = fixture;
const CHANGED_PROJECT = { ...PROJECTS[0]!, counts: { ...PROJECTS[0]!.counts, blocked: 7 } };

async function startLoadedTest() {
  const context = await startWatchTest();
  await context.settle(context.sessionManager.load());
  return context;
}

test('publishes the projects once they are loaded', async () => {
  const { bridge } = await startLoadedTest();

  expect(bridge.contexts.at(-1)).toEqual(exchanges.snapshot.response.result);
});

test('publishes the counts of a card event', async () => {
  const { host, bridge } = await startLoadedTest();

  host.publish({ type: 'card.updated', card: createTestCard(), project: CHANGED_PROJECT });

  expect(bridge.contexts.at(-1)?.projects[0]?.counts.blocked).toBe(7);
});

test('publishes the counts after an action that no event reports', async () => {
  const { host, bridge, sendRequest } = await startLoadedTest();
  host.addRoute('GET', '/projects', () => ({ projects: [CHANGED_PROJECT], attentionCards: [] }));

  await sendRequest(exchanges.approve.request);

  expect(bridge.contexts.at(-1)?.projects[0]?.counts.blocked).toBe(7);
});

test('republishes unchanged counts every 10 minutes, not with every heartbeat', async () => {
  const { bridge } = await startLoadedTest();
  const initialCount = bridge.contexts.length;

  await jest.advanceTimersByTimeAsync(21 * 60_000);

  expect(bridge.contexts).toHaveLength(initialCount + 2);
});

test('clears the watch after unpairing', async () => {
  const { bridge, sessionManager, settle } = await startLoadedTest();

  await settle(sessionManager.unpair());

  expect(bridge.contexts.at(-1)).toEqual(fixture.unpairedSnapshot);
});

import { createMemoryStore } from '../../dev/fakes/createFakeServices';
import fixture from '../../dev/fixtures/watch.json';
import { createTestCard, PROJECTS, startWatchTest } from '../../dev/testing/startWatchTest';
import { UNREACHABLE_ERROR } from '../../src/api/HostError';
import { createDemoError } from '../../src/demo/DemoHost';

const { exchanges, errors } = fixture;
const MAX_MESSAGE_BYTES = 65_536;

/** A binary property list stores a string with any non-ASCII character as UTF-16. */
function countMessageBytes(response: object): number {
  return JSON.stringify(response).length * 2;
}

test.each(Object.entries(exchanges))(
  'gives the response of the fixture "%s"',
  async (_name, { request, response }) => {
    const { sendRequest } = await startWatchTest();

    expect(await sendRequest(request)).toEqual(response);
  },
);

test('asks the steward with the id that the watch chose', async () => {
  const { host, sendRequest } = await startWatchTest();
  const handleQuestion = jest.fn(() => ({ answer: { id: 'a', status: 'answering', text: '' } }));
  host.addRoute('POST', '/assistant/messages', handleQuestion);
  const { projectId, questionId, text } = exchanges.question.request.askQuestion;

  await sendRequest(exchanges.question.request);

  expect(handleQuestion).toHaveBeenCalledWith({
    params: { projectId },
    body: { id: questionId, text },
  });
});

test('fetches the cards again for each request', async () => {
  const { host, sendRequest } = await startWatchTest();
  await sendRequest(exchanges.cards.request);
  host.addRoute('GET', '/cards', () => ({ cards: [], nextCursor: null }));

  const response = await sendRequest(exchanges.cards.request);

  expect(response.result.cards).toEqual([]);
});

test('reports an unreachable host as offline instead of returning cached projects', async () => {
  const { host, sendRequest } = await startWatchTest();
  await sendRequest(exchanges.snapshot.request);
  host.addRoute('GET', '/projects', () => Promise.reject(UNREACHABLE_ERROR));

  expect(await sendRequest(exchanges.snapshot.request)).toEqual(errors.computerOffline);
});

test('reports a silent host as offline after 8 seconds', async () => {
  const { host, bridge } = await startWatchTest();
  host.addRoute('GET', '/cards', () => new Promise(() => {}));

  const response = bridge.sendRequest(exchanges.cards.request);
  await jest.advanceTimersByTimeAsync(8_000);

  expect(await response).toEqual(errors.computerOffline);
});

test('reports a revoked device as not paired', async () => {
  const { host, sendRequest } = await startWatchTest();
  host.addRoute('GET', '/cards', () => Promise.reject(createDemoError(401, 'unauthorized', '')));

  expect(await sendRequest(exchanges.cards.request)).toEqual(errors.notPaired);
});

test('without a pairing, gives an empty snapshot and refuses other requests', async () => {
  const secureStore = { ...createMemoryStore(), getItem: async () => null };
  const { sendRequest } = await startWatchTest(undefined, { secureStore });

  const snapshotResponse = await sendRequest(exchanges.snapshot.request);
  const actionResponse = await sendRequest(exchanges.approve.request);

  expect(snapshotResponse).toEqual({ result: fixture.unpairedSnapshot });
  expect(actionResponse).toEqual(errors.notPaired);
});

test('asks the user to unlock the phone when the Keychain is unreadable', async () => {
  const secureStore = { ...createMemoryStore(), getItem: () => Promise.reject(new Error()) };
  const { sendRequest } = await startWatchTest(undefined, { secureStore });

  const response = await sendRequest(exchanges.snapshot.request);

  expect(response.error.failed.message).toBe('Unlock your iPhone and try again.');
});

test('refuses a request that this version does not know', async () => {
  const { sendRequest } = await startWatchTest();

  expect(await sendRequest({ rejectCard: {} })).toEqual(errors.incompatibleVersion);
});

test('answers from the demo in demo mode', async () => {
  const { sessionManager, settle, sendRequest } = await startWatchTest();
  await settle(sessionManager.load().then(() => sessionManager.enterDemo()));

  const { result } = await sendRequest(exchanges.snapshot.request);

  expect(result).toMatchObject({ mode: 'demo', hostName: 'studio-mac' });
  expect(result.projects).toHaveLength(3);
});

test('follows a demo answer to its end', async () => {
  const { sessionManager, settle, sendRequest } = await startWatchTest();
  await settle(sessionManager.load().then(() => sessionManager.enterDemo()));
  const { result: firstAnswer } = await sendRequest(exchanges.question.request);
  await jest.advanceTimersByTimeAsync(60_000);

  const { result } = await sendRequest({ getAnswer: { answerId: firstAnswer.id } });

  expect(result.isComplete).toBe(true);
  expect(result.text).toContain('PAYMENTS_TEST_KEY');
});

test('fits the largest card list in one message, and marks what is left out', async () => {
  const { host, sendRequest } = await startWatchTest();
  const id = 'f'.repeat(32);
  const text = { title: '🐈'.repeat(120), description: '🐈'.repeat(4_000) };
  const cards = Array(100).fill(createTestCard({ id, projectId: id, ...text }));
  host.addRoute('GET', '/cards', () => ({ cards, nextCursor: null }));

  const response = await sendRequest(exchanges.cards.request);

  expect(countMessageBytes(response)).toBeLessThan(MAX_MESSAGE_BYTES);
  expect(response.result.hasMore).toBe(true);
  expect(response.result.cards[0]).toMatchObject({
    detail: `${'🐈'.repeat(500)}…`,
    isDetailTruncated: true,
  });
});

test('fits many projects in one message, and keeps those that need the user', async () => {
  const { host, sendRequest } = await startWatchTest();
  const idleProjects = Array.from({ length: 300 }, (_, index) => ({
    ...PROJECTS[0],
    id: String(index).padStart(32, 'f'),
    name: '🐈'.repeat(200),
    counts: { proposed: 0, approved: 0, inProgress: 0, blocked: 0, done: 1_000 },
  }));
  const projects = [...idleProjects, ...PROJECTS];
  host.addRoute('GET', '/projects', () => ({ projects, attentionCards: [] }));

  const response = await sendRequest(exchanges.snapshot.request);

  expect(countMessageBytes(response)).toBeLessThan(MAX_MESSAGE_BYTES);
  expect(response.result.projects[0].id).toBe('billing-api');
});

import { api, type CardRead } from '../../src/api/generated';
import { HostConnection } from '../../src/api/HostConnection';
import { createCard } from '../../src/demo/board/cardFixtures';
import { DemoBoard } from '../../src/demo/board/DemoBoard';
import { DemoHost } from '../../src/demo/DemoHost';
import { selectAttentionCards, selectCard } from '../../src/store/boardSelectors';
import { frameReceived, statusChanged } from '../../src/store/connectionSlice';
import { createStore } from '../../src/store/createStore';

const PROJECT_ID = 'billing-api';
const CARD = createCard({
  id: '1',
  projectId: PROJECT_ID,
  title: 'A',
  state: 'proposed',
  ageMinutes: 1,
});

async function createBoardStore() {
  const host = new DemoHost();
  const project = new DemoBoard(host).getProject(PROJECT_ID);
  const { store } = await createStore(new HostConnection(host));
  return {
    store,
    receiveEvent: (card: CardRead) =>
      store.dispatch(frameReceived({ type: 'card.updated', card, project })),
    receiveDeletion: (cardId: string) =>
      store.dispatch(frameReceived({ type: 'card.deleted', cardId, project })),
    async receiveBoard(cards: CardRead[]) {
      host.addRoute('GET', '/cards', () => ({ cards, nextCursor: null }));
      await store.dispatch(api.endpoints.listCards.initiate({ projectId: PROJECT_ID }));
    },
  };
}

test('a slow response does not undo a newer event', async () => {
  const { store, receiveEvent, receiveBoard } = await createBoardStore();
  receiveEvent({ ...CARD, state: 'in_progress', revision: 3 });

  await receiveBoard([CARD]);

  expect(selectCard(store.getState(), CARD.id).state).toBe('in_progress');
});

test('a slow response does not remove a card that an event has just added', async () => {
  const { store, receiveEvent, receiveBoard } = await createBoardStore();
  receiveEvent(CARD);

  await receiveBoard([]);

  expect(selectCard(store.getState(), CARD.id)).toEqual(CARD);
});

test('a slow response does not restore a deleted card', async () => {
  const { store, receiveDeletion, receiveBoard } = await createBoardStore();
  receiveDeletion(CARD.id);

  await receiveBoard([CARD]);

  expect(selectCard(store.getState(), CARD.id)).toBeUndefined();
});

test('a card that left the board while the app was offline is removed', async () => {
  const { store, receiveEvent, receiveBoard } = await createBoardStore();
  receiveEvent(CARD);
  store.dispatch(statusChanged('offline'));

  await receiveBoard([]);

  expect(selectCard(store.getState(), CARD.id)).toBeUndefined();
});

test('an approved card no longer needs the user', async () => {
  const { store, receiveEvent } = await createBoardStore();
  receiveEvent(CARD);

  receiveEvent({ ...CARD, state: 'approved', revision: 2 });

  expect(selectAttentionCards(store.getState())).toEqual([]);
});

test('a waiting agent needs the user', async () => {
  const { store, receiveEvent } = await createBoardStore();

  receiveEvent({ ...CARD, state: 'in_progress', waitingReason: 'May I?' });

  expect(selectAttentionCards(store.getState())).toHaveLength(1);
});

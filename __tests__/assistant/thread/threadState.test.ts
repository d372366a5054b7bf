import type { AssistantMessage } from '../../../src/api/generated';
import { HostConnection } from '../../../src/api/HostConnection';
import { DemoHost } from '../../../src/demo/DemoHost';
import { createStore } from '../../../src/store/createStore';
import {
  EMPTY_DRAFT,
  outboxValue,
  selectThread,
  storeMessages,
  storeNewestPage,
} from '../../../src/assistant/thread/threadState';

const PROJECT_ID = 'project';

function createMessage(sequenceNumber: number, revision = 1) {
  return { id: `id-${sequenceNumber}`, sequenceNumber, revision } as AssistantMessage;
}

async function createStoreWith(...messages: AssistantMessage[]) {
  const { store } = await createStore(new HostConnection(new DemoHost()));
  storeMessages(store, PROJECT_ID, messages);
  return { store, getMessages: () => selectThread(store.getState(), PROJECT_ID)?.messages };
}

test('a late response does not undo a newer frame', async () => {
  const { store, getMessages } = await createStoreWith(createMessage(2, 5));

  storeMessages(store, PROJECT_ID, [createMessage(1), createMessage(2, 1)]);

  expect(getMessages()).toEqual([createMessage(1), createMessage(2, 5)]);
});

test('the newest page drops what precedes it and keeps what follows it', async () => {
  const { store, getMessages } = await createStoreWith(createMessage(1), createMessage(41));

  storeNewestPage(store, PROJECT_ID, { messages: [createMessage(40)], hasOlder: true });

  expect(getMessages()).toEqual([createMessage(40), createMessage(41)]);
});

test('a question leaves the outbox when the host turns out to have it', async () => {
  const { store } = await createStoreWith();
  outboxValue.update(store, PROJECT_ID, () => [{ ...EMPTY_DRAFT, id: 'id-1', focus: {} }]);

  storeNewestPage(store, PROJECT_ID, { messages: [createMessage(1)], hasOlder: false });

  expect(outboxValue.select(store.getState(), PROJECT_ID)).toEqual([]);
});

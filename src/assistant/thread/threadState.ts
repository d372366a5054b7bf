/** The steward's values in the store. Each project has its own. */
import type { AssistantMessage, CodeQuote, MessagePage, ScreenFocus } from '../../api/generated';
import type { Photo } from '../../platform/preparePhoto';
import type { AppStore, RootState } from '../../store/createStore';
import { type ValueScope, valueSlices } from '../../store/valueSlices';

const OFFLINE_MESSAGE_COUNT = 30;

export type Draft = { text: string; quotes: CodeQuote[]; photos: Photo[] };
/** A question that the host has not confirmed. */
export type OutgoingQuestion = Draft & { id: string; focus: ScreenFocus; failureReason?: string };

export const EMPTY_DRAFT: Draft = { text: '', quotes: [], photos: [] };

function defineProjectValue<Value>(scope: ValueScope, name: string, defaultValue: Value) {
  const select = (state: RootState, projectId: string) =>
    (state[scope].values[`${name}:${projectId}`] as Value | undefined) ?? defaultValue;
  function update(store: AppStore, projectId: string, getNext: (current: Value) => Value): void {
    const value = getNext(select(store.getState(), projectId));
    store.dispatch(valueSlices[scope].actions.valueStored({ key: `${name}:${projectId}`, value }));
  }
  return { select, update };
}

export const draftValue = defineProjectValue('device', 'stewardDraft', EMPTY_DRAFT);
export const outboxValue = defineProjectValue<OutgoingQuestion[]>('device', 'stewardOutbox', []);
/** Not persisted, so a question that was being sent when the app closed counts as failed. */
export const sendingIdsValue = defineProjectValue<string[]>('memory', 'stewardSendingIds', []);
const liveThreadValue = defineProjectValue<MessagePage | null>('memory', 'stewardThread', null);
const offlineThreadValue = defineProjectValue<MessagePage | null>('cache', 'stewardThread', null);

export function selectThread(state: RootState, projectId: string): MessagePage | null {
  return liveThreadValue.select(state, projectId) ?? offlineThreadValue.select(state, projectId);
}

export function selectAnsweringId(state: RootState, projectId: string): string | undefined {
  return selectThread(state, projectId)?.messages.find(({ status }) => status === 'answering')?.id;
}

/** Keeps each message's highest revision, because responses and frames overtake each other. */
function mergeMessages(known: AssistantMessage[], received: AssistantMessage[]) {
  const messagesById = new Map(known.map(message => [message.id, message]));
  for (const message of received) {
    if (message.revision > (messagesById.get(message.id)?.revision ?? 0)) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

function storeThread(store: AppStore, projectId: string, { messages, hasOlder }: MessagePage) {
  liveThreadValue.update(store, projectId, () => ({ messages, hasOlder }));
  // Each word of a streaming answer would otherwise rewrite the whole cache.
  const isStreaming = messages.some(({ status, text }) => status === 'answering' && text !== '');
  if (!isStreaming) {
    offlineThreadValue.update(store, projectId, () => ({
      messages: messages.slice(-OFFLINE_MESSAGE_COUNT),
      hasOlder: hasOlder || messages.length > OFFLINE_MESSAGE_COUNT,
    }));
  }
  // The host may have received a question whose response was lost.
  const isDelivered = ({ id }: OutgoingQuestion) => messages.some(message => message.id === id);
  if (outboxValue.select(store.getState(), projectId).some(isDelivered)) {
    outboxValue.update(store, projectId, outbox => outbox.filter(item => !isDelivered(item)));
  }
}

/** `hasOlder` is given with a page of older messages. */
export function storeMessages(
  store: AppStore,
  projectId: string,
  messages: AssistantMessage[],
  hasOlder?: boolean,
): void {
  const thread = selectThread(store.getState(), projectId);
  storeThread(store, projectId, {
    messages: mergeMessages(thread?.messages ?? [], messages),
    hasOlder: hasOlder ?? thread?.hasOlder ?? false,
  });
}

/** Drops the messages before `page`, since others may be missing between them and it. */
export function storeNewestPage(store: AppStore, projectId: string, page: MessagePage): void {
  const firstNumber = page.messages[0]?.sequenceNumber ?? 0;
  const known = selectThread(store.getState(), projectId)?.messages ?? [];
  const recent = known.filter(message => message.sequenceNumber >= firstNumber);
  storeThread(store, projectId, { ...page, messages: mergeMessages(recent, page.messages) });
}

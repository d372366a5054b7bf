import { useEffect, useMemo } from 'react';

import { useListAssistantMessagesQuery } from '../../api/generated';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { ThreadItem } from './threadProtocol';
import {
  type OutgoingQuestion,
  outboxValue,
  selectThread,
  sendingIdsValue,
  storeNewestPage,
} from './threadState';

function createOutgoingItem(question: OutgoingQuestion, isSending: boolean): ThreadItem {
  return {
    id: question.id,
    role: 'user',
    status: isSending ? 'sending' : 'failed',
    text: question.text,
    quotes: question.quotes,
    attachments: question.photos,
    agentName: null,
    sources: [],
    failureReason: question.failureReason ?? null,
  };
}

/** Returns the stored messages, refreshed from the host, followed by the unsent questions. */
export function useThreadItems(projectId: string) {
  const store = useAppStore();
  const { currentData: page, error, refetch } = useListAssistantMessagesQuery({ projectId });
  useEffect(() => page && storeNewestPage(store, projectId, page), [store, projectId, page]);

  const thread = useAppSelector(state => selectThread(state, projectId));
  const outbox = useAppSelector(state => outboxValue.select(state, projectId));
  const sendingIds = useAppSelector(state => sendingIdsValue.select(state, projectId));
  const outgoingItems = useMemo(
    () => outbox.map(question => createOutgoingItem(question, sendingIds.includes(question.id))),
    [outbox, sendingIds],
  );
  const items = useMemo<ThreadItem[]>(
    () => [...(thread?.messages ?? []), ...outgoingItems],
    [thread, outgoingItems],
  );
  return { items, isLoaded: thread !== null, hasOlder: thread?.hasOlder ?? false, error, refetch };
}

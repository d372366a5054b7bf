import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { type PageHandle, WebViewPage } from '../../components/WebViewPage';
import { HTML } from '../../generated/webviews/thread';
import type { ThreadEvent, ThreadItem, ThreadUpdate } from './threadProtocol';

type ThreadPageProps = {
  items: ThreadItem[];
  hasOlder: boolean;
  onEvent(event: ThreadEvent): void;
};

/** The one WebView that shows all messages. */
export function ThreadPage({ items, hasOlder, onEvent }: ThreadPageProps) {
  const pageRef = useRef<PageHandle<ThreadUpdate>>(null);
  const sentItemsRef = useRef(new Set<ThreadItem>());

  function sendUpdate() {
    const changedItems = items.filter(item => !sentItemsRef.current.has(item));
    sentItemsRef.current = new Set(items);
    pageRef.current?.send({ itemIds: items.map(item => item.id), changedItems, hasOlder });
  }
  const handleChange = useEffectEvent(sendUpdate);
  useEffect(() => handleChange(), [items, hasOlder]);

  function handleReady() {
    sentItemsRef.current.clear();
    sendUpdate();
  }

  return (
    <WebViewPage<ThreadUpdate, ThreadEvent>
      ref={pageRef}
      html={HTML}
      label="Conversation"
      isScrollEnabled={false}
      style={styles.page}
      onReady={handleReady}
      onMessage={onEvent}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });

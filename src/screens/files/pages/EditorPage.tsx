import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useQuoteToAssistant } from '../../../assistant/useQuoteToAssistant';
import { type PageHandle, WebViewPage } from '../../../components/WebViewPage';
import { HTML } from '../../../generated/webviews/editor';
import { getFileName } from '../../../utils/paths';
import type { EditorOptions, EditorStatus, FromEditor, ToEditor } from './pageMessages';

type EditorPageProps = EditorOptions & {
  pageRef: RefObject<PageHandle<ToEditor> | null>;
  projectId: string;
  path: string;
  /** While `isEditable`, the page owns the text and this only restores it after a restart. */
  text: string;
  line?: number;
  onChange(text: string): void;
  onStatus(status: EditorStatus): void;
};

export function EditorPage({
  pageRef,
  projectId,
  path,
  text,
  line,
  isEditable,
  isWrapped,
  bottomInset,
  onChange,
  onStatus,
}: EditorPageProps) {
  const quoteToAssistant = useQuoteToAssistant(projectId);
  // A screen above this one may edit the same draft.
  const isTextOwnedByPage = useIsFocused() && isEditable;
  const pageTextRef = useRef<string>(undefined);

  function sendOptions() {
    pageRef.current?.send({ type: 'configure', options: { isEditable, isWrapped, bottomInset } });
  }

  function sendText() {
    pageTextRef.current = text;
    pageRef.current?.send({ type: 'load', fileName: getFileName(path), text });
  }

  const synchronizePage = useEffectEvent(() => {
    if (!isTextOwnedByPage && text !== pageTextRef.current) {
      sendText();
    }
  });
  const handleOptionChange = useEffectEvent(sendOptions);
  useEffect(() => synchronizePage(), [text, isTextOwnedByPage]);
  useEffect(() => handleOptionChange(), [isEditable, isWrapped, bottomInset]);

  function handleReady() {
    sendOptions();
    sendText();
    if (line !== undefined) {
      pageRef.current?.send({ type: 'revealLine', line });
    }
  }

  function handleMessage(message: FromEditor) {
    switch (message.type) {
      case 'changed':
        pageTextRef.current = message.text;
        // A keystroke can arrive just after editing ended, and must not stay on screen as saved.
        return isEditable ? onChange(message.text) : sendText();
      case 'status':
        return onStatus(message.status);
      case 'quoted':
        return quoteToAssistant({ path, ...message.quote });
    }
  }

  return (
    <WebViewPage<ToEditor, FromEditor>
      ref={pageRef}
      html={HTML}
      label="Editor"
      style={styles.page}
      isScrollEnabled={false}
      onReady={handleReady}
      onMessage={handleMessage}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { TerminalSize } from '../../api/generated';
import type { PageHandle } from '../../components/WebViewPage';
import { useServices } from '../../platform/ServicesContext';
import type { FromPage, PageState, TextSelection, ToPage } from './pageMessages';
import { useTerminalWatch } from './useTerminalWatch';

const INITIAL_STATE: PageState = {
  hasApplicationCursorKeys: false,
  hasBracketedPaste: false,
  isScrolledBack: false,
  isCursorInLowerHalf: false,
};

/** Connects the xterm.js page to the pane of `tabId`. */
export function useTerminalPage(tabId: string, fontSize: number) {
  const { haptics } = useServices();
  const pageRef = useRef<PageHandle<ToPage>>(null);
  const [size, setSize] = useState<TerminalSize>();
  const [state, setState] = useState(INITIAL_STATE);
  const [selection, setSelection] = useState<TextSelection | null>(null);
  const sendToPage = (message: ToPage) => pageRef.current?.send(message);
  const watch = useTerminalWatch(tabId, size, frame => sendToPage({ type: 'output', frame }));

  async function configurePage() {
    const hasScreenReader = await AccessibilityInfo.isScreenReaderEnabled();
    sendToPage({ type: 'configure', fontSize, hasScreenReader });
  }
  const handleFontSizeChange = useEffectEvent(configurePage);
  useEffect(() => {
    handleFontSizeChange();
  }, [fontSize]);
  useEffect(() => pageRef.current?.send({ type: 'clear' }), [tabId]);

  function handleReady() {
    // A reloaded page is empty. The size that it reports next starts a new watch.
    setSize(undefined);
    setSelection(null);
    configurePage();
  }

  function handleMessage(message: FromPage) {
    switch (message.type) {
      case 'size':
        return setSize(message.size);
      case 'state':
        return setState(message.state);
      case 'selection':
        return setSelection(message.selection);
      case 'written':
        return watch.acknowledgeOutput(message.sequence);
      case 'input':
        return watch.sendInput(message.data);
      case 'hold':
        return haptics.playLightImpact();
    }
  }

  const pageProps = { ref: pageRef, onReady: handleReady, onMessage: handleMessage };
  return { pageProps, state, selection, watch, sendToPage };
}

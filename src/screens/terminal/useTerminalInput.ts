import { useState } from 'react';

import { useOverlays } from '../../components/overlays/OverlayContext';
import { useServices } from '../../platform/ServicesContext';
import { formatCount } from '../../utils/text';
import { applyControl, type ArrowDirection, encodeArrow } from './keyEncoding';
import type { PageState } from './pageMessages';
import { useTypedText } from './useTypedText';

// The host's limit.
const MAX_PASTE_LENGTH = 40_000;
const LINE_BREAK = /\r\n|[\r\n]/;

export type TerminalInput = ReturnType<typeof useTerminalInput>;

/** Combines the keyboard, the key bar and the clipboard into calls of `sendInput`. */
export function useTerminalInput(
  sendInput: (data: string, isPaste?: boolean) => void,
  { hasApplicationCursorKeys, hasBracketedPaste }: PageState,
) {
  const { clipboard } = useServices();
  const { showToast, askConfirmation } = useOverlays();
  const [isControlActive, setIsControlActive] = useState(false);
  const typedText = useTypedText(text => {
    // Only a paste from the keyboard's own clipboard inserts this much at once.
    if (LINE_BREAK.test(text) || text.length > MAX_PASTE_LENGTH) {
      pasteText(text);
    } else {
      sendText(text);
    }
  });

  function sendText(text: string) {
    sendInput(isControlActive ? applyControl(text) : text);
    setIsControlActive(false);
  }

  function sendKey(data: string) {
    typedText.commitComposition();
    sendText(data);
  }

  function sendArrow(direction: ArrowDirection) {
    sendKey(encodeArrow(direction, { isControlActive, hasApplicationCursorKeys }));
  }

  async function pasteText(text: string) {
    if (text === '') {
      showToast('There’s no text to paste.');
    } else if (text.length > MAX_PASTE_LENGTH) {
      showToast(`You can paste up to ${formatCount(MAX_PASTE_LENGTH, 'character')} at a time.`);
    } else if (hasBracketedPaste || !LINE_BREAK.test(text) || (await confirmPaste(text))) {
      sendInput(text, true);
    }
  }

  function confirmPaste(text: string): Promise<boolean> {
    return askConfirmation({
      title: `Paste ${formatCount(text.trimEnd().split(LINE_BREAK).length, 'line')}?`,
      message: 'Most shells and agents wait for Enter, but some programs run each line at once.',
      confirmLabel: 'Paste',
      isDestructive: false,
    });
  }

  function pasteClipboard() {
    typedText.commitComposition();
    clipboard.readText().then(pasteText, () => showToast('Moggy couldn’t read the clipboard.'));
  }

  const toggleControl = () => setIsControlActive(!isControlActive);

  return { ...typedText, isControlActive, toggleControl, sendKey, sendArrow, pasteClipboard };
}

import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useStoredValue } from '../../store/hooks';

export type CardDraft = ReturnType<typeof useCardDraft>;

/** The text of an inline form on Card detail. It survives leaving the screen and a restart. */
export function useCardDraft(kind: 'question' | 'note', cardId: string) {
  const [text, storeText] = useStoredValue('device', `${kind}Draft:${cardId}`, '');
  const [wasOpened, setWasOpened] = useState(false);
  const inputRef = useRef<TextInput>(null);
  return {
    text,
    inputRef,
    isOpen: wasOpened || text !== '',
    /** False for a restored draft, which must not raise the keyboard. */
    wasOpened,
    openDraft() {
      setWasOpened(true);
      inputRef.current?.focus();
    },
    updateDraft(newText: string) {
      setWasOpened(true);
      storeText(newText || undefined);
    },
    discardDraft() {
      setWasOpened(false);
      storeText(undefined);
    },
  };
}

import { useRef, useState } from 'react';

import { TypedTextTracker } from './TypedTextTracker';

// An empty field reports no change for Backspace, so there is always a character to delete.
const INITIAL_TEXT = ' ';

/**
 * The state of the hidden text field. The field keeps its text while it has the focus: replacing
 * it would interrupt the input method, and race with the next key.
 */
export function useTypedText(onInput: (text: string) => void) {
  const trackerRef = useRef(new TypedTextTracker(INITIAL_TEXT));
  const [fieldText, setFieldText] = useState(INITIAL_TEXT);
  const [composingText, setComposingText] = useState('');

  function resetField() {
    trackerRef.current = new TypedTextTracker(INITIAL_TEXT);
    setFieldText(INITIAL_TEXT);
    setComposingText('');
  }

  function forwardInput(text: string) {
    setComposingText(trackerRef.current.composingText);
    if (text !== '') {
      onInput(text);
    }
  }

  function changeFieldText(text: string) {
    setFieldText(text);
    forwardInput(trackerRef.current.applyChange(text));
    if (text === '') {
      resetField();
    }
  }

  const commitComposition = () => forwardInput(trackerRef.current.commitComposition());

  return { fieldText, composingText, changeFieldText, commitComposition, resetField };
}

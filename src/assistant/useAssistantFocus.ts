import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { type AssistantFocus, useAssistantControls } from './AssistantContext';

export type { AssistantFocus };

/** While the calling screen is focused, tells the steward what "this" refers to. */
export function useAssistantFocus({ projectId, cardId, path, commitHash }: AssistantFocus): void {
  const { addFocus } = useAssistantControls();
  useFocusEffect(
    useCallback(
      () => addFocus({ projectId, cardId, path, commitHash }),
      [addFocus, projectId, cardId, path, commitHash],
    ),
  );
}

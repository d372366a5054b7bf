import { useCallback } from 'react';

import type { CodeQuote } from '../api/generated';
import { useOverlays } from '../components/overlays/OverlayContext';
import { useAssistantControls } from './AssistantContext';
import { findQuoteProblem } from './composer/draftRules';
import { useThreadController } from './thread/useThreadController';

/** Returns a function that opens the steward with `quote` in its composer. */
export function useQuoteToAssistant(projectId: string): (quote: CodeQuote) => void {
  const { openAssistant } = useAssistantControls();
  const { showToast } = useOverlays();
  const controller = useThreadController(projectId);
  return useCallback(
    quote => {
      const problem = findQuoteProblem(quote);
      if (problem) {
        showToast(problem);
      } else {
        controller.addToDraft({ quotes: [quote] });
        openAssistant();
      }
    },
    [controller, openAssistant, showToast],
  );
}

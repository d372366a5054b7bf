import { useState } from 'react';

import type { ProposalPrefill } from '../../navigation/routes';
import { useStoredValue } from '../../store/hooks';
import { generateId } from '../../utils/generateId';

type ProposalDraft = ProposalPrefill & {
  agentName?: string;
  /** The same until the text changes, so that retrying a timed-out save adds no second card. */
  requestId: string;
};

/** The form's content, which survives leaving the screen and a restart. */
export function useProposalDraft(projectId: string, prefill: ProposalPrefill | undefined) {
  const [initialDraft] = useState<ProposalDraft>(() => ({
    title: '',
    description: '',
    ...prefill,
    requestId: generateId(),
  }));
  // A prefilled form has its own draft, so that it never replaces what the user typed earlier.
  const key = ['proposalDraft', projectId, prefill?.title].filter(Boolean).join(':');
  const [draft, storeDraft] = useStoredValue('device', key, initialDraft);
  return {
    draft,
    updateDraft: (changes: Partial<ProposalDraft>) =>
      storeDraft({ ...draft, ...changes, requestId: generateId() }),
    discardDraft: () => storeDraft(undefined),
  };
}

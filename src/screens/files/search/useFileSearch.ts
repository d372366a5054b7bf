import { useEffect, useReducer, useState } from 'react';

import type { SearchResults } from '../../../api/generated';
import { useSession } from '../../../session/SessionContext';
import { useIsOnline } from '../../../store/hooks';

const DEBOUNCE_DELAY_MS = 120;

type SearchOutcome = { query?: string; results?: SearchResults; error?: unknown };

/** The outcome of the newest finished search. A newer `query` aborts the running request. */
export function useFileSearch(projectId: string, query: string) {
  const { connection } = useSession();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<SearchOutcome>({});
  const [attemptNumber, retrySearch] = useReducer((number: number) => number + 1, 0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(async () => {
      const result = await connection
        .request<SearchResults>({ url: '/files/search', params: { projectId, query }, signal })
        .then(
          results => ({ results }),
          error => ({ error }),
        );
      if (!signal.aborted) {
        setOutcome({ query, ...result });
      }
    }, DEBOUNCE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [connection, projectId, query, attemptNumber, isOnline]);

  return { ...outcome, retrySearch };
}

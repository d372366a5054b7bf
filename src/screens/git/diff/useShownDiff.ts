import { useState } from 'react';

import type { FileDiff, GetGitDiffApiArg } from '../../../api/generated';
import { useAppDispatch } from '../../../store/hooks';
import { gitApi } from '../gitApi';

/**
 * Holds a working file's diff still while the user reads it. A newer one replaces it only on
 * `reload`, so the revision that a request to stage carries is always the one that was reviewed.
 */
export function useShownDiff(target: GetGitDiffApiArg) {
  const dispatch = useAppDispatch();
  const { currentData: latestDiff, error } = gitApi.useGetGitDiffQuery(target);
  const [diff, setDiff] = useState<FileDiff>();
  const isOutdated = latestDiff !== undefined && latestDiff.revision !== diff?.revision;
  if (isOutdated && (diff === undefined || diff.kind === 'unchanged')) {
    setDiff(latestDiff);
  }

  // Staging a file's last hunk unmounts the caller, after which the hook's `refetch` would throw.
  async function reload() {
    const options = { subscribe: false, forceRefetch: true };
    const { data } = await dispatch(gitApi.endpoints.getGitDiff.initiate(target, options));
    setDiff(data);
  }

  return { diff, isOutdated, error, reload };
}

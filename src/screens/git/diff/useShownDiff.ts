import { useState } from 'react';

import type { FileDiff, GetGitDiffApiArg } from '../../../api/generated';
import { gitApi } from '../gitApi';

/**
 * Holds a working file's diff still while the user reads it. A newer one replaces it only after
 * `reload`, so the revision that a request to stage carries is always the one that was reviewed.
 */
export function useShownDiff(target: GetGitDiffApiArg) {
  const { currentData: latestDiff, error, refetch } = gitApi.useGetGitDiffQuery(target);
  const [shown, setShown] = useState<{ diff?: FileDiff; isReplaceable: boolean }>({
    isReplaceable: true,
  });
  const hasNewerDiff = latestDiff !== undefined && latestDiff.revision !== shown.diff?.revision;
  if (hasNewerDiff && shown.isReplaceable) {
    setShown({ diff: latestDiff, isReplaceable: latestDiff.kind === 'unchanged' });
  }

  async function reload() {
    setShown(current => ({ ...current, isReplaceable: true }));
    await refetch();
  }

  return { diff: shown.diff, isOutdated: hasNewerDiff && !shown.isReplaceable, error, reload };
}

import { useEffect, useMemo } from 'react';

import { useAppDispatch } from '../../../store/hooks';
import { gitApi, invalidateTags } from '../gitApi';
import { useWorktreeWatch } from '../useWorktreeWatch';
import { addLineCounts, sortEntries } from './statusEntries';

export function useLiveStatus(projectId: string) {
  const dispatch = useAppDispatch();
  const { currentData: status, error, refetch } = gitApi.useGetGitStatusQuery({ projectId });
  const { currentData: lineCounts } = gitApi.useGetGitLineCountsQuery({ projectId });
  useWorktreeWatch(projectId);

  // The response keeps its identity until the branch, its head or its upstream changes.
  const branch = status?.branch;
  useEffect(() => {
    dispatch(invalidateTags(['GitHistory']));
  }, [dispatch, branch]);

  const entries = useMemo(
    () => sortEntries(addLineCounts(status?.entries ?? [], lineCounts?.entries ?? [])),
    [status?.entries, lineCounts],
  );
  return { status, entries, error, refetch };
}

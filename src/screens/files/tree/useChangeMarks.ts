import { useMemo } from 'react';

import { type GitChange, type GitStatusEntry, useGetGitStatusQuery } from '../../../api/generated';
import { getDirectoryPath } from '../../../utils/paths';

/** A file's change, or "contains" for a directory with changes at any depth. */
export type ChangeMark = GitChange | 'contains';

function createMarks(entries: GitStatusEntry[]): Map<string, ChangeMark> {
  const marks = new Map<string, ChangeMark>();
  for (const entry of entries) {
    // An untracked nested repository is reported with a trailing slash.
    const path = entry.path.replace(/\/$/, '');
    // Of a partly staged file's two entries, "added" or "renamed" says more than "modified".
    if (entry.change !== 'modified' || !marks.has(path)) {
      marks.set(path, entry.change);
    }
    for (let parent = getDirectoryPath(path); parent !== ''; parent = getDirectoryPath(parent)) {
      marks.set(parent, 'contains');
    }
  }
  return marks;
}

/** The git status by path. It is a request of its own, so a slow status never delays the tree. */
export function useChangeMarks(projectId: string) {
  const { currentData: status, refetch } = useGetGitStatusQuery({ projectId });
  const marks = useMemo(() => createMarks(status?.entries ?? []), [status]);
  return { marks, refreshMarks: refetch };
}

import type { ChangedFile, GetGitDiffApiArg } from '../../../api/generated';

type ListedFile = ChangedFile & { isUntracked?: boolean };

/** Returns what the list of files says about `file`, which the host then need not look up. */
export function getListing(file: ListedFile): Pick<GetGitDiffApiArg, 'listedAs' | 'oldPath'> {
  if (file.change === 'added') {
    return { listedAs: file.isUntracked ? 'untracked' : 'added' };
  }
  // No request accepts a path outside the project.
  return file.oldPath && !file.oldPath.startsWith('../') ? { oldPath: file.oldPath } : {};
}

import type { GitLineCount, GitStatusEntry } from '../../../api/generated';

export const GROUP_NAMES = ['Conflicted', 'Staged', 'Changes'] as const;
export type GroupName = (typeof GROUP_NAMES)[number];

/** A request to stage or unstage files that the host has not answered yet. */
export type PendingMove = { paths: ReadonlySet<string>; staged: boolean };

export function getGroupName(entry: GitStatusEntry): GroupName {
  if (entry.change === 'conflicted') {
    return 'Conflicted';
  }
  return entry.staged ? 'Staged' : 'Changes';
}

/** A partly staged file has two entries, so the path alone identifies neither. */
export function getEntryKey({ path, staged }: { path: string; staged: boolean }): string {
  return `${staged ? 'staged' : 'unstaged'}:${path}`;
}

/** Returns the entries in the order of the list: by group, then by path. */
export function sortEntries(entries: GitStatusEntry[]): GitStatusEntry[] {
  const getGroupIndex = (entry: GitStatusEntry) => GROUP_NAMES.indexOf(getGroupName(entry));
  return [...entries].sort(
    (first, second) =>
      getGroupIndex(first) - getGroupIndex(second) || (first.path < second.path ? -1 : 1),
  );
}

/** A file that has just changed groups keeps its counts until the new ones arrive. */
export function addLineCounts(
  entries: GitStatusEntry[],
  lineCounts: GitLineCount[],
): GitStatusEntry[] {
  const countsByKey = new Map(lineCounts.map(counts => [getEntryKey(counts), counts]));
  return entries.map(entry => {
    const { addedLineCount, deletedLineCount } =
      countsByKey.get(getEntryKey(entry)) ??
      countsByKey.get(getEntryKey({ ...entry, staged: !entry.staged })) ??
      entry;
    return { ...entry, addedLineCount, deletedLineCount };
  });
}

/** Predicts the status after `move`. The two entries of a partly staged file become one. */
export function applyMove(
  entries: GitStatusEntry[],
  { paths, staged }: PendingMove,
): GitStatusEntry[] {
  const movedEntries = entries.map((entry): GitStatusEntry => {
    const change = entry.change === 'conflicted' ? 'modified' : entry.change;
    return paths.has(entry.path) ? { ...entry, staged, change, conflict: null } : entry;
  });
  return sortEntries([...new Map(movedEntries.map(entry => [getEntryKey(entry), entry])).values()]);
}

import { useEffect } from 'react';

import type { GitStatusEntry } from '../../../api/generated';
import { useStoredValue } from '../../../store/hooks';
import { getFilePosition } from '../diff/FileNavigator';
import { getEntryKey } from './statusEntries';

type Selection = Pick<GitStatusEntry, 'path' | 'staged'>;

/** The entry whose diff is open. It follows its file from one group to the other. */
export function useEntrySelection(projectId: string, allEntries: GitStatusEntry[]) {
  const [selection, storeSelection] = useStoredValue<Selection | null>(
    'memory',
    `gitSelection:${projectId}`,
    null,
  );
  const entries = allEntries.filter(({ isOutsideProject }) => !isOutsideProject);
  const fileEntries = entries.filter(({ path }) => path === selection?.path);
  const entry =
    fileEntries.find(({ staged }) => staged === selection?.staged) ?? fileEntries[0] ?? entries[0];

  // Without this, an agent's edit could replace a fallback entry while its diff is read.
  useEffect(() => {
    if (entry && (entry.path !== selection?.path || entry.staged !== selection.staged)) {
      storeSelection({ path: entry.path, staged: entry.staged });
    }
  }, [entry, selection, storeSelection]);

  const selectEntry = ({ path, staged }: Selection) => storeSelection({ path, staged });
  const position = getFilePosition(entries, entry, selectEntry);

  /** Returns false if no other file is left to review. */
  function selectNextUnstaged(): boolean {
    const laterEntriesFirst = [
      ...entries.slice(position.index + 1),
      ...entries.slice(0, position.index),
    ];
    const nextEntry = laterEntriesFirst.find(({ staged }) => !staged);
    if (nextEntry) {
      selectEntry(nextEntry);
    }
    return nextEntry !== undefined;
  }

  return { entry, key: entry && getEntryKey(entry), position, selectEntry, selectNextUnstaged };
}

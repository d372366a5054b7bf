import { useCallback, useState } from 'react';

import type { DiffRow } from './buildRows';

type Selection = { rows: DiffRow[]; anchorIndex: number; focusIndex: number };

/** A first tap selects a row, a second one extends to it, and tapping that row again clears. */
export function useRowSelection(rows: DiffRow[]) {
  const [storedSelection, setSelection] = useState<Selection>();
  // Indexes into an earlier list would select other lines.
  const selection = storedSelection?.rows === rows ? storedSelection : undefined;

  const toggleRow = useCallback(
    (rowIndex: number) =>
      setSelection(current => {
        if (current?.rows !== rows) {
          return { rows, anchorIndex: rowIndex, focusIndex: rowIndex };
        }
        return current.focusIndex === rowIndex ? undefined : { ...current, focusIndex: rowIndex };
      }),
    [rows],
  );

  return {
    selectedRange: selection && {
      firstIndex: Math.min(selection.anchorIndex, selection.focusIndex),
      lastIndex: Math.max(selection.anchorIndex, selection.focusIndex),
    },
    toggleRow,
    clearSelection: () => setSelection(undefined),
  };
}

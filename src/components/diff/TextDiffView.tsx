import { useMemo } from 'react';

import { createHunks, splitLines } from './createHunks';
import { DiffView, type DiffViewProps } from './DiffView';

type TextDiffViewProps = Omit<DiffViewProps, 'hunks' | 'oldLineCount' | 'loadLines'> & {
  oldText: string;
  newText: string;
};

/** The diff of two texts that the app already holds. */
export function TextDiffView({ oldText, newText, ...props }: TextDiffViewProps) {
  const hunks = useMemo(() => createHunks(oldText, newText), [oldText, newText]);
  const oldLines = useMemo(() => splitLines(oldText), [oldText]);
  return (
    <DiffView
      {...props}
      hunks={hunks}
      oldLineCount={oldLines.length}
      loadLines={async ({ start, end }) => oldLines.slice(start - 1, end - 1)}
    />
  );
}

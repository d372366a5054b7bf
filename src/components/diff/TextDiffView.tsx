import { useMemo } from 'react';

import { createHunks, splitLines } from './createHunks';
import { DiffView, type DiffViewProps } from './DiffView';

type TextDiffViewProps = Omit<DiffViewProps, 'hunks' | 'lineCount' | 'loadLines'> & {
  oldText: string;
  newText: string;
};

/** The diff of two texts that the app already holds. */
export function TextDiffView({ oldText, newText, ...props }: TextDiffViewProps) {
  const hunks = useMemo(() => createHunks(oldText, newText), [oldText, newText]);
  const newLines = useMemo(() => splitLines(newText), [newText]);
  return (
    <DiffView
      {...props}
      hunks={hunks}
      lineCount={newLines.length}
      loadLines={async ({ start, end }) => newLines.slice(start - 1, end - 1)}
    />
  );
}

import { type DiffLine, type Hunk, isChangeBlock } from './parseHunk';

/** Line numbers of the old side. `end` is excluded. */
export type LineRange = { start: number; end: number };

export type GapRow = LineRange & { type: 'gap'; isAtStart: boolean; isAtEnd: boolean };
export type HunkRow = { type: 'hunk'; hunk: Hunk; hunkIndex: number };
export type LineRow = { type: 'line'; line: DiffLine };
export type PairRow = { type: 'pair'; oldLine?: DiffLine; newLine?: DiffLine };
export type DiffRow = GapRow | HunkRow | LineRow | PairRow;

export type RowOptions = {
  isSideBySide: boolean;
  /** The unchanged lines outside the hunks that the user has expanded, by old line number. */
  expandedLines: ReadonlyMap<number, string>;
  /** Without it, no gap follows the last hunk. */
  oldLineCount?: number;
};

/** Flattens `hunks` and the gaps between them into the rows of one list. */
export function buildRows(hunks: Hunk[], options: RowOptions): DiffRow[] {
  const { isSideBySide, expandedLines, oldLineCount = 0 } = options;
  const rows: DiffRow[] = [];

  function addContextLine(line: DiffLine) {
    rows.push(
      isSideBySide ? { type: 'pair', oldLine: line, newLine: line } : { type: 'line', line },
    );
  }

  function addHunk(hunk: Hunk, hunkIndex: number) {
    rows.push({ type: 'hunk', hunk, hunkIndex });
    for (const part of hunk.parts) {
      if (!isChangeBlock(part)) {
        addContextLine(part);
      } else if (isSideBySide) {
        const { deletedLines, addedLines } = part;
        for (let index = 0; index < Math.max(deletedLines.length, addedLines.length); index++) {
          rows.push({ type: 'pair', oldLine: deletedLines[index], newLine: addedLines[index] });
        }
      } else {
        part.deletedLines
          .concat(part.addedLines)
          .forEach(line => rows.push({ type: 'line', line }));
      }
    }
  }

  /** A gap expands from its edges, so at most one hidden range remains, in its middle. */
  function addGap({ start, end }: LineRange, newNumberOffset: number) {
    let oldNumber = start;
    while (oldNumber < end) {
      const text = expandedLines.get(oldNumber);
      if (text === undefined) {
        let hiddenEnd = end;
        while (expandedLines.has(hiddenEnd - 1)) {
          hiddenEnd--;
        }
        const edges = { isAtStart: oldNumber === 1, isAtEnd: hiddenEnd === oldLineCount + 1 };
        rows.push({ type: 'gap', start: oldNumber, end: hiddenEnd, ...edges });
        oldNumber = hiddenEnd;
      } else {
        addContextLine({
          kind: 'context',
          text,
          oldNumber,
          newNumber: oldNumber + newNumberOffset,
        });
        oldNumber++;
      }
    }
  }

  hunks.forEach((hunk, hunkIndex) => {
    const start = hunks[hunkIndex - 1]?.oldEnd ?? 1;
    addGap({ start, end: hunk.oldStart }, hunk.newStart - hunk.oldStart);
    addHunk(hunk, hunkIndex);
  });
  const lastHunk = hunks.at(-1);
  if (lastHunk) {
    addGap({ start: lastHunk.oldEnd, end: oldLineCount + 1 }, lastHunk.newEnd - lastHunk.oldEnd);
  }
  return rows;
}

/** Returns the lines that `row` shows, each once. */
export function getRowLines(row: DiffRow): DiffLine[] {
  if (row.type === 'pair') {
    return [...new Set([row.oldLine, row.newLine])].filter(line => line !== undefined);
  }
  return row.type === 'line' ? [row.line] : [];
}

/** Keys follow the new side, which staging a hunk leaves alone, so the list keeps its position. */
export function getRowKey(row: DiffRow): string {
  if (row.type === 'gap') {
    return `gap:${row.start}`;
  }
  if (row.type === 'hunk') {
    return `hunk:${row.hunk.newStart}-${row.hunk.newEnd}`;
  }
  const line = row.type === 'line' ? row.line : (row.newLine ?? row.oldLine);
  return line?.newNumber === undefined ? `old:${line?.oldNumber}` : `new:${line.newNumber}`;
}

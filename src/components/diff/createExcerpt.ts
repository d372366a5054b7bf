import { type DiffRow, getRowLines } from './buildRows';

export type Excerpt = { startLine: number; endLine: number; text: string };

const PATCH_MARKERS = { context: ' ', added: '+', deleted: '-' };

/**
 * Returns the lines of `rows`, numbered by the new side unless all of them are deleted.
 * The text has patch markers only when it mixes both sides, where it would otherwise mislead.
 */
export function createExcerpt(rows: DiffRow[]): Excerpt {
  const lines = rows.flatMap(getRowLines);
  const newLines = lines.filter(line => line.kind !== 'deleted');
  const hasBothSides = newLines.length > 0 && newLines.length < lines.length;
  const lineNumbers = (newLines.length > 0 ? newLines : lines).map(
    line => line.newNumber ?? line.oldNumber,
  );
  return {
    startLine: lineNumbers[0] ?? 1,
    endLine: lineNumbers.at(-1) ?? 1,
    text: lines.map(line => (hasBothSides ? PATCH_MARKERS[line.kind] : '') + line.text).join('\n'),
  };
}

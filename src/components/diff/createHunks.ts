import { structuredPatch, type StructuredPatchHunk } from 'diff';

const CONTEXT_LINE_COUNT = 3;
// The comparison takes quadratic time in the number of edits, and blocks the JavaScript thread.
const MAX_EDIT_LENGTH = 1_000;

/** Returns the lines of `text` without their line feeds. */
export function splitLines(text: string): string[] {
  return text === '' ? [] : text.replace(/\n$/, '').split('\n');
}

function formatRange(start: number, count: number): string {
  return `${count === 0 ? start - 1 : start},${count}`;
}

function formatHunk(hunk: StructuredPatchHunk): string {
  const oldRange = formatRange(hunk.oldStart, hunk.oldLines);
  const newRange = formatRange(hunk.newStart, hunk.newLines);
  return [`@@ -${oldRange} +${newRange} @@`, ...hunk.lines, ''].join('\n');
}

function createReplacementHunk(oldText: string, newText: string): StructuredPatchHunk {
  const deletedLines = splitLines(oldText).map(line => `-${line}`);
  const addedLines = splitLines(newText).map(line => `+${line}`);
  return {
    oldStart: 1,
    oldLines: deletedLines.length,
    newStart: 1,
    newLines: addedLines.length,
    lines: [...deletedLines, ...addedLines],
  };
}

/** Compares two texts. Past `MAX_EDIT_LENGTH` edits, one hunk replaces the whole text. */
export function createHunks(oldText: string, newText: string): string[] {
  const patch = structuredPatch('', '', oldText, newText, undefined, undefined, {
    context: CONTEXT_LINE_COUNT,
    maxEditLength: MAX_EDIT_LENGTH,
  });
  return (patch?.hunks ?? [createReplacementHunk(oldText, newText)]).map(formatHunk);
}

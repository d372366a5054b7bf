import {
  buildRows,
  type DiffRow,
  getRowLines,
  type RowOptions,
} from '../../../src/components/diff/buildRows';
import { createExcerpt } from '../../../src/components/diff/createExcerpt';
import { createHunks } from '../../../src/components/diff/createHunks';
import { parseHunk } from '../../../src/components/diff/parseHunk';

const REPLACEMENT = '@@ -10,3 +10,4 @@ def main\n before\n-old\n+new\n+extra\n after\n';

function build(patches: string[], options: Partial<RowOptions> = {}): DiffRow[] {
  const defaults = { isSideBySide: false, expandedLines: new Map() };
  return buildRows(patches.map(parseHunk), { ...defaults, ...options });
}

function listLines(rows: DiffRow[]) {
  return rows.flatMap(getRowLines).map(line => [line.oldNumber, line.newNumber, line.text]);
}

function listGaps(rows: DiffRow[]) {
  return rows.filter(row => row.type === 'gap').map(gap => [gap.start, gap.end]);
}

test('each line is numbered on the sides that contain it', () => {
  const rows = build([REPLACEMENT]);

  expect(listLines(rows)).toEqual([
    [10, 10, 'before'],
    [11, undefined, 'old'],
    [undefined, 11, 'new'],
    [undefined, 12, 'extra'],
    [12, 13, 'after'],
  ]);
});

test('content that resembles patch syntax stays content', () => {
  const rows = build(['@@ -1 +1,2 @@\n--- a\n+++ b\n+@@ -1 +1 @@\n']);

  expect(rows.flatMap(getRowLines).map(line => line.text)).toEqual(['-- a', '++ b', '@@ -1 +1 @@']);
});

test('the missing newline marker belongs to the line before it', () => {
  const rows = build(['@@ -1 +1 @@\n-end\n\\ No newline at end of file\n+end\n']);

  expect(rows.flatMap(getRowLines).map(line => line.lacksFinalNewline)).toEqual([true, undefined]);
});

test('side by side, a deleted line shares its row with its replacement', () => {
  const rows = build([REPLACEMENT], { isSideBySide: true });

  const pairs = rows.filter(row => row.type === 'pair');
  expect(pairs.map(row => [row.oldLine?.text, row.newLine?.text])).toEqual([
    ['before', 'before'],
    ['old', 'new'],
    [undefined, 'extra'],
    ['after', 'after'],
  ]);
});

test('gaps cover the lines before, between and after the hunks', () => {
  const rows = build([REPLACEMENT, '@@ -30 +31 @@\n-a\n+b\n'], { oldLineCount: 40 });

  expect(listGaps(rows)).toEqual([
    [1, 10],
    [13, 30],
    [31, 41],
  ]);
});

test('a deleted file has no gap', () => {
  const rows = build(['@@ -1,2 +0,0 @@\n-a\n-b\n'], { oldLineCount: 2 });

  expect(listGaps(rows)).toEqual([]);
});

test('lines expanded at both edges of a gap leave its middle hidden', () => {
  const expandedLines = new Map([
    [13, 'top'],
    [20, 'bottom'],
  ]);

  const rows = build([REPLACEMENT], { oldLineCount: 20, expandedLines });

  expect(listGaps(rows).at(-1)).toEqual([14, 20]);
  expect(listLines(rows).slice(-2)).toEqual([
    [13, 14, 'top'],
    [20, 21, 'bottom'],
  ]);
});

test('texts with too many edits to compare are shown as one replacement', () => {
  const hunks = createHunks('old\n'.repeat(1_000), 'new\n'.repeat(1_000));

  expect(listLines(build(hunks))).toHaveLength(2_000);
});

test('an excerpt of both sides has patch markers and the new side’s numbers', () => {
  const excerpt = createExcerpt(build([REPLACEMENT]));

  expect(excerpt).toEqual({
    startLine: 10,
    endLine: 13,
    text: ' before\n-old\n+new\n+extra\n after',
  });
});

test('an excerpt of one side is plain code', () => {
  const excerpt = createExcerpt(build(createHunks('', 'a\nb\n')));

  expect(excerpt).toEqual({ startLine: 1, endLine: 2, text: 'a\nb' });
});

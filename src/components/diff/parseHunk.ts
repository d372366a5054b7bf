export type LineKind = 'context' | 'added' | 'deleted';

export type DiffLine = {
  kind: LineKind;
  /** The content without its marker and line feed. A carriage return stays. */
  text: string;
  oldNumber?: number;
  newNumber?: number;
  /** The text of the line that this one replaces, or is replaced by. */
  counterpartText?: string;
  lacksFinalNewline?: boolean;
};

/** Adjacent deleted and added lines. Lines at the same index replace each other. */
export type ChangeBlock = { deletedLines: DiffLine[]; addedLines: DiffLine[] };

export type Hunk = {
  /** The enclosing function or section, as git found it. */
  heading: string;
  /** Each range includes its start and excludes its end, so an empty side has start === end. */
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
  parts: (DiffLine | ChangeBlock)[];
  maxLineLength: number;
};

const HEADER_PATTERN = /^@@ -(\d+)(?:,(\d+))? \+(\d+)(?:,(\d+))? @@ ?(.*)/;

/** The unified format numbers an empty range by the line before it. */
function getRangeStart(start: string | undefined, count: string | undefined): number {
  return Number(start) + (count === '0' ? 1 : 0);
}

function linkCounterparts({ deletedLines, addedLines }: ChangeBlock): void {
  deletedLines.forEach((deletedLine, index) => {
    const addedLine = addedLines[index];
    if (addedLine) {
      deletedLine.counterpartText = addedLine.text;
      addedLine.counterpartText = deletedLine.text;
    }
  });
}

/** Parses one hunk of a unified diff, from its "@@" line on. The ranges also cover a cut body. */
export function parseHunk(patch: string): Hunk {
  const [header = '', ...patchLines] = patch.split('\n');
  const match = HEADER_PATTERN.exec(header);
  if (match === null) {
    throw new Error(`patch does not start with a unified hunk header: ${header}`);
  }
  const oldStart = getRangeStart(match[1], match[2]);
  const newStart = getRangeStart(match[3], match[4]);
  const parts: Hunk['parts'] = [];
  let oldNumber = oldStart;
  let newNumber = newStart;
  let maxLineLength = 0;
  let block: ChangeBlock | undefined;
  let line: DiffLine | undefined;

  for (const patchLine of patchLines) {
    const marker = patchLine[0];
    const text = patchLine.slice(1);
    maxLineLength = Math.max(maxLineLength, text.length);
    if (marker === ' ') {
      block = undefined;
      line = { kind: 'context', text, oldNumber: oldNumber++, newNumber: newNumber++ };
      parts.push(line);
    } else if (marker === '+' || marker === '-') {
      if (block === undefined) {
        block = { deletedLines: [], addedLines: [] };
        parts.push(block);
      }
      line =
        marker === '+'
          ? { kind: 'added', text, newNumber: newNumber++ }
          : { kind: 'deleted', text, oldNumber: oldNumber++ };
      (marker === '+' ? block.addedLines : block.deletedLines).push(line);
    } else if (marker === '\\' && line) {
      line.lacksFinalNewline = true;
    }
  }
  parts.filter(isChangeBlock).forEach(linkCounterparts);

  const heading = match[5] ?? '';
  return {
    heading,
    oldStart,
    oldEnd: oldStart + Number(match[2] ?? 1),
    newStart,
    newEnd: newStart + Number(match[4] ?? 1),
    parts,
    maxLineLength,
  };
}

export function isChangeBlock(part: DiffLine | ChangeBlock): part is ChangeBlock {
  return 'addedLines' in part;
}

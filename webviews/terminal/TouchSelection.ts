import type { Terminal } from '@xterm/xterm';

import type { TextSelection } from '../../src/screens/terminal/pageMessages';
import type { Point, TerminalLayout } from './TerminalLayout';

// Paths, URLs and hashes count as one word.
const WORD_SEPARATOR = /[\s()[\]{}<>'"`,;|│]/;
const EDGE_SCROLL_DISTANCE_PX = 12;

/** Offsets count cells from the start of the history. `end` is exclusive. */
type CellRange = { start: number; end: number };

export class TouchSelection {
  private anchor: CellRange = { start: 0, end: 0 };

  constructor(
    private readonly terminal: Terminal,
    private readonly layout: TerminalLayout,
  ) {}

  /** Selects the word at `point`, or nothing if there is none. */
  selectWord(point: Point): void {
    this.anchor = this.findWord(this.getOffset(point));
    this.selectRange(this.anchor);
  }

  /** Extends the selection from its first word, and scrolls while `point` is at an edge. */
  extendTo(point: Point): void {
    if (point.y < EDGE_SCROLL_DISTANCE_PX) {
      this.terminal.scrollLines(-1);
    } else if (point.y > window.innerHeight - EDGE_SCROLL_DISTANCE_PX) {
      this.terminal.scrollLines(1);
    }
    const offset = this.getOffset(point);
    const { start, end } = this.anchor;
    this.selectRange({ start: Math.min(start, offset), end: Math.max(end, offset + 1) });
  }

  /** Returns null if the selection is empty or blank. */
  describeSelection(): TextSelection | null {
    const position = this.terminal.getSelectionPosition();
    // tmux pads captured lines with spaces.
    const text = this.terminal.getSelection().replace(/ +$/gm, '').trimEnd();
    if (position === undefined || text === '') {
      return null;
    }
    const start = this.layout.getPoint({ column: position.start.x, row: position.start.y });
    const end = this.layout.getPoint({ column: position.end.x, row: position.end.y + 1 });
    return { text, top: start.y, bottom: end.y, centerX: (start.x + end.x) / 2 };
  }

  private getOffset(point: Point): number {
    const { row, column } = this.layout.getCell(point);
    return row * this.terminal.cols + column;
  }

  private selectRange({ start, end }: CellRange): void {
    const { cols } = this.terminal;
    this.terminal.select(start % cols, Math.floor(start / cols), end - start);
  }

  private findWord(offset: number): CellRange {
    if (!this.isWordCell(offset)) {
      return { start: offset, end: offset };
    }
    let start = offset;
    let end = offset + 1;
    while (!this.isLineStart(start) && this.isWordCell(start - 1)) {
      start--;
    }
    while (!this.isLineStart(end) && this.isWordCell(end)) {
      end++;
    }
    return { start, end };
  }

  private isLineStart(offset: number): boolean {
    return offset % this.terminal.cols === 0 && !this.getRow(offset)?.isWrapped;
  }

  private isWordCell(offset: number): boolean {
    const cell = this.getRow(offset)?.getCell(offset % this.terminal.cols);
    // The second half of a wide character has no width and no text.
    return cell?.getWidth() === 0 || !WORD_SEPARATOR.test(cell?.getChars() || ' ');
  }

  private getRow(offset: number) {
    return this.terminal.buffer.active.getLine(Math.floor(offset / this.terminal.cols));
  }
}

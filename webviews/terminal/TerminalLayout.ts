import type { Terminal } from '@xterm/xterm';

import type { TerminalSize } from '../../src/api/generated';

export type Point = { x: number; y: number };
/** `row` counts from the start of the history. */
export type Cell = { column: number; row: number };

// The range that the host accepts.
const MIN_CELL_COUNT = 2;
const MAX_CELL_COUNT = 500;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Converts between the page's pixels and the terminal's cells. */
export class TerminalLayout {
  private readonly screen: HTMLElement;

  constructor(
    private readonly terminal: Terminal,
    private readonly container: HTMLElement,
  ) {
    this.screen = container.querySelector('.xterm-screen')!;
  }

  get rowHeight(): number {
    return this.screen.getBoundingClientRect().height / this.terminal.rows;
  }

  /** Calls `onChange` after the page, the pane or the font has changed its size. */
  observeSize(onChange: () => void): void {
    const observer = new ResizeObserver(onChange);
    observer.observe(this.container);
    observer.observe(this.screen);
  }

  /** Returns the size that fills the page at the current font size. */
  measureAvailableSize(): TerminalSize {
    const { cols, rows } = this.terminal;
    const { width, height } = this.screen.getBoundingClientRect();
    const scale = width / this.screen.offsetWidth;
    const countCells = (length: number, cellLength: number) =>
      clamp(Math.floor((length * scale) / cellLength), MIN_CELL_COUNT, MAX_CELL_COUNT);
    return {
      columnCount: countCells(this.container.clientWidth, width / cols),
      rowCount: countCells(this.container.clientHeight, height / rows),
    };
  }

  /** Fits a pane that is too large, as when another device has set its size. */
  fitPane(): void {
    const { offsetWidth, offsetHeight } = this.screen;
    const scale = Math.min(1, this.container.clientWidth / offsetWidth);
    const cursorBottom = (this.terminal.buffer.active.cursorY + 1) / this.terminal.rows;
    const overflow = cursorBottom * offsetHeight * scale - this.container.clientHeight;
    this.terminal.element!.style.transform = `translateY(${-Math.max(overflow, 0)}px) scale(${scale})`;
  }

  getCell({ x, y }: Point): Cell {
    const { cols, rows, buffer } = this.terminal;
    const { left, top, width, height } = this.screen.getBoundingClientRect();
    return {
      column: clamp(Math.floor(((x - left) / width) * cols), 0, cols - 1),
      row: clamp(Math.floor(((y - top) / height) * rows), 0, rows - 1) + buffer.active.viewportY,
    };
  }

  /** Returns the top left corner of a cell. */
  getPoint({ column, row }: Cell): Point {
    const { cols, buffer } = this.terminal;
    const { left, top, width } = this.screen.getBoundingClientRect();
    return {
      x: left + (column / cols) * width,
      y: top + (row - buffer.active.viewportY) * this.rowHeight,
    };
  }
}

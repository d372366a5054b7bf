import type { Terminal } from '@xterm/xterm';

import type { Point, TerminalLayout } from './TerminalLayout';

const APPLICATION_ARROW_DOWN = '\x1bOB';

/** Scrolls the history, or lets a full-screen program scroll itself. */
export class TerminalScroller {
  private remainingDistance = 0;

  constructor(
    private readonly terminal: Terminal,
    private readonly layout: TerminalLayout,
    private readonly sendInput: (data: string) => void,
  ) {}

  scrollBy(distance: number, point: Point): void {
    this.remainingDistance += distance;
    const lineCount = Math.trunc(this.remainingDistance / this.layout.rowHeight);
    this.remainingDistance -= lineCount * this.layout.rowHeight;
    if (lineCount === 0) {
      return;
    }
    if (lineCount > 0 && this.isAtEndOfPager()) {
      this.sendInput(APPLICATION_ARROW_DOWN.repeat(lineCount));
    } else if (this.terminal.buffer.active.type === 'normal') {
      this.terminal.scrollLines(lineCount);
    } else {
      this.sendInput(this.encodeWheelStep(Math.sign(lineCount), point).repeat(Math.abs(lineCount)));
    }
  }

  /** `less -X`, git's pager, pages on the normal screen. Only its keypad modes reveal it. */
  private isAtEndOfPager(): boolean {
    const { type, viewportY, baseY } = this.terminal.buffer.active;
    const { applicationCursorKeysMode, applicationKeypadMode } = this.terminal.modes;
    return (
      type === 'normal' && viewportY === baseY && applicationCursorKeysMode && applicationKeypadMode
    );
  }

  /**
   * Returns a mouse report or an arrow key, whichever the program has asked for. This is the only
   * listener to the terminal's input: tmux has already answered the queries that it also replies to.
   */
  private encodeWheelStep(deltaY: number, { x, y }: Point): string {
    let data = '';
    const listeners = [this.terminal.onData, this.terminal.onBinary].map(addListener =>
      addListener(text => (data = text)),
    );
    const options = { deltaY, deltaMode: WheelEvent.DOM_DELTA_LINE, clientX: x, clientY: y };
    this.terminal.element!.dispatchEvent(new WheelEvent('wheel', options));
    listeners.forEach(listener => listener.dispose());
    return data;
  }
}

import { type CDPSession, expect, type FrameLocator, type Locator } from '@playwright/test';

import type { DevelopmentHost } from '../../dev/DevelopmentHost';
import type { AppDriver } from './AppDriver';

type Point = { x: number; y: number };

const DRAG_STEP_COUNT = 8;

/** Operates the Terminal section with real touch and input method events. */
export class TerminalDriver {
  readonly page: FrameLocator;
  readonly rows: Locator;
  readonly field: Locator;

  private constructor(
    private readonly app: AppDriver,
    private readonly devTools: CDPSession,
  ) {
    this.page = app.page.frameLocator('[title="Terminal output"]');
    this.rows = this.page.locator('.xterm-rows');
    this.field = app.getField('Terminal input');
  }

  /** Opens the section from another section of a project, and waits for the shell's prompt. */
  static async open(app: AppDriver): Promise<TerminalDriver> {
    const terminal = new TerminalDriver(app, await app.page.context().newCDPSession(app.page));
    await app.selectTab('Terminal');
    await expect(terminal.rows).toContainText(/[$#]/);
    return terminal;
  }

  async tapKeys(...labels: string[]): Promise<void> {
    for (const label of labels) {
      await this.app.getButton(label).tap();
    }
  }

  async openKeyboard(): Promise<void> {
    await this.tapKeys('Show keyboard');
    await expect(this.field).toBeFocused();
  }

  /** Types `command` and Enter, and closes the keyboard again. */
  async runCommand(command: string): Promise<void> {
    await this.openKeyboard();
    await this.app.page.keyboard.insertText(command);
    await this.app.page.keyboard.press('Enter');
    await this.field.blur();
  }

  /** Shows each of `drafts` as an input method's composition, and commits the last one. */
  async composeText(...drafts: string[]): Promise<void> {
    for (const text of drafts) {
      const range = { selectionStart: text.length, selectionEnd: text.length };
      await this.devTools.send('Input.imeSetComposition', { text, ...range });
    }
    await this.devTools.send('Input.insertText', { text: drafts.at(-1)! });
  }

  async readScreen(): Promise<string> {
    const lines = await this.rows.locator('> div').allTextContents();
    return normalizeScreen(lines.join('\n'));
  }

  /** Returns the centre of the first or last character of the row that consists of `text`. */
  async locateRow(text: string, edge: 'start' | 'end' = 'start'): Promise<Point> {
    const box = (await this.rows.getByText(text, { exact: true }).boundingBox())!;
    const x = edge === 'start' ? box.x + 3 : box.x + box.width - 3;
    return { x, y: box.y + box.height / 2 };
  }

  /** Taps the first word of the row that consists of `text`, and waits for the Copy menu. */
  async selectWord(text: string): Promise<void> {
    const { x, y } = await this.locateRow(text);
    await this.app.page.touchscreen.tap(x, y);
    await expect(this.app.getButton('Copy')).toBeVisible();
  }

  async startTouch(point: Point): Promise<void> {
    await this.dispatchTouch('touchStart', [point]);
  }

  /** Moves a started touch from `start` to `end`, and lifts it. */
  async dragTouch(start: Point, end: Point): Promise<void> {
    for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
      const interpolate = (from: number, to: number) =>
        from + ((to - from) * step) / DRAG_STEP_COUNT;
      const point = { x: interpolate(start.x, end.x), y: interpolate(start.y, end.y) };
      await this.dispatchTouch('touchMove', [point]);
    }
    await this.endTouch();
  }

  async endTouch(): Promise<void> {
    await this.dispatchTouch('touchEnd', []);
  }

  async swipe(direction: 'up' | 'down'): Promise<void> {
    const upperPoint = { x: 200, y: 220 };
    const lowerPoint = { x: 200, y: 560 };
    const [start, end] = direction === 'up' ? [lowerPoint, upperPoint] : [upperPoint, lowerPoint];
    // Sent together, so that a busy machine cannot turn the start of the swipe into a hold.
    await Promise.all([this.startTouch(start), this.dragTouch(start, end)]);
  }

  private async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) {
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

function normalizeScreen(text: string): string {
  return text.replaceAll('\u00a0', ' ').replace(/ +$/gm, '').trimEnd();
}

/** Returns what tmux has on the screen of a project's main terminal. */
export async function captureScreen(host: DevelopmentHost, projectId: string): Promise<string> {
  return normalizeScreen(await host.runTmux('capture-pane', '-p', '-t', `=main-${projectId}:`));
}

export async function readPaneWidth(host: DevelopmentHost, projectId: string): Promise<number> {
  const target = `=main-${projectId}:`;
  return Number(await host.runTmux('display-message', '-p', '-t', target, '#{pane_width}'));
}

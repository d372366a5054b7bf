import type { TerminalOutputFrame } from '../../src/api/generated';
import type { FromPage, ToPage } from '../../src/screens/terminal/pageMessages';
import { createTerminalTheme } from '../../src/theme/terminalTheme';
import { connectPage } from '../bridge';
import { createTerminal } from './createTerminal';
import { addGestureListeners } from './gestures';
import { TerminalLayout } from './TerminalLayout';
import { TerminalScroller } from './TerminalScroller';
import { TouchSelection } from './TouchSelection';

// The page resizes on every frame of the keyboard's animation.
const RESIZE_DELAY_MS = 80;

const container = document.body.appendChild(document.createElement('div'));
container.id = 'terminal';
const terminal = createTerminal(container);
const layout = new TerminalLayout(terminal, container);
const selection = new TouchSelection(terminal, layout);
const scroller = new TerminalScroller(terminal, layout, data => send({ type: 'input', data }));
const lastReports = new Map<string, string>();
let resizeTimer = 0;
let hasFontSize = false;

const send = connectPage<ToPage, FromPage>({
  onMessage: handleMessage,
  onTheme({ palette, isDark }) {
    terminal.options.theme = createTerminalTheme(palette, isDark);
  },
});

/** Sends `message` unless it equals the previous one of its type. */
function reportChange(message: FromPage): void {
  const json = JSON.stringify(message);
  if (lastReports.get(message.type) !== json) {
    lastReports.set(message.type, json);
    send(message);
  }
}

function reportState(): void {
  const { viewportY, baseY, cursorY } = terminal.buffer.active;
  const state = {
    hasApplicationCursorKeys: terminal.modes.applicationCursorKeysMode,
    hasBracketedPaste: terminal.modes.bracketedPasteMode,
    isScrolledBack: viewportY < baseY,
    isCursorInLowerHalf: cursorY > terminal.rows / 2,
  };
  reportChange({ type: 'state', state });
}

function reportSelection(): void {
  reportChange({ type: 'selection', selection: selection.describeSelection() });
}

function scheduleSizeReport(): void {
  clearTimeout(resizeTimer);
  resizeTimer = window.setTimeout(() => {
    // A hidden page has no size, and its pane keeps the last one.
    if (hasFontSize && container.clientWidth > 0) {
      reportChange({ type: 'size', size: layout.measureAvailableSize() });
    }
  }, RESIZE_DELAY_MS);
}

function writeOutput({ data, sequence, snapshotSize }: TerminalOutputFrame): void {
  let scrolledLine: number | undefined;
  if (snapshotSize) {
    // Writes are queued, and earlier output must be parsed at the earlier size.
    terminal.write('', () => {
      const { viewportY, baseY } = terminal.buffer.active;
      scrolledLine = viewportY < baseY ? viewportY : undefined;
      terminal.resize(snapshotSize.columnCount, snapshotSize.rowCount);
    });
  }
  terminal.write(data, () => {
    if (scrolledLine !== undefined) {
      terminal.scrollToLine(scrolledLine);
    }
    send({ type: 'written', sequence });
    reportState();
  });
}

function handleMessage(message: ToPage): void {
  switch (message.type) {
    case 'output':
      writeOutput(message.frame);
      break;
    case 'clear':
      terminal.scrollToBottom();
      terminal.write('\x18\x1bc', reportState);
      break;
    case 'configure':
      terminal.options.fontSize = message.fontSize;
      terminal.options.screenReaderMode = message.hasScreenReader;
      hasFontSize = true;
      scheduleSizeReport();
      break;
    case 'scrollToBottom':
      terminal.scrollToBottom();
      terminal.clearSelection();
      break;
    case 'selectAll':
      terminal.selectAll();
      reportSelection();
      break;
    case 'clearSelection':
      terminal.clearSelection();
      break;
  }
}

layout.observeSize(() => {
  layout.fitPane();
  scheduleSizeReport();
});
terminal.onCursorMove(() => layout.fitPane());
terminal.onScroll(reportState);
terminal.onSelectionChange(() => {
  if (!terminal.hasSelection()) {
    reportSelection();
  }
});
addGestureListeners(document.body, {
  onTap(point) {
    selection.selectWord(point);
    reportSelection();
  },
  onHoldStart(point) {
    terminal.clearSelection();
    selection.selectWord(point);
    send({ type: 'hold' });
  },
  onHoldFrame: point => selection.extendTo(point),
  onHoldEnd: reportSelection,
  onScroll: (distance, point) => scroller.scrollBy(distance, point),
});

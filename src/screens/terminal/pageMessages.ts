/** The messages between the app and webviews/terminal. */
import type { TerminalOutputFrame, TerminalSize } from '../../api/generated';

/** The position is in the page's coordinates, and may lie outside it. */
export type TextSelection = { text: string; top: number; bottom: number; centerX: number };

export type PageState = {
  hasApplicationCursorKeys: boolean;
  hasBracketedPaste: boolean;
  isScrolledBack: boolean;
  isCursorInLowerHalf: boolean;
};

export type ToPage =
  | { type: 'output'; frame: TerminalOutputFrame }
  | { type: 'configure'; fontSize: number; hasScreenReader: boolean }
  | { type: 'clear' | 'scrollToBottom' | 'selectAll' | 'clearSelection' };

export type FromPage =
  | { type: 'size'; size: TerminalSize }
  | { type: 'state'; state: PageState }
  | { type: 'written'; sequence: number }
  | { type: 'input'; data: string }
  | { type: 'selection'; selection: TextSelection | null }
  | { type: 'hold' };

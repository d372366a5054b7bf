import '@xterm/xterm/css/xterm.css';
import './terminal.css';

import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';

const HYPERLINK_OSC = 8;

/** Opens a terminal that only draws. It has no clipboard add-on, so it ignores OSC 52. */
export function createTerminal(container: HTMLElement): Terminal {
  const terminal = new Terminal({
    allowProposedApi: true,
    cursorInactiveStyle: 'block',
    fontFamily: 'Menlo, monospace',
    lineHeight: 1.2,
    minimumContrastRatio: 4.5,
    scrollback: 5000,
  });
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = '11';
  terminal.parser.registerOscHandler(HYPERLINK_OSC, () => true);
  terminal.open(container);
  terminal.textarea!.disabled = true;
  // A terminal that never had the focus draws no cursor until a buffer has been selected.
  terminal.write('\x1b[?1049l');
  return terminal;
}

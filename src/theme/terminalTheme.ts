import { applyOpacity, DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

const CYAN = { light: '#0e7490', dark: '#67e8f9' };
const SELECTION_OPACITY = 0.35;

/** Returns the xterm.js colours for `palette`. A bright colour equals its normal one. */
export function createTerminalTheme(palette: Palette, isDark: boolean) {
  const cyan = isDark ? CYAN.dark : CYAN.light;
  return {
    background: palette.codeBackground,
    foreground: palette.text,
    cursor: palette.mutedText,
    cursorAccent: palette.codeBackground,
    selectionBackground: applyOpacity(palette.link, SELECTION_OPACITY),
    black: DARK_PALETTE.surface,
    brightBlack: palette.mutedText,
    white: DARK_PALETTE.primary,
    brightWhite: LIGHT_PALETTE.surface,
    red: palette.danger,
    brightRed: palette.danger,
    green: palette.success,
    brightGreen: palette.success,
    yellow: palette.waiting,
    brightYellow: palette.waiting,
    blue: palette.link,
    brightBlue: palette.link,
    magenta: palette.proposed,
    brightMagenta: palette.proposed,
    cyan,
    brightCyan: cyan,
  };
}

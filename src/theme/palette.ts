// PDF pages, plots and transparent images assume a light background in both themes.
const PAPER_COLORS = { paper: '#ffffff', paperShade: '#e5e7eb' };

export const LIGHT_PALETTE = {
  ...PAPER_COLORS,
  canvas: '#f9fafb',
  surface: '#ffffff',
  column: '#f3f4f6',
  selected: '#ebebee',
  border: '#e5e7eb',
  text: '#111827',
  mutedText: '#636a78',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  userBubble: '#1c1c1c',
  onUserBubble: '#f0f0f0',
  link: '#2563eb',
  proposed: '#7c3aed',
  danger: '#c81e1e',
  success: '#0a7b0a',
  waiting: '#8a6500',
  syntaxString: '#047857',
  syntaxNumber: '#b45309',
  codeBackground: '#ffffff',
  scrim: '#00000059',
  shadow: '#0f172a14',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  ...PAPER_COLORS,
  canvas: '#101010',
  surface: '#1f1f1f',
  column: '#181818',
  selected: '#323236',
  border: '#2f2f34',
  text: '#f3f4f6',
  mutedText: '#9ca3af',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  userBubble: '#34343a',
  onUserBubble: '#f0f0f0',
  link: '#60a5fa',
  proposed: '#c084fc',
  danger: '#f87171',
  success: '#4ade80',
  waiting: '#fdc433',
  syntaxString: '#34d399',
  syntaxNumber: '#fbbf24',
  codeBackground: '#161618',
  scrim: '#00000099',
  shadow: '#00000066',
};

/** The opacity of a state colour behind text of the same colour. */
export const TINT_OPACITY = 0.1;

/** Returns `color`, given as #rrggbb, with an alpha channel. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

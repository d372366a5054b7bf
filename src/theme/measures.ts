import { Platform, type TextStyle } from 'react-native';

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const HEADER_BUTTON_SIZE = 48;
export const FOOTER_HEIGHT = 60;
export const ASSISTANT_BUTTON_SIZE = 52;
export const READING_WIDTH = 720;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
/** Limits text scaling inside bars of a fixed height. Content scales without a limit. */
export const BAR_FONT_SCALE_LIMIT = 1.3;

export const RADII = {
  badge: 6,
  button: 10,
  card: 12,
  group: 14,
  column: 16,
  window: 24,
  sheet: 32,
};

export const SPRINGS = {
  press: { mass: 0.3, stiffness: 600, damping: 20 },
  release: { mass: 1, stiffness: 220, damping: 14 },
  sheet: { mass: 0.5, stiffness: 360, damping: 28 },
};

export const CODE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const TEXT_STYLES = {
  largeTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  metadata: { fontSize: 12, lineHeight: 17 },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  code: { fontSize: 12, lineHeight: 20, fontFamily: CODE_FONT_FAMILY },
} satisfies Record<string, TextStyle>;

import { StyleSheet, type ViewStyle } from 'react-native';

import { RADII, READING_WIDTH } from './measures';
import type { Palette } from './palette';

export function createCardSurface(palette: Palette, borderRadius = RADII.card): ViewStyle {
  return {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius,
  };
}

/** The look of a control that floats over the canvas. */
export function createFloatingSurface(palette: Palette): ViewStyle {
  return { backgroundColor: palette.surface, boxShadow: `0 2px 14px ${palette.shadow}` };
}

export const READING_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: READING_WIDTH,
  alignSelf: 'center',
};

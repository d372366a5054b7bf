import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function usePalette(): Palette {
  return useIsDark() ? DARK_PALETTE : LIGHT_PALETTE;
}

/** Returns a hook for the styles of the current theme. Both themes' styles are created once. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(createStyles(DARK_PALETTE));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFooterClearance, useIsWide } from '../../../hooks/useLayout';
import { GUTTER, RADII } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';

/** Holds a diff above the footer: edge to edge on a phone, and as a card beside a list. */
export function DiffFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const marginBottom = useFooterClearance();
  return <View style={[styles.frame, isWide && styles.card, { marginBottom }]}>{children}</View>;
}

const useStyles = createStyleHook(palette => ({
  frame: { flex: 1, marginTop: 8 },
  card: {
    marginRight: GUTTER,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    borderRadius: RADII.column,
    backgroundColor: palette.codeBackground,
  },
}));

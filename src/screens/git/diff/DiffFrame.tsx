import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFooterClearance } from '../../../hooks/useLayout';
import { GUTTER, RADII } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';
import { useIsBesideList } from '../SplitView';

/** Holds a diff above the footer: edge to edge, or as a card beside a list. */
export function DiffFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isBesideList = useIsBesideList();
  const marginBottom = useFooterClearance();
  return (
    <View style={[styles.frame, isBesideList && styles.card, { marginBottom }]}>{children}</View>
  );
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

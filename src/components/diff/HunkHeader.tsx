import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import type { Hunk } from './parseHunk';

export function describeLineRange(firstNumber: number, lastNumber: number): string {
  return firstNumber === lastNumber ? `Line ${firstNumber}` : `Lines ${firstNumber}–${lastNumber}`;
}

export function HunkHeader({ hunk, action }: { hunk: Hunk; action: ReactNode }) {
  const styles = useStyles();
  const range =
    hunk.newEnd > hunk.newStart
      ? describeLineRange(hunk.newStart, hunk.newEnd - 1)
      : describeLineRange(hunk.oldStart, hunk.oldEnd - 1);
  return (
    <View style={styles.header}>
      <AppText variant="code" color="mutedText" numberOfLines={1} style={styles.heading}>
        {hunk.heading || range}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  header: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.column,
  },
  heading: { flex: 1 },
}));

import { View } from 'react-native';

import { Pulse } from '../../../components/Skeleton';
import { GUTTER, RADII, TOUCH_TARGET } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';
import { LoadingState } from '../LoadingState';

const LINE_WIDTHS = ['45%', '70%', '60%', '30%', '75%', '55%', '65%', '40%'] as const;

/** Stands in for a diff until its query has data: a hunk's skeleton, or the query's error. */
export function DiffLoadingState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const styles = useStyles();
  if (error) {
    return <LoadingState error={error} onRetry={onRetry} />;
  }
  return (
    <View style={styles.view}>
      <Pulse style={styles.hunk}>
        <View style={styles.header} />
        {LINE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={[styles.line, styles.lineNumber]} />
            <View style={[styles.line, { width }]} />
          </View>
        ))}
      </Pulse>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  view: { flex: 1, backgroundColor: palette.codeBackground },
  hunk: { gap: 10 },
  header: { height: TOUCH_TARGET, backgroundColor: palette.column },
  row: { flexDirection: 'row', gap: GUTTER, paddingHorizontal: GUTTER },
  line: { height: 10, borderRadius: RADII.badge, backgroundColor: palette.selected },
  lineNumber: { width: 16 },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A list and its selected item side by side, for wide windows. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.list}>{list}</View>
      <View style={styles.detail}>{detail}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { width: '42%', maxWidth: 360 },
  detail: { flex: 1 },
});

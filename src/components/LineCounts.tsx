import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

type LineCountsProps = { addedCount?: number | null; deletedCount?: number | null };

/** "+18 −4" in the diff colours. It can be nested in other text. */
export function LineCounts({ addedCount, deletedCount }: LineCountsProps) {
  return (
    <AppText variant="metadata" color="success" style={styles.count}>
      {addedCount ? `+${addedCount}` : null}
      {addedCount && deletedCount ? ' ' : null}
      <AppText variant="metadata" color="danger" style={styles.count}>
        {deletedCount ? `−${deletedCount}` : null}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({ count: { fontWeight: '600' } });

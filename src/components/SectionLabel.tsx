import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../theme/measures';
import { AppText } from './AppText';

/** The heading of a group, with an optional `TextButton` at its trailing edge. */
export function SectionLabel({ label, action }: { label: string; action?: ReactNode }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color="mutedText" style={styles.label}>
        {label}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 6,
    marginBottom: -4,
    paddingHorizontal: 4,
  },
  label: { flex: 1, paddingVertical: 10 },
});

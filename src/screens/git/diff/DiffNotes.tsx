import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { GUTTER } from '../../../theme/measures';
import type { DiffNote } from './describeDiff';

export function DiffNotes({ notes }: { notes: DiffNote[] }) {
  return notes.map(({ icon, title, message }) => (
    <View key={title} style={styles.note}>
      <Icon name={icon} size={16} color="mutedText" />
      <AppText variant="metadata" color="mutedText" style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {message && ` · ${message}`}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

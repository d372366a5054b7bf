import { StyleSheet, View } from 'react-native';

import type { CardRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { SectionLabel } from '../../components/SectionLabel';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTime } from '../../utils/time';
import { flattenText } from '../../utils/text';
import { describeEvent, STATE_APPEARANCE } from './cardAppearance';

export function CardHistory({ card }: { card: CardRead }) {
  const now = useCurrentTime();
  const newestFirst = [...card.history].reverse();
  return (
    <>
      <SectionLabel label="History" />
      {newestFirst.map((event, index) => {
        const { icon, color } = STATE_APPEARANCE[event.to];
        // The status above shows the current reason or summary, and the title names the agent.
        const isRepeated = event.to === 'in_progress' || (index === 0 && event.to !== 'approved');
        return (
          <View key={event.at} style={styles.event}>
            <Icon name={icon} color={color} />
            <View style={styles.texts}>
              <AppText style={styles.title}>{describeEvent(card, event)}</AppText>
              {event.note && !isRepeated ? (
                <AppText variant="detail" color="mutedText" numberOfLines={3}>
                  {flattenText(event.note)}
                </AppText>
              ) : null}
            </View>
            <AppText variant="metadata" color="mutedText" style={styles.time}>
              {formatTime(event.at, now)}
            </AppText>
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: 12, paddingHorizontal: 4, paddingVertical: 6 },
  texts: { flex: 1 },
  title: { fontSize: 15, lineHeight: 21 },
  time: { marginTop: 2 },
});

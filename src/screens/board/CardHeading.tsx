import { StyleSheet, View } from 'react-native';

import type { CardRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { TOUCH_TARGET } from '../../theme/measures';
import { joinMetadata } from '../../utils/text';
import { formatAge } from '../../utils/time';
import { describeOrigin } from './cardAppearance';

type CardHeadingProps = { card: CardRead; onOpenPane?(): void };

/** The card's title, over its agent or origin. The agent opens its pane while there is one. */
export function CardHeading({ card, onOpenPane }: CardHeadingProps) {
  const now = useCurrentTime();
  const hasRun = card.attemptCount > 0;
  const source = hasRun ? card.agentId : describeOrigin(card);
  const details = joinMetadata(
    hasRun ? `attempt ${card.attemptCount}` : card.agentName && `for ${card.agentName}`,
    formatAge(card.updatedAt, now),
  );
  return (
    <>
      <AppText role="heading" variant="heading" selectable style={styles.title}>
        {card.title}
      </AppText>
      <View style={styles.metadata}>
        {onOpenPane && (
          <Touchable
            aria-label={`Open the terminal of ${source}`}
            onPress={onOpenPane}
            style={styles.agent}
          >
            <Icon name="terminal-outline" size={16} color="link" />
            <AppText variant="detail" color="link">
              {source}
            </AppText>
          </Touchable>
        )}
        <AppText variant="detail" color="mutedText" style={styles.details}>
          {onOpenPane ? ` · ${details}` : joinMetadata(source, details)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4 },
  metadata: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    marginTop: -6,
    marginBottom: 2,
  },
  agent: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  details: { flexShrink: 1 },
});

import { memo } from 'react';
import { View } from 'react-native';

import type { CardRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { LineCounts } from '../../components/LineCounts';
import { Touchable } from '../../components/Touchable';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectCard } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { applyOpacity, TINT_OPACITY } from '../../theme/palette';
import { createCardSurface } from '../../theme/surfaces';
import { createStyleHook } from '../../theme/useTheme';
import { flattenText, formatCount, joinMetadata } from '../../utils/text';
import { formatAge } from '../../utils/time';
import { describeOrigin, STATE_APPEARANCE, WAITING_APPEARANCE } from './cardAppearance';
import { CardButtons, hasCardButtons } from './CardButtons';

type BoardCardProps = { cardId: string; isFocused?: boolean; onOpen(cardId: string): void };

function describeSource(card: CardRead): string | null {
  switch (card.state) {
    case 'proposed':
      return describeOrigin(card);
    case 'approved':
      return card.queueReason ?? 'Starting';
    case 'rejected':
    case 'cancelled':
      return STATE_APPEARANCE[card.state].label;
    default:
      return card.agentId;
  }
}

/** It selects its own card, so an event renders only the card that changed. */
export const BoardCard = memo(function BoardCardView({
  cardId,
  isFocused,
  onOpen,
}: BoardCardProps) {
  const styles = useStyles();
  const now = useCurrentTime();
  const card = useAppSelector(state => selectCard(state, cardId));
  if (card === undefined) {
    return null;
  }
  const fileCount = card.state === 'done' ? card.changedFileCount : null;
  const preview = card.state === 'proposed' ? card.description : card.summary;
  return (
    <View testID="card" style={[styles.card, isFocused && styles.focused]}>
      <Touchable onPress={() => onOpen(card.id)} style={styles.body}>
        <AppText variant="bodyStrong">{flattenText(card.title)}</AppText>
        <AppText variant="metadata" color="mutedText">
          {joinMetadata(describeSource(card), formatAge(card.updatedAt, now))}
          {fileCount ? (
            <>
              {` · ${formatCount(fileCount, 'file')} `}
              <LineCounts addedCount={card.addedLineCount} deletedCount={card.deletedLineCount} />
            </>
          ) : null}
        </AppText>
        {preview ? (
          <AppText variant="detail" numberOfLines={card.summary ? 2 : 3} style={styles.detail}>
            {flattenText(preview)}
          </AppText>
        ) : null}
        {card.waitingReason !== null && (
          <View style={styles.detail}>
            <Badge {...WAITING_APPEARANCE} />
            <AppText variant="detail" numberOfLines={2}>
              {flattenText(card.waitingReason)}
            </AppText>
          </View>
        )}
        {card.blockedReason !== null && (
          <View style={[styles.detail, styles.reason]}>
            <AppText variant="detail" color="danger" numberOfLines={3}>
              {flattenText(card.blockedReason)}
            </AppText>
          </View>
        )}
      </Touchable>
      {hasCardButtons(card) && (
        <View style={styles.buttons}>
          <CardButtons card={card} size="regular" />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyleHook(palette => ({
  card: { ...createCardSurface(palette), marginBottom: 8 },
  focused: { borderColor: palette.link, boxShadow: `inset 0 0 0 1px ${palette.link}` },
  body: { gap: 3, padding: 14 },
  detail: { gap: 6, marginTop: 4 },
  reason: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: applyOpacity(palette.danger, TINT_OPACITY),
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginTop: -4,
    paddingHorizontal: 14,
    paddingBottom: 14,
  },
}));

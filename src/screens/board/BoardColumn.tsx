import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useLazyListCardsQuery } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { useFooterClearance } from '../../hooks/useLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectCardIds, selectProject } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { BoardCard } from './BoardCard';
import { type ColumnState, getColumnCount, STATE_APPEARANCE } from './cardAppearance';
import { ClosedCardsButton } from './ClosedCardsButton';
import { useOpenCard } from './useOpenCard';

const EMPTY_MESSAGES: Record<ColumnState, string> = {
  proposed: 'Nothing to review. Tap + to propose a card.',
  approved: 'Approved cards wait here for a free agent.',
  in_progress: 'No agent is working right now.',
  blocked: 'Nothing is stuck.',
  done: 'Finished work appears here.',
};
// A new card belongs at the top of the view, not above it.
const KEEP_POSITION = { autoscrollToTopThreshold: 1 };

type BoardColumnProps = {
  projectId: string;
  state: ColumnState;
  width: number;
  focusedCardId?: string;
  onRefresh(): Promise<unknown>;
};

export const BoardColumn = memo(function BoardColumnView({
  projectId,
  state,
  width,
  focusedCardId,
  onRefresh,
}: BoardColumnProps) {
  const styles = useStyles();
  const { label, icon, color } = STATE_APPEARANCE[state];
  const cardIds = useAppSelector(root => selectCardIds(root, projectId, [state]), shallowEqual);
  const cardCount = useAppSelector(root => {
    const project = selectProject(root, projectId);
    return project ? getColumnCount(project.counts, state) : 0;
  });
  const doneCursor = useAppSelector(root => root.board.doneCursors[projectId]);
  const [fetchPage, { isFetching }] = useLazyListCardsQuery();
  const openCard = useOpenCard(projectId);
  const refreshControl = usePullToRefresh(onRefresh);
  const paddingBottom = useFooterClearance();

  const listRef = useRef<FlashListRef<string>>(null);
  const focusedIndex = focusedCardId ? cardIds.indexOf(focusedCardId) : -1;
  useEffect(() => {
    if (focusedIndex > 0) {
      listRef.current?.scrollToIndex({ index: focusedIndex });
    }
  }, [focusedIndex]);

  function loadOlderCards() {
    if (state === 'done' && doneCursor && !isFetching) {
      fetchPage({ projectId, state: ['done'], cursor: doneCursor });
    }
  }

  const skeleton = <Skeleton itemCount={2} lineWidths={['85%', '45%', '70%']} />;
  const emptyMessage = (
    <AppText variant="detail" color="mutedText" style={styles.emptyMessage}>
      {EMPTY_MESSAGES[state]}
    </AppText>
  );
  return (
    <View role="region" aria-label={label} style={[styles.column, { width }]}>
      <View style={styles.header}>
        <Icon name={icon} color={color} size={17} />
        <AppText role="heading" variant="label">
          {label}
        </AppText>
        <AppText variant="detail" color="mutedText">
          {cardCount.toLocaleString('en-US')}
        </AppText>
        {state === 'done' && <ClosedCardsButton projectId={projectId} />}
      </View>
      <FlashList
        ref={listRef}
        data={cardIds}
        keyExtractor={cardId => cardId}
        renderItem={({ item }) => (
          <BoardCard cardId={item} isFocused={item === focusedCardId} onOpen={openCard} />
        )}
        ListEmptyComponent={doneCursor === undefined ? skeleton : emptyMessage}
        ListFooterComponent={isFetching ? skeleton : null}
        onEndReached={loadOlderCards}
        maintainVisibleContentPosition={KEEP_POSITION}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.cards, { paddingBottom }]}
      />
    </View>
  );
});

const useStyles = createStyleHook(palette => ({
  column: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.column,
    borderTopRightRadius: RADII.column,
    backgroundColor: palette.column,
  },
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 14,
    paddingRight: 2,
  },
  cards: { paddingHorizontal: 10 },
  emptyMessage: { paddingHorizontal: 20, paddingVertical: 36, textAlign: 'center' },
}));

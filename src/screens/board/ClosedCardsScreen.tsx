import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { type CardState, useListCardsQuery } from '../../api/generated';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useFooterClearance } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { selectCardIds, selectProject } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { GUTTER } from '../../theme/measures';
import { READING_COLUMN } from '../../theme/surfaces';
import { BoardCard } from './BoardCard';
import { useOpenCard } from './useOpenCard';

const CLOSED_STATES: CardState[] = ['rejected', 'cancelled'];

export function ClosedCardsScreen({ route }: ScreenProps<'ClosedCards'>) {
  const { projectId } = route.params;
  const [cursor, setCursor] = useState<string>();
  const { data, error, refetch } = useListCardsQuery({ projectId, state: CLOSED_STATES, cursor });
  const cardIds = useAppSelector(
    state => selectCardIds(state, projectId, CLOSED_STATES),
    shallowEqual,
  );
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
  const openCard = useOpenCard(projectId);
  const paddingBottom = useFooterClearance();

  function renderPlaceholder() {
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return data ? (
      <EmptyState
        icon="archive-outline"
        title="Nothing here"
        message="Cards that you reject or cancel leave the board and stay here."
      />
    ) : (
      <Skeleton itemCount={4} lineWidths={['75%', '35%']} />
    );
  }

  return (
    <Screen title="Rejected and cancelled" subtitle={projectName} footer={<ScreenFooter />}>
      {cardIds.length === 0 ? (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      ) : (
        <View style={styles.column}>
          <FlashList
            data={cardIds}
            keyExtractor={cardId => cardId}
            renderItem={({ item }) => <BoardCard cardId={item} onOpen={openCard} />}
            onEndReached={() => data?.nextCursor && setCursor(data.nextCursor)}
            contentContainerStyle={[styles.cards, { paddingBottom }]}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...READING_COLUMN, flex: 1 },
  cards: { paddingHorizontal: GUTTER, paddingTop: 12 },
});

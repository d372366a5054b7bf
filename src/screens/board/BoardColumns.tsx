import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CardCounts, ProjectRead } from '../../api/generated';
import { useServices } from '../../platform/ServicesContext';
import { selectCard, selectWaitingCount } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { GUTTER } from '../../theme/measures';
import { BoardColumn } from './BoardColumn';
import { COLUMN_STATES, type ColumnState, getColumnCount } from './cardAppearance';
import { CountStrip } from './CountStrip';

const COLUMN_GAP = 10;
const MIN_COLUMN_WIDTH = 188;
const MAX_PAGED_COLUMN_WIDTH = 340;
const PEEK_WIDTH = 52;

type BoardColumnsProps = {
  project: ProjectRead;
  focusedCardId?: string;
  onRefresh(): Promise<unknown>;
};

/** Returns the first column that needs the user, or else the first one with a card. */
export function chooseInitialColumn(counts: CardCounts, waitingCount: number): ColumnState {
  if (counts.proposed === 0 && waitingCount === 0 && counts.blocked > 0) {
    return 'blocked';
  }
  if (counts.proposed === 0 && waitingCount > 0) {
    return 'in_progress';
  }
  return COLUMN_STATES.find(state => getColumnCount(counts, state) > 0) ?? 'proposed';
}

export function BoardColumns({ project, focusedCardId, onRefresh }: BoardColumnsProps) {
  const { haptics } = useServices();
  const { left, right } = useSafeAreaInsets();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const boardWidth = windowWidth - left - right;
  const fittedWidth = (boardWidth - 2 * GUTTER - 4 * COLUMN_GAP) / COLUMN_STATES.length;
  const isPaged = fittedWidth < MIN_COLUMN_WIDTH * fontScale;
  const pagedWidth = Math.min(boardWidth - GUTTER - PEEK_WIDTH, MAX_PAGED_COLUMN_WIDTH);
  const columnWidth = isPaged ? pagedWidth : fittedWidth;
  const pageWidth = columnWidth + COLUMN_GAP;

  const waitingCount = useAppSelector(state => selectWaitingCount(state, project.id));
  const [selectedIndex, setSelectedIndex] = useState(() =>
    COLUMN_STATES.indexOf(chooseInitialColumn(project.counts, waitingCount)),
  );
  const scrollRef = useRef<ScrollView>(null);
  const scrollToColumn = (index: number, animated: boolean) =>
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated });

  const focusedIndex = useAppSelector(state => {
    const focusedCard = focusedCardId ? selectCard(state, focusedCardId) : undefined;
    return COLUMN_STATES.findIndex(columnState => columnState === focusedCard?.state);
  });
  useEffect(() => {
    if (focusedIndex >= 0) {
      setSelectedIndex(focusedIndex);
      scrollRef.current?.scrollTo({ x: focusedIndex * pageWidth, animated: false });
    }
  }, [focusedCardId, focusedIndex, pageWidth]);

  function handleScroll(offset: number) {
    const index = Math.max(0, Math.min(Math.round(offset / pageWidth), COLUMN_STATES.length - 1));
    if (index !== selectedIndex) {
      setSelectedIndex(index);
      haptics.playLightImpact();
    }
  }

  const columns = COLUMN_STATES.map(state => (
    <BoardColumn
      key={state}
      projectId={project.id}
      state={state}
      width={columnWidth}
      focusedCardId={focusedCardId}
      onRefresh={onRefresh}
    />
  ));
  if (!isPaged) {
    return <View style={[styles.columns, styles.fitted]}>{columns}</View>;
  }
  return (
    <>
      <CountStrip
        counts={project.counts}
        selectedIndex={selectedIndex}
        onSelect={index => scrollToColumn(index, true)}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        snapToInterval={pageWidth}
        disableIntervalMomentum
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}
        onContentSizeChange={() => scrollToColumn(selectedIndex, false)}
        // The trailing space lets the last column snap to the leading edge.
        contentContainerStyle={[
          styles.columns,
          { paddingRight: boardWidth - GUTTER - columnWidth },
        ]}
      >
        {columns}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: COLUMN_GAP, paddingLeft: GUTTER, paddingTop: 8 },
  fitted: { flex: 1 },
});

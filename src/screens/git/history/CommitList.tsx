import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Commit, ListCommitsApiArg } from '../../../api/generated';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextButton } from '../../../components/TextButton';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFooterClearance } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { GUTTER } from '../../../theme/measures';
import { usePalette } from '../../../theme/useTheme';
import { gitApi } from '../gitApi';
import { LoadingState } from '../LoadingState';
import { CommitRow } from './CommitRow';
import { buildHistoryRows, formatDay, type HistoryRow } from './historyRows';

/** At the top, new commits scroll into view. Further down, the list holds its position. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 40 };

type CommitListProps = {
  filter: ListCommitsApiArg;
  selectedHash?: string | null;
  emptyState: ReactElement;
  onOpen(commit: Commit): void;
};

/** The commits that match `filter`, by day, loaded page by page. */
export function CommitList({ filter, selectedHash, emptyState, onOpen }: CommitListProps) {
  const palette = usePalette();
  const now = useCurrentTime();
  const paddingBottom = useFooterClearance();
  const { data: identity } = gitApi.useGetGitIdentityQuery({ projectId: filter.projectId });
  const { currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    gitApi.useListCommitPagesInfiniteQuery(filter);
  const refreshControl = usePullToRefresh(refetch);
  const rows = useMemo(
    () => currentData && buildHistoryRows(currentData.pages.flatMap(page => page.commits)),
    [currentData],
  );
  if (rows === undefined) {
    return <LoadingState variant="plain" error={error} onRetry={refetch} />;
  }

  function renderRow({ item: row }: ListRenderItemInfo<HistoryRow>) {
    return row.type === 'day' ? (
      <SectionLabel label={formatDay(row.at, now)} />
    ) : (
      <CommitRow
        commit={row.commit}
        isOwn={row.commit.authorEmail === identity?.email}
        isSelected={row.commit.hash === selectedHash}
        now={now}
        onPress={() => onOpen(row.commit)}
      />
    );
  }

  // The button covers a failed page, and an end that was reached during a reload.
  const nextPageControl = isFetching ? (
    <ActivityIndicator color={palette.mutedText} style={styles.spinner} />
  ) : (
    <TextButton label="Load older commits" onPress={fetchNextPage} />
  );
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      onEndReached={() => hasNextPage && fetchNextPage()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListEmptyComponent={emptyState}
      ListFooterComponent={hasNextPage ? nextPageControl : null}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  spinner: { padding: 12 },
});

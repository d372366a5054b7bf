import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContentMatch, SearchResults } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { SectionLabel } from '../../../components/SectionLabel';
import { useFooterClearance } from '../../../hooks/useLayout';
import { joinMetadata } from '../../../utils/text';
import type { FileLocation } from '../fileLocation';
import { FileRow } from '../FileRow';
import { LinesSkeleton } from '../LinesSkeleton';
import { MatchRow } from './MatchRow';
import { useFileSearch } from './useFileSearch';

type ResultRow =
  | { type: 'label'; label: string }
  | { type: 'file'; location: FileLocation }
  | { type: 'match'; match: ContentMatch };

function buildResultRows({ paths, matches }: SearchResults): ResultRow[] {
  const rows: ResultRow[] = [];
  if (paths.length > 0) {
    rows.push({ type: 'label', label: joinMetadata('File names', String(paths.length)) });
    paths.forEach(path => rows.push({ type: 'file', location: { path } }));
  }
  if (matches.length > 0) {
    rows.push({ type: 'label', label: joinMetadata('In files', String(matches.length)) });
  }
  matches.forEach((match, index) => {
    if (match.path !== matches[index - 1]?.path) {
      rows.push({ type: 'file', location: { path: match.path, line: match.line } });
    }
    rows.push({ type: 'match', match });
  });
  return rows;
}

type SearchResultListProps = {
  projectId: string;
  query: string;
  onOpen(location: FileLocation): void;
};

export function SearchResultList({ projectId, query, onOpen }: SearchResultListProps) {
  const { results, error, query: finishedQuery, retrySearch } = useFileSearch(projectId, query);
  const rows = useMemo(() => results && buildResultRows(results), [results]);
  const contentStyle = { flexGrow: 1, paddingHorizontal: 8, paddingBottom: useFooterClearance() };

  function renderRow({ item: row }: { item: ResultRow }) {
    switch (row.type) {
      case 'label':
        return (
          <View style={styles.label}>
            <SectionLabel label={row.label} />
          </View>
        );
      case 'file':
        return (
          <FileRow
            path={row.location.path}
            label={row.location.path}
            onPress={() => onOpen(row.location)}
          />
        );
      case 'match':
        return (
          <MatchRow
            match={row.match}
            onPress={() => onOpen({ path: row.match.path, line: row.match.line })}
          />
        );
    }
  }

  function renderPlaceholder() {
    if (error) {
      return <ErrorState error={error} onRetry={retrySearch} />;
    }
    return results ? (
      <EmptyState
        icon="search-outline"
        title="No matches"
        message={`Nothing has “${finishedQuery}” in its name or text. Ignored files aren’t searched.`}
      />
    ) : (
      <LinesSkeleton />
    );
  }

  return (
    <FlashList
      // New results start at the top.
      key={finishedQuery}
      data={rows}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={
        results?.isTruncated ? (
          <AppText variant="detail" color="mutedText" style={styles.note}>
            There are more matches. Type more to narrow them down.
          </AppText>
        ) : null
      }
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 4 },
  note: { padding: 16, textAlign: 'center' },
});

import { useState } from 'react';

import type { Commit } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { CommitList } from './CommitList';

const SEARCH_DELAY_MS = 250;
const MAX_QUERY_LENGTH = 200;

type HistoryPaneProps = {
  projectId: string;
  isSearching: boolean;
  selectedHash: string | null;
  onOpen(commit: Commit): void;
};

export function HistoryPane({ projectId, isSearching, ...listProps }: HistoryPaneProps) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(isSearching ? searchText.trim() : '', SEARCH_DELAY_MS);
  const emptyState = query ? (
    <EmptyState
      icon="search-outline"
      title="No commits found"
      message={`No message or author contains “${query}”.`}
    />
  ) : (
    <EmptyState
      icon="git-commit-outline"
      title="No commits yet"
      message="Stage a file under Status to make the first one."
    />
  );
  return (
    <>
      {isSearching && (
        <SearchField
          label="Message or author"
          value={searchText}
          onChangeText={setSearchText}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
        />
      )}
      <CommitList
        key={query}
        filter={{ projectId, query }}
        emptyState={emptyState}
        {...listProps}
      />
    </>
  );
}

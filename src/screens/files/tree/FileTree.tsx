import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { useFooterClearance } from '../../../hooks/useLayout';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import type { FileLocation } from '../fileLocation';
import { LinesSkeleton } from '../LinesSkeleton';
import { useWorktreeWatch } from '../../git/useWorktreeWatch';
import type { TreeRow } from './buildTreeRows';
import { NodeRowView, NoticeRowView } from './TreeRowView';
import { useChangeMarks } from './useChangeMarks';
import { useFileTree } from './useFileTree';

type FileTreeProps = {
  projectId: string;
  rootPath?: string;
  selectedPath?: string;
  header?: ReactElement;
  onOpen(location: FileLocation): void;
};

export function FileTree({
  projectId,
  rootPath = '',
  selectedPath,
  header,
  onOpen,
}: FileTreeProps) {
  const { rows, isLoaded, error, toggleDirectory, refreshTree } = useFileTree(projectId, rootPath);
  const { marks, refreshMarks } = useChangeMarks(projectId);
  const refreshAll = () => Promise.all([refreshTree(), refreshMarks()]);
  const refreshControl = usePullToRefresh(refreshAll);
  const contentStyle = {
    flexGrow: 1,
    paddingHorizontal: 8,
    paddingTop: 8,
    paddingBottom: useFooterClearance(),
  };
  useWorktreeWatch(projectId);

  function renderRow({ item: row }: { item: TreeRow }) {
    if (row.type === 'notice') {
      return <NoticeRowView row={row} />;
    }
    const { path, kind } = row.node;
    return (
      <NodeRowView
        row={row}
        mark={marks.get(path)}
        isSelected={path === selectedPath}
        onPress={() => (kind === 'dir' ? toggleDirectory(path) : onOpen({ path }))}
      />
    );
  }

  function renderPlaceholder() {
    if (error) {
      return <ErrorState error={error} onRetry={refreshAll} />;
    }
    return isLoaded ? (
      <EmptyState
        icon="folder-open-outline"
        title="No files yet"
        message="Files appear here as you or an agent add them on your computer."
        action={{ label: 'Refresh', onPress: refreshAll }}
      />
    ) : (
      <LinesSkeleton />
    );
  }

  return (
    <FlashList
      testID="file-tree"
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      refreshControl={refreshControl}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

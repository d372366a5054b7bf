import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GitStatus, GitStatusEntry } from '../../../api/generated';
import { EdgeFade } from '../../../components/EdgeFade';
import { SectionLabel } from '../../../components/SectionLabel';
import { TextButton } from '../../../components/TextButton';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useIsOnline } from '../../../store/hooks';
import { GUTTER } from '../../../theme/measures';
import { ChangedFileRow } from '../ChangedFileRow';
import { CommitForm } from '../commit/CommitForm';
import { CONFLICT_LABELS } from '../diff/describeDiff';
import { StageCheckbox } from './StageCheckbox';
import { CleanState } from './statusEmptyStates';
import { getEntryKey, getGroupName, GROUP_NAMES, type GroupName } from './statusEntries';
import { StatusNotices } from './StatusNotices';
import { useOptimisticStaging } from './useOptimisticStaging';

const FADE_HEIGHT = 16;

type StatusRow = { key: string } & (
  | { type: 'heading'; name: GroupName; entries: GitStatusEntry[] }
  | { type: 'entry'; entry: GitStatusEntry; isFirst: boolean; isLast: boolean }
);

function buildStatusRows(allEntries: GitStatusEntry[]): StatusRow[] {
  return GROUP_NAMES.flatMap((name): StatusRow[] => {
    const entries = allEntries.filter(entry => getGroupName(entry) === name);
    const entryRows = entries.map((entry, index) => ({
      type: 'entry' as const,
      key: getEntryKey(entry),
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    }));
    return entries.length === 0
      ? []
      : [{ type: 'heading', key: name, name, entries }, ...entryRows];
  });
}

type StatusPaneProps = {
  projectId: string;
  status: GitStatus;
  entries: GitStatusEntry[];
  /** The error of the latest reload, if it failed. */
  error: unknown;
  selectedEntry?: GitStatusEntry;
  onRefresh(): Promise<unknown>;
  onOpen(entry: GitStatusEntry): void;
};

/** The changed files by group, above the commit form. */
export function StatusPane({
  projectId,
  status,
  entries,
  error,
  selectedEntry,
  onRefresh,
  onOpen,
}: StatusPaneProps) {
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(onRefresh);
  const staging = useOptimisticStaging(projectId, entries);
  const rows = useMemo(() => buildStatusRows(staging.entries), [staging.entries]);

  function renderRow({ item: row }: ListRenderItemInfo<StatusRow>) {
    if (row.type === 'heading') {
      const movableEntries = row.entries.filter(entry => !entry.isOutsideProject);
      const action = row.name !== 'Conflicted' && (
        <TextButton
          label={row.name === 'Staged' ? 'Unstage all' : 'Stage all'}
          isDisabled={!isOnline || movableEntries.length === 0}
          onPress={() => staging.toggleEntries(movableEntries)}
        />
      );
      return <SectionLabel label={`${row.name} · ${row.entries.length}`} action={action} />;
    }
    const { entry } = row;
    return (
      <ChangedFileRow
        file={entry}
        isFirst={row.isFirst}
        isLast={row.isLast}
        isSelected={selectedEntry && row.key === getEntryKey(selectedEntry)}
        note={entry.conflict ? CONFLICT_LABELS[entry.conflict] : undefined}
        leading={
          <StageCheckbox
            entry={entry}
            isDisabled={!isOnline}
            onPress={() => staging.toggleEntries([entry])}
          />
        }
        onPress={() => onOpen(entry)}
      />
    );
  }

  return (
    <>
      <View style={styles.list}>
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          // Anchoring to a row would scroll the list whenever that row changes groups.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<StatusNotices status={status} error={error} />}
          ListEmptyComponent={CleanState}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
        <EdgeFade edge="bottom" height={FADE_HEIGHT} />
      </View>
      <CommitForm
        projectId={projectId}
        status={status}
        stagedCount={staging.entries.filter(entry => entry.staged).length}
        isStaging={staging.isPending}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: FADE_HEIGHT },
  list: { flex: 1 },
});

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorCode } from '../../api/HostError';
import { CircleButton } from '../../components/CircleButton';
import { Screen } from '../../components/Screen';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsWide } from '../../hooks/useLayout';
import { useStoredValue } from '../../store/hooks';
import { SectionFooter } from '../projects/SectionFooter';
import type { SectionProps } from '../projects/sections';
import { describeBranch } from './describeBranch';
import { getDiffHeader } from './diff/getDiffHeader';
import { WorkingDiffPane } from './diff/WorkingDiffPane';
import { CommitDetailPane } from './history/CommitDetailPane';
import { HistoryPane } from './history/HistoryPane';
import { LoadingState } from './LoadingState';
import { SplitView } from './SplitView';
import { NoDiffState, NoRepositoryState } from './status/statusEmptyStates';
import { StatusPane } from './status/StatusPane';
import { useEntrySelection } from './status/useEntrySelection';
import { useLiveStatus } from './status/useLiveStatus';

const TABS = [
  { value: 'status', label: 'Status' },
  { value: 'diff', label: 'Diff' },
  { value: 'history', label: 'History' },
] as const;

type TabName = (typeof TABS)[number]['value'];

export function GitSection({ project }: SectionProps) {
  const projectId = project.id;
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const { status, entries, error, refetch } = useLiveStatus(projectId);
  const selection = useEntrySelection(projectId, entries);
  const [tab, setTab] = useStoredValue<TabName>('memory', `gitTab:${projectId}`, 'status');
  const [isSearching, setIsSearching] = useState(false);
  const [selectedHash, setSelectedHash] = useState<string>();
  const showStatus = () => setTab('status');
  useBackButton(showStatus, isFocused && tab === 'diff');

  const header: ScreenHeaderProps = {
    title: project.name,
    subtitle: status && describeBranch(status.branch),
  };
  const tabs = <SegmentedControl<TabName> segments={TABS} selectedValue={tab} onSelect={setTab} />;
  if (getErrorCode(error) === 'not_a_repository') {
    return (
      <Screen title={project.name} footer={<SectionFooter />}>
        <NoRepositoryState onRetry={refetch} />
      </Screen>
    );
  }
  if (status === undefined) {
    const list = (
      <>
        {!error && tabs}
        <LoadingState error={error} onRetry={refetch} />
      </>
    );
    return (
      <Screen title={project.name} footer={<SectionFooter />}>
        {isWide && !error ? <SplitView list={list} detail={null} /> : list}
      </Screen>
    );
  }

  const statusPane = (
    <StatusPane
      projectId={projectId}
      status={status}
      entries={entries}
      error={error}
      selectedEntry={isWide ? selection.entry : undefined}
      onRefresh={refetch}
      onOpen={entry => {
        selection.selectEntry(entry);
        setTab(isWide ? 'status' : 'diff');
      }}
    />
  );
  const diffPane = selection.entry && (
    <WorkingDiffPane
      key={selection.key}
      projectId={projectId}
      entry={selection.entry}
      position={selection.position}
      onFileStaged={() => selection.selectNextUnstaged() || showStatus()}
    />
  );
  const shownHash = selectedHash ?? status.branch.headHash;
  const historyPane = (
    <HistoryPane
      projectId={projectId}
      isSearching={isSearching}
      selectedHash={isWide ? shownHash : null}
      onOpen={({ hash }) =>
        isWide ? setSelectedHash(hash) : navigation.navigate('CommitDetail', { projectId, hash })
      }
    />
  );
  const commitPane = shownHash && (
    <CommitDetailPane key={shownHash} projectId={projectId} hash={shownHash} />
  );
  const searchButton = tab === 'history' && (
    <CircleButton
      label={isSearching ? 'Close search' : 'Search history'}
      icon={isSearching ? 'close' : 'search'}
      onPress={() => setIsSearching(!isSearching)}
    />
  );

  if (isWide && tab !== 'diff') {
    return (
      <Screen {...header} actions={searchButton} footer={<SectionFooter />}>
        <SplitView
          list={
            <>
              {tabs}
              {tab === 'history' ? historyPane : statusPane}
            </>
          }
          detail={tab === 'history' ? commitPane : (diffPane ?? <NoDiffState />)}
        />
      </Screen>
    );
  }
  const panes = { status: statusPane, diff: diffPane ?? <NoDiffState />, history: historyPane };
  const diffHeader = tab === 'diff' &&
    selection.entry && {
      ...getDiffHeader(projectId, selection.entry, selection.position),
      onBack: showStatus,
    };
  return (
    <Screen
      {...header}
      actions={searchButton}
      {...diffHeader}
      toolbar={tabs}
      footer={<SectionFooter />}
    >
      {panes[tab]}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useListCardsQuery } from '../../api/generated';
import { CircleButton } from '../../components/CircleButton';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { selectWaitingCount } from '../../store/boardSelectors';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { formatCount, joinMetadata } from '../../utils/text';
import { useBranchName } from '../git/useBranchName';
import { SectionFooter } from '../projects/SectionFooter';
import type { SectionProps } from '../projects/sections';
import { BoardColumns } from './BoardColumns';
import { ClosedCardsButton } from './ClosedCardsButton';

function describeActivity(workingCount: number, waitingCount: number): string {
  if (waitingCount > 0) {
    return `${formatCount(waitingCount, 'agent')} waiting`;
  }
  return workingCount > 0 ? `${formatCount(workingCount, 'agent')} working` : 'No agent working';
}

export function BoardSection({ project, params }: SectionProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const projectId = project.id;
  const { error, refetch } = useListCardsQuery({ projectId });
  const isLoaded = useAppSelector(state => projectId in state.board.doneCursors);
  const waitingCount = useAppSelector(state => selectWaitingCount(state, projectId));
  const isEmpty = Object.values(project.counts).every(count => count === 0);
  const branchName = useBranchName(projectId);
  const refreshBoard = useCallback(async () => refetch(), [refetch]);
  const openProposalForm = () => navigation.navigate('NewProposal', { projectId });

  function renderContent() {
    if (error && !isLoaded) {
      return (
        <ScrollContent>
          <ErrorState error={error} onRetry={refetch} />
        </ScrollContent>
      );
    }
    if (isEmpty) {
      return (
        <ScrollContent>
          <EmptyState
            icon="bulb-outline"
            title="No cards yet"
            message="Describe a task and approve it. An agent on your computer does the work."
            action={{ label: 'Propose a card', onPress: openProposalForm, isDisabled: !isOnline }}
          />
        </ScrollContent>
      );
    }
    return (
      <BoardColumns
        project={project}
        focusedCardId={params.focusedCardId}
        onRefresh={refreshBoard}
      />
    );
  }

  return (
    <Screen
      title={project.name}
      subtitle={joinMetadata(branchName, describeActivity(project.counts.inProgress, waitingCount))}
      footer={<SectionFooter />}
      actions={
        <>
          {isEmpty && <ClosedCardsButton projectId={projectId} />}
          <CircleButton
            label="New proposal"
            icon="add"
            isDisabled={!isOnline}
            onPress={openProposalForm}
          />
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}

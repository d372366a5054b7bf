import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CardRead, RunChanges, SnapshotState } from '../../api/generated';
import { describeError } from '../../api/HostError';
import { AppText } from '../../components/AppText';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { useServerFrame } from '../../hooks/useServerFrame';
import { useAppDispatch } from '../../store/hooks';
import { formatCount, joinMetadata } from '../../utils/text';
import { CARD_CHANGES_LABEL } from './CardDiffScreen';
import { ChangedFileRow } from './ChangedFileRow';
import { gitApi, invalidateTags } from './gitApi';

// The card's screen is not virtualized, so a long list grows in steps.
const INITIAL_FILE_COUNT = 6;
const FILE_COUNT_STEP = 50;

const EMPTY_MESSAGES: Record<SnapshotState, string> = {
  running: 'They appear here when the agent’s turn ends. The Git section shows them live.',
  recorded: 'No files changed.',
  too_large:
    'The project was too large to record them. The Git section shows what isn’t committed.',
  failed: 'They couldn’t be recorded. The Git section shows what isn’t committed.',
};

export function CardChangedFiles({ card }: { card: CardRead }) {
  // A change of state may start or end a run. Mounting again loads the runs again.
  return <CardRuns key={card.state} card={card} />;
}

function CardRuns({ card }: { card: CardRead }) {
  const dispatch = useAppDispatch();
  const { currentData, error, refetch } = gitApi.useGetCardChangesQuery({ cardId: card.id });
  useServerFrame('git.card_changes_recorded', ({ cardId }) => {
    if (cardId === card.id) {
      dispatch(invalidateTags(['CardChanges']));
    }
  });

  if (currentData === undefined) {
    return error ? (
      <>
        <SectionLabel
          label={CARD_CHANGES_LABEL}
          action={<TextButton label="Try again" onPress={refetch} />}
        />
        <Note text={describeError(error)} />
      </>
    ) : null;
  }
  const { runs } = currentData;
  return runs.map(run => (
    <RunFiles key={run.snapshotId} card={card} run={run} isOnlyRun={runs.length === 1} />
  ));
}

function RunFiles({
  card,
  run,
  isOnlyRun,
}: {
  card: CardRead;
  run: RunChanges;
  isOnlyRun: boolean;
}) {
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_FILE_COUNT);
  const visibleFiles = run.files.slice(0, visibleCount);
  const nextCount = Math.min(run.files.length - visibleFiles.length, FILE_COUNT_STEP);
  const params = { projectId: card.projectId, cardId: card.id, snapshotId: run.snapshotId };
  return (
    <>
      <SectionLabel
        label={joinMetadata(CARD_CHANGES_LABEL, !isOnlyRun && `attempt ${run.attemptNumber}`)}
      />
      {run.files.length === 0 && <Note text={EMPTY_MESSAGES[run.state]} />}
      {visibleFiles.map((file, index) => (
        <ChangedFileRow
          key={file.path}
          file={file}
          isFirst={index === 0}
          isLast={index === visibleFiles.length - 1}
          onPress={() => navigation.navigate('CardDiff', { ...params, path: file.path })}
        />
      ))}
      {nextCount > 0 && (
        <TextButton
          label={`Show ${formatCount(nextCount, 'more file')}`}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </>
  );
}

function Note({ text }: { text: string }) {
  return (
    <AppText variant="detail" color="mutedText" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 4 } });

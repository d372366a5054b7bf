import { useAssistantFocus } from '../../assistant/useAssistantFocus';
import type { ScreenProps } from '../../navigation/routes';
import { RecordedDiffScreen } from './diff/RecordedDiffScreen';
import { gitApi } from './gitApi';

export const CARD_CHANGES_LABEL = 'Changed while this card ran';

export function CardDiffScreen({ route, navigation }: ScreenProps<'CardDiff'>) {
  const { projectId, cardId, snapshotId, path } = route.params;
  const { currentData: changes } = gitApi.useGetCardChangesQuery({ cardId });
  useAssistantFocus({ projectId, cardId, path });
  return (
    <RecordedDiffScreen
      target={{ projectId, snapshotId, path }}
      label={CARD_CHANGES_LABEL}
      files={changes?.runs.find(run => run.snapshotId === snapshotId)?.files}
      onSelect={selectedPath => navigation.setParams({ path: selectedPath })}
    />
  );
}

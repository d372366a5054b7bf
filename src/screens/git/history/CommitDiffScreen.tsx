import { useAssistantFocus } from '../../../assistant/useAssistantFocus';
import type { ScreenProps } from '../../../navigation/routes';
import { joinMetadata } from '../../../utils/text';
import { abbreviateHash } from '../describeBranch';
import { RecordedDiffScreen } from '../diff/RecordedDiffScreen';
import { gitApi } from '../gitApi';

export function CommitDiffScreen({ route, navigation }: ScreenProps<'CommitDiff'>) {
  const { projectId, hash, path } = route.params;
  const { currentData: commit } = gitApi.useGetCommitQuery({ projectId, hash });
  useAssistantFocus({ projectId, commitHash: hash, path });
  return (
    <RecordedDiffScreen
      target={{ projectId, commit: hash, path }}
      label={joinMetadata(abbreviateHash(hash), commit?.message)}
      onLabelPress={() => navigation.push('CommitDetail', { projectId, hash })}
      files={commit?.files}
      onSelect={selectedPath => navigation.setParams({ path: selectedPath })}
    />
  );
}

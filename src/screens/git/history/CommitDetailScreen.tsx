import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import type { ScreenProps } from '../../../navigation/routes';
import { selectProject } from '../../../store/boardSelectors';
import { useAppSelector } from '../../../store/hooks';
import { CommitDetailPane } from './CommitDetailPane';

export function CommitDetailScreen({ route }: ScreenProps<'CommitDetail'>) {
  const { projectId, hash } = route.params;
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
  return (
    <Screen title="Commit" subtitle={projectName} footer={<ScreenFooter />}>
      <CommitDetailPane projectId={projectId} hash={hash} />
    </Screen>
  );
}

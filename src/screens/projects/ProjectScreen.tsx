import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import type { ScreenProps } from '../../navigation/routes';
import { selectProject } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { BoardSection } from '../board/BoardSection';

export function ProjectScreen({ route: { params }, navigation }: ScreenProps<'Project'>) {
  const project = useAppSelector(state => selectProject(state, params.projectId));
  if (project === undefined) {
    return (
      <Screen title="Project" footer={<ScreenFooter />}>
        <EmptyState
          icon="folder-outline"
          title="This project isn’t available"
          message="It may have been removed from your computer."
          action={{ label: 'All projects', onPress: () => navigation.popTo('Projects') }}
        />
      </Screen>
    );
  }
  return (
    <BoardSection key={project.id} project={project} params={params} footer={<ScreenFooter />} />
  );
}

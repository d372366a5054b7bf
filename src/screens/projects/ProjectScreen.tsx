import { useAssistantFocus } from '../../assistant/useAssistantFocus';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../navigation/routes';
import { selectProject } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { BoardSection } from '../board/BoardSection';
import { FilesSection } from '../files/FilesSection';
import { GitSection } from '../git/GitSection';
import { TerminalSection } from '../terminal/TerminalSection';

const SECTIONS = {
  board: BoardSection,
  git: GitSection,
  files: FilesSection,
  terminal: TerminalSection,
};

export function ProjectScreen({ route: { params }, navigation }: ScreenProps<'Project'>) {
  const project = useAppSelector(state => selectProject(state, params.projectId));
  useAssistantFocus({ projectId: params.projectId });
  if (project === undefined) {
    return (
      <Screen title="Project" footer={<ScreenFooter />}>
        <ScrollContent>
          <EmptyState
            icon="folder-outline"
            title="This project isn’t available"
            message="It may have been removed from your computer."
            action={{ label: 'All projects', onPress: () => navigation.popTo('Projects') }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  const Section = SECTIONS[params.section ?? 'board'];
  return <Section key={project.id} project={project} params={params} />;
}

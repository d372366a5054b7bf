import { useSession } from '../session/SessionContext';
import { selectProject } from '../store/boardSelectors';
import { useAppSelector, useStoredValue } from '../store/hooks';
import { joinMetadata } from '../utils/text';
import type { AssistantFocus } from './AssistantContext';
import { Composer } from './composer/Composer';
import { PanelHeader } from './panel/PanelHeader';
import { ProjectPicker } from './ProjectPicker';
import { StewardIntroduction } from './StewardIntroduction';
import { Thread } from './thread/Thread';

/** `focus` is absent on a screen that belongs to no project. */
export function AssistantContent({ focus }: { focus?: AssistantFocus }) {
  const { mode } = useSession();
  const [pickedId, setPickedId] = useStoredValue('memory', 'stewardProjectId', '');
  const project = useAppSelector(state => selectProject(state, focus?.projectId ?? pickedId));
  const cardTitle = useAppSelector(state => state.board.cards[focus?.cardId ?? '']?.title);

  if (project === undefined) {
    return (
      <>
        <PanelHeader />
        {mode === 'unpaired' ? <StewardIntroduction /> : <ProjectPicker onPick={setPickedId} />}
      </>
    );
  }
  const subject = cardTitle ?? focus?.path?.split('/').pop() ?? focus?.commitHash?.slice(0, 7);
  const projectFocus = focus ?? { projectId: project.id };
  return (
    <>
      <PanelHeader
        subtitle={joinMetadata(project.name, subject)}
        onChangeProject={focus ? undefined : () => setPickedId(undefined)}
      />
      <Thread key={project.id} project={project} focus={projectFocus} />
      <Composer projectName={project.name} focus={projectFocus} />
    </>
  );
}

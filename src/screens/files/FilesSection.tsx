import { useNavigation } from '@react-navigation/native';

import { Screen } from '../../components/Screen';
import { useIsWide } from '../../hooks/useLayout';
import { joinMetadata } from '../../utils/text';
import { useBranchName } from '../git/useBranchName';
import { SectionFooter } from '../projects/SectionFooter';
import type { SectionProps } from '../projects/sections';
import { FileBrowser } from './FileBrowser';
import { SplitFileView } from './SplitFileView';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useOpenFile } from './useOpenFile';

export function FilesSection({ project }: SectionProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const projectId = project.id;
  const branchName = useBranchName(projectId);
  const [openFile] = useOpenFile(projectId);
  const confirmLeaving = useLeaveConfirmation(projectId, openFile?.path ?? '');
  return (
    <Screen
      title={project.name}
      subtitle={joinMetadata(branchName, project.rootPath)}
      footer={<SectionFooter confirmLeaving={isWide ? confirmLeaving : undefined} />}
    >
      {isWide ? (
        <SplitFileView projectId={projectId} />
      ) : (
        <FileBrowser
          projectId={projectId}
          onOpen={location => navigation.navigate('FileViewer', { projectId, ...location })}
        />
      )}
    </Screen>
  );
}

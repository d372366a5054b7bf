import { useNavigation } from '@react-navigation/native';

import { Screen } from '../../components/Screen';
import { useIsWide } from '../../hooks/useLayout';
import { joinMetadata } from '../../utils/text';
import { useBranchName } from '../git/useBranchName';
import type { SectionProps } from '../projects/sections';
import { FileBrowser } from './FileBrowser';
import { SplitFileView } from './SplitFileView';

export function FilesSection({ project, footer }: SectionProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const projectId = project.id;
  const branchName = useBranchName(projectId);
  return (
    <Screen
      title={project.name}
      subtitle={joinMetadata(branchName, project.rootPath)}
      footer={footer}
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

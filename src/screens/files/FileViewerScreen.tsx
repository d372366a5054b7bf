import type { ScreenProps } from '../../navigation/routes';
import { ScreenFrame } from './viewer/FileFrames';
import { FileView } from './viewer/FileView';

export function FileViewerScreen({ route: { params }, navigation }: ScreenProps<'FileViewer'>) {
  const { projectId, path, line } = params;
  return (
    <FileView
      key={`${projectId}:${path}:${line}`}
      {...params}
      Frame={ScreenFrame}
      onOpen={location => navigation.push('FileViewer', { projectId, ...location })}
    />
  );
}

import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { GUTTER, RADII } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { SplitView } from '../git/SplitView';
import { FileBrowser } from './FileBrowser';
import type { FileLocation } from './fileLocation';
import { useLeaveConfirmation } from './useLeaveConfirmation';
import { useOpenFile } from './useOpenFile';
import { PaneFrame } from './viewer/FileFrames';
import { FileView } from './viewer/FileView';

/** The tree and the open file side by side. */
export function SplitFileView({ projectId }: { projectId: string }) {
  const styles = useStyles();
  const [location, storeLocation] = useOpenFile(projectId);
  const confirmLeaving = useLeaveConfirmation(projectId, location?.path ?? '');

  function openFile(newLocation: FileLocation) {
    if (newLocation.path === location?.path) {
      storeLocation(newLocation);
    } else {
      confirmLeaving(() => storeLocation(newLocation));
    }
  }

  return (
    <SplitView
      list={<FileBrowser projectId={projectId} selectedPath={location?.path} onOpen={openFile} />}
      detail={
        <View style={styles.pane}>
          {location ? (
            <FileView
              key={`${location.path}:${location.line}`}
              projectId={projectId}
              {...location}
              Frame={PaneFrame}
              onOpen={openFile}
            />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title="No file open"
              message="Choose a file from the list, or search for one."
            />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(palette => ({
  pane: {
    flex: 1,
    marginTop: 8,
    marginRight: GUTTER,
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    borderTopLeftRadius: RADII.column,
    borderTopRightRadius: RADII.column,
  },
}));

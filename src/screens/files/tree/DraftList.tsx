import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Group } from '../../../components/Group';
import type { FileLocation } from '../fileLocation';
import { FileRow } from '../FileRow';
import { useDraftPaths } from '../useFileDraft';

type DraftListProps = { projectId: string; onOpen(location: FileLocation): void };

/** The files with unsaved changes. It also reaches them offline, and after they were deleted. */
export function DraftList({ projectId, onOpen }: DraftListProps) {
  const paths = useDraftPaths(projectId);
  if (paths.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <Group>
        {paths.map(path => (
          <View key={path} style={styles.row}>
            <FileRow path={path} label={`Draft of ${path}`} onPress={() => onOpen({ path })}>
              <View>
                <Badge label="Draft" color="waiting" icon="create-outline" />
              </View>
            </FileRow>
          </View>
        ))}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: 8, marginBottom: 8 },
  row: { padding: 4 },
});

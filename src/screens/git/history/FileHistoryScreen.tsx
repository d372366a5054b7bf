import { StyleSheet, View } from 'react-native';

import { useAssistantFocus } from '../../../assistant/useAssistantFocus';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import type { ScreenProps } from '../../../navigation/routes';
import { READING_COLUMN } from '../../../theme/surfaces';
import { describeDirectory, getFileName } from '../../../utils/paths';
import { CommitList } from './CommitList';

export function FileHistoryScreen({ route, navigation }: ScreenProps<'FileHistory'>) {
  const { projectId, path } = route.params;
  useAssistantFocus({ projectId, path });
  return (
    <Screen
      title={getFileName(path)}
      subtitle={`History · ${describeDirectory(path)}`}
      footer={<ScreenFooter />}
    >
      <View style={styles.column}>
        <CommitList
          filter={{ projectId, path }}
          emptyState={
            <EmptyState
              icon="time-outline"
              title="No history yet"
              message="No commit on this branch has this file."
            />
          }
          onOpen={commit =>
            navigation.push('CommitDiff', {
              projectId,
              hash: commit.hash,
              path: commit.path ?? path,
            })
          }
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ column: { ...READING_COLUMN, flex: 1 } });

import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { CardCounts } from '../api/generated';
import { EmptyState } from '../components/EmptyState';
import { Group } from '../components/Group';
import { Row } from '../components/Row';
import { SectionLabel } from '../components/SectionLabel';
import { selectProjects } from '../store/boardSelectors';
import { useAppSelector } from '../store/hooks';
import { GUTTER } from '../theme/measures';
import { joinMetadata } from '../utils/text';

function describeCounts({ blocked, inProgress, proposed }: CardCounts): string {
  const description = joinMetadata(
    blocked > 0 && `${blocked} blocked`,
    inProgress > 0 && `${inProgress} in progress`,
    proposed > 0 && `${proposed} proposed`,
  );
  return description || 'Nothing running';
}

export function ProjectPicker({ onPick }: { onPick(projectId: string): void }) {
  const projects = useAppSelector(selectProjects, shallowEqual);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {projects.length === 0 ? (
        <EmptyState
          icon="folder-outline"
          title="No project to ask about"
          message="Run “moggy project add” on your computer to add one."
        />
      ) : (
        <>
          <SectionLabel label="Which project is your question about?" />
          <Group>
            {projects.map(project => (
              <Row
                key={project.id}
                icon="folder-outline"
                title={project.name}
                subtitle={describeCounts(project.counts)}
                onPress={() => onPick(project.id)}
              />
            ))}
          </Group>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

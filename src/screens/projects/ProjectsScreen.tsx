import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useListProjectsQuery } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { CircleButton } from '../../components/CircleButton';
import { CommandSnippet } from '../../components/CommandSnippet';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { useHostSummary } from '../../hooks/useHostSummary';
import { useFooterClearance } from '../../hooks/useLayout';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/routes';
import { selectProjects } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { GUTTER } from '../../theme/measures';
import { READING_COLUMN } from '../../theme/surfaces';
import { AttentionList } from './AttentionList';
import { ProjectCard } from './ProjectCard';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const { hostName, statusLabel, statusColor } = useHostSummary();
  const { error, refetch } = useListProjectsQuery();
  const projects = useAppSelector(selectProjects, shallowEqual);
  const hasLoaded = useAppSelector(state => state.board.hasLoadedProjects);
  const refreshControl = usePullToRefresh(refetch);
  const paddingBottom = useFooterClearance();

  function renderPlaceholder() {
    if (hasLoaded) {
      return (
        <EmptyState
          icon="folder-open-outline"
          title="No projects on this computer yet"
          message="Run this in a project’s directory, and it appears here."
        >
          <CommandSnippet command="moggy project add ." />
        </EmptyState>
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton itemCount={3} lineWidths={['40%', '100%', '60%']} />
    );
  }

  return (
    <Screen
      isRoot
      title="Projects"
      subtitle={
        <>
          <AppText variant="metadata" color={statusColor}>
            ●
          </AppText>
          {` ${hostName} · ${statusLabel.toLowerCase()}`}
        </>
      }
      actions={
        <CircleButton
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      footer={<ScreenFooter />}
    >
      {projects.length === 0 ? (
        <ScrollContent refreshControl={refreshControl}>{renderPlaceholder()}</ScrollContent>
      ) : (
        <View style={styles.column}>
          <FlashList
            data={projects}
            keyExtractor={project => project.id}
            renderItem={({ item }) => <ProjectCard project={item} />}
            ListHeaderComponent={ListHeader}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.projects, { paddingBottom }]}
          />
        </View>
      )}
    </Screen>
  );
}

function ListHeader() {
  return (
    <>
      <AttentionList />
      <SectionLabel label="All projects" />
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...READING_COLUMN, flex: 1 },
  projects: { paddingHorizontal: GUTTER },
});

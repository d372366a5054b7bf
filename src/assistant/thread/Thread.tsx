import { ScrollView, View } from 'react-native';

import type { ProjectRead } from '../../api/generated';
import { ErrorState } from '../../components/EmptyState';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Skeleton } from '../../components/Skeleton';
import { GUTTER } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import type { AssistantFocus } from '../AssistantContext';
import { Suggestions } from './Suggestions';
import { ThreadPage } from './ThreadPage';
import { useThreadEvents } from './useThreadEvents';
import { useThreadItems } from './useThreadItems';

export function Thread({ project, focus }: { project: ProjectRead; focus: AssistantFocus }) {
  const styles = useStyles();
  const { items, isLoaded, hasOlder, error, refetch } = useThreadItems(project.id);
  const handleEvent = useThreadEvents(project.id, items);

  function renderPlaceholder() {
    if (isLoaded) {
      return <Suggestions project={project} focus={focus} />;
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton variant="plain" itemCount={2} lineWidths={['90%', '60%']} />
    );
  }

  return (
    <View style={styles.thread}>
      <OfflineNotice />
      <View style={styles.thread}>
        {/* The page loads behind the placeholder, so that the first question shows at once. */}
        <ThreadPage items={items} hasOlder={hasOlder} onEvent={handleEvent} />
        {items.length === 0 && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.placeholder}
            contentContainerStyle={styles.placeholderContent}
          >
            {renderPlaceholder()}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  thread: { flex: 1, overflow: 'hidden' },
  placeholder: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: palette.surface,
  },
  placeholderContent: { flexGrow: 1, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));

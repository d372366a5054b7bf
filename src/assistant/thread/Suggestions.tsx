import { View } from 'react-native';

import type { ProjectRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import type { AssistantFocus } from '../AssistantContext';
import { findDraftProblem } from '../composer/draftRules';
import { draftValue } from './threadState';
import { useThreadController } from './useThreadController';

const MAX_SUGGESTION_COUNT = 3;

type Suggestion = { text: string; icon: IconName };

function listSuggestions({ counts }: ProjectRead, focus: AssistantFocus, hasQuotes: boolean) {
  const candidates: [isRelevant: unknown, Suggestion][] = [
    [hasQuotes, { text: 'Explain this code', icon: 'code-slash-outline' }],
    [focus.cardId, { text: 'What happened to this card?', icon: 'albums-outline' }],
    [focus.path, { text: 'What changed in this file?', icon: 'document-text-outline' }],
    [focus.commitHash, { text: 'What does this commit do?', icon: 'git-commit-outline' }],
    [counts.blocked, { text: 'What is blocked, and why?', icon: 'alert-circle-outline' }],
    [true, { text: 'What is running now?', icon: 'sync-outline' }],
    [true, { text: 'What changed recently?', icon: 'git-branch-outline' }],
    [true, { text: 'What finished lately?', icon: 'checkmark-circle-outline' }],
  ];
  return candidates
    .flatMap(([isRelevant, suggestion]) => (isRelevant ? [suggestion] : []))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** The content of an empty thread. */
export function Suggestions({ project, focus }: { project: ProjectRead; focus: AssistantFocus }) {
  const styles = useStyles();
  const controller = useThreadController(project.id);
  const draft = useAppSelector(state => draftValue.select(state, project.id));

  function handlePress(text: string) {
    controller.addToDraft({ text });
    // Typed text stays in the composer for the user to send.
    if (draft.text === '' && findDraftProblem(draft) === undefined) {
      controller.sendDraft(focus);
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.introduction}>
        <AppText variant="title">What would you like to know?</AppText>
        <AppText variant="detail" color="mutedText">
          The steward reads this project’s cards, logs and commits. It never changes them.
        </AppText>
      </View>
      {listSuggestions(project, focus, draft.quotes.length > 0).map(({ text, icon }) => (
        <Touchable key={text} onPress={() => handlePress(text)} style={styles.suggestion}>
          <Icon name={icon} size={18} color="mutedText" />
          <AppText style={styles.suggestionText}>{text}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: { flexGrow: 1, gap: 8 },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 4, paddingBottom: 8 },
  suggestion: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.group,
    backgroundColor: palette.column,
  },
  suggestionText: { flex: 1, fontSize: 15 },
}));

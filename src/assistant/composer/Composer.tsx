import { ActivityIndicator, View } from 'react-native';

import { describeError } from '../../api/HostError';
import { AppText } from '../../components/AppText';
import { CircleButton } from '../../components/CircleButton';
import { Icon } from '../../components/Icon';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { Touchable } from '../../components/Touchable';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { GUTTER, TOUCH_TARGET } from '../../theme/measures';
import { createFloatingSurface } from '../../theme/surfaces';
import { createStyleHook, usePalette } from '../../theme/useTheme';
import type { AssistantFocus } from '../AssistantContext';
import { usePanel } from '../panel/PanelContext';
import { draftValue, selectAnsweringId } from '../thread/threadState';
import { useThreadController } from '../thread/useThreadController';
import { DraftAttachments } from './DraftAttachments';
import { findDraftProblem, isDraftEmpty } from './draftRules';
import { GrowingTextInput } from './GrowingTextInput';
import { usePhotoMenu } from './usePhotoMenu';

const SEND_BUTTON_SIZE = 38;
const PILL_HEIGHT = 52;

export function Composer({ projectName, focus }: { projectName: string; focus: AssistantFocus }) {
  const styles = useStyles();
  const palette = usePalette();
  const { showToast } = useOverlays();
  const isOnline = useIsOnline();
  const controller = useThreadController(focus.projectId);
  const draft = useAppSelector(state => draftValue.select(state, focus.projectId));
  const answeringId = useAppSelector(state => selectAnsweringId(state, focus.projectId));
  const { isPreparing, openPhotoMenu } = usePhotoMenu(draft.photos.length, photos =>
    controller.addToDraft({ photos }),
  );
  const problem = findDraftProblem(draft);
  const stopAnswer = (answerId: string) =>
    controller.stopAnswer(answerId).catch(error => showToast(describeError(error)));

  return (
    <View onLayout={usePanel().onComposerLayout} style={styles.composer}>
      {draft.quotes.length + draft.photos.length > 0 && (
        <DraftAttachments draft={draft} onChange={changes => controller.updateDraft(changes)} />
      )}
      {problem && (
        <AppText role="alert" variant="metadata" color="danger" style={styles.problem}>
          {problem}
        </AppText>
      )}
      <View style={styles.pill}>
        <Touchable
          aria-label="Add a photo"
          disabled={isPreparing}
          onPress={openPhotoMenu}
          style={styles.button}
        >
          {isPreparing ? <ActivityIndicator color={palette.text} /> : <Icon name="add" size={26} />}
        </Touchable>
        <GrowingTextInput
          aria-label="Question"
          placeholder={`Ask about ${projectName}`}
          value={draft.text}
          onChangeText={text => controller.updateDraft({ text })}
        />
        <View style={styles.button}>
          {answeringId && isOnline ? (
            <CircleButton
              label="Stop"
              size={SEND_BUTTON_SIZE}
              isPrimary
              onPress={() => stopAnswer(answeringId)}
            >
              <Icon name="stop" size={16} color="onPrimary" />
            </CircleButton>
          ) : (
            <CircleButton
              label="Send"
              icon="arrow-up"
              size={SEND_BUTTON_SIZE}
              isPrimary
              isDisabled={isDraftEmpty(draft) || isPreparing || problem !== undefined}
              onPress={() => controller.sendDraft(focus)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  composer: { paddingTop: 4 },
  problem: { marginHorizontal: GUTTER * 2, marginBottom: 6 },
  pill: {
    ...createFloatingSurface(palette),
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    marginHorizontal: GUTTER,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: PILL_HEIGHT / 2,
  },
  button: {
    width: TOUCH_TARGET,
    height: PILL_HEIGHT - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

import { useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import type { GitStatus } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useFooterClearance } from '../../../hooks/useLayout';
import { useIsOnline } from '../../../store/hooks';
import { GUTTER, RADII, TEXT_STYLES, TOUCH_TARGET } from '../../../theme/measures';
import { createCardSurface } from '../../../theme/surfaces';
import { createStyleHook, usePalette } from '../../../theme/useTheme';
import { countCharacters, formatCount } from '../../../utils/text';
import { CommitFailure } from './CommitFailure';
import { useCommit } from './useCommit';

const MAX_MESSAGE_LENGTH = 500;
const KEYBOARD_GAP = 8;

type CommitFormProps = {
  projectId: string;
  status: GitStatus;
  stagedCount: number;
  /** True while `stagedCount` includes changes that `status` does not have yet. */
  isStaging: boolean;
};

export function CommitForm({ projectId, status, stagedCount, isStaging }: CommitFormProps) {
  const styles = useStyles();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const marginBottom = useFooterClearance();
  const commit = useCommit(projectId, status);
  const [isEditing, setIsEditing] = useState(false);
  const characterCount = countCharacters(commit.message);
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  // A merge that keeps our side of every conflict stages nothing, yet needs its commit.
  const isMerging = status.branch.operation === 'merge';
  const hasContent = stagedCount > 0 || isMerging;
  const isValid = hasContent && commit.message.trim() !== '' && !isTooLong;

  function getButtonLabel(): string {
    if (isMerging) {
      return 'Commit merge';
    }
    return stagedCount > 0 ? `Commit ${formatCount(stagedCount, 'file')}` : 'Commit';
  }

  function getHint(): string {
    if (commit.isPolling) {
      return isOnline ? 'Hooks are still running…' : 'Waiting for your computer…';
    }
    return hasContent || isTooLong
      ? `${characterCount} / ${MAX_MESSAGE_LENGTH}`
      : 'Nothing is staged';
  }

  function handleSubmit() {
    Keyboard.dismiss();
    commit.submitCommit();
  }

  return (
    <KeyboardStickyView
      // The assistant's keyboard must not move this form.
      enabled={isEditing}
      offset={{ opened: marginBottom - KEYBOARD_GAP }}
      style={[styles.form, { marginBottom }]}
    >
      {commit.failure && (
        <View style={styles.failure}>
          <CommitFailure error={commit.failure} onDismiss={commit.dismissFailure} />
        </View>
      )}
      <TextInput
        aria-label="Commit message"
        placeholder="Commit message"
        placeholderTextColor={palette.mutedText}
        value={commit.message}
        onChangeText={commit.setMessage}
        readOnly={commit.isCommitting}
        onFocus={() => setIsEditing(true)}
        onBlur={() => setIsEditing(false)}
        multiline
        style={styles.input}
      />
      <View style={styles.actions}>
        <AppText variant="metadata" color={isTooLong ? 'danger' : 'mutedText'} style={styles.hint}>
          {getHint()}
        </AppText>
        <Button
          label={getButtonLabel()}
          isBusy={commit.isCommitting}
          isDisabled={!commit.isCommitting && (!isValid || !isOnline || isStaging)}
          onPress={handleSubmit}
          style={styles.button}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(palette => ({
  form: { ...createCardSurface(palette, RADII.group), marginHorizontal: GUTTER },
  failure: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: palette.border },
  input: {
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 4,
    color: palette.text,
    fontSize: TEXT_STYLES.body.fontSize,
    textAlignVertical: 'top',
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 10,
    paddingBottom: 10,
  },
  hint: { flex: 1 },
  button: { minWidth: 120, maxWidth: '70%' },
}));

import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CircleButton } from '../../components/CircleButton';
import { useIsOnline } from '../../store/hooks';
import { TOUCH_TARGET } from '../../theme/measures';
import { usePalette } from '../../theme/useTheme';
import type { PageState } from './pageMessages';
import { PaneNotice } from './PaneNotice';
import type { TerminalInput } from './useTerminalInput';
import type { TerminalWatch } from './useTerminalWatch';

type PaneStatusProps = {
  watch: TerminalWatch;
  state: PageState;
  input: TerminalInput;
  onScrollToBottom(): void;
};

/** The most important thing to show over the output, away from the cursor's line. */
export function PaneStatus({ watch, state, input, onScrollToBottom }: PaneStatusProps) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const edge = state.isCursorInLowerHalf ? 'top' : 'bottom';
  if (!isOnline) {
    const message = 'Typing is off until your computer is back. Nothing is saved for later.';
    return <PaneNotice icon="lock-closed-outline" message={message} edge={edge} />;
  }
  if (watch.detachedMessage !== undefined) {
    const action = { label: 'Try again', onPress: watch.retryWatch };
    return (
      <PaneNotice
        icon="alert-circle-outline"
        message={watch.detachedMessage}
        edge={edge}
        action={action}
      />
    );
  }
  if (input.composingText !== '') {
    const action = { label: 'Insert', onPress: input.commitComposition };
    return (
      <PaneNotice icon="create-outline" message={input.composingText} edge={edge} action={action} />
    );
  }
  if (watch.isLoading) {
    return (
      <ActivityIndicator aria-label="Loading" color={palette.mutedText} style={styles.spinner} />
    );
  }
  return state.isScrolledBack ? (
    <View style={styles.latestButton}>
      <CircleButton
        label="Latest output"
        icon="arrow-down"
        size={TOUCH_TARGET}
        onPress={onScrollToBottom}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', inset: 0 },
  latestButton: { position: 'absolute', right: 12, bottom: 12 },
});

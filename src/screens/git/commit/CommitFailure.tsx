import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ErrorBody } from '../../../api/generated';
import { describeError } from '../../../api/HostError';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { TOUCH_TARGET } from '../../../theme/measures';

/** `hasOutput` marks an error whose message is the output of git or of a hook. */
const FAILURES: Record<string, { title: string; advice?: string; hasOutput?: boolean }> = {
  commit_rejected: { title: 'A hook refused the commit', hasOutput: true },
  commit_failed: { title: 'Git couldn’t commit', hasOutput: true },
  identity_missing: {
    title: 'Git doesn’t know who you are',
    advice: 'Set user.name and user.email with “git config --global” in the terminal.',
  },
  unresolved_conflicts: {
    title: 'Conflicts are still open',
    advice: 'Fix each conflicted file and mark it as resolved.',
  },
  staged_changed: {
    title: 'The staged changes are different now',
    advice: 'Nothing was committed. Review the list and commit again.',
  },
  nothing_staged: {
    title: 'Nothing is staged any more',
    advice: 'It was committed or unstaged on your computer.',
  },
  commit_attempt_not_found: {
    title: 'The commit may not have been made',
    advice:
      'The connection dropped or your computer restarted. Check History before you try again.',
  },
};

export function CommitFailure({ error, onDismiss }: { error: ErrorBody; onDismiss(): void }) {
  const maxHeight = useWindowDimensions().height * 0.2;
  const { title, advice, hasOutput } = FAILURES[error.code] ?? { title: 'Nothing was committed' };
  return (
    <View role="alert" style={styles.failure}>
      <View style={styles.heading}>
        <Icon name="alert-circle" size={18} color="danger" />
        <AppText variant="bodyStrong" color="danger" style={styles.title}>
          {title}
        </AppText>
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
          <Icon name="close" size={18} color="mutedText" />
        </Touchable>
      </View>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.body}>
        <AppText variant={hasOutput ? 'code' : 'detail'} selectable>
          {advice ?? describeError(error).trim()}
        </AppText>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { paddingLeft: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  dismiss: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { paddingRight: 14, paddingBottom: 12 },
});

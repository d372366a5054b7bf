import { StyleSheet, View } from 'react-native';

import type { GitOperation, GitStatus } from '../../../api/generated';
import { describeError, getErrorCode } from '../../../api/HostError';
import { Callout } from '../../../components/Callout';
import { formatCount } from '../../../utils/text';

const OPERATIONS: Record<GitOperation, { name: string; nextStep: string }> = {
  merge: { name: 'Merge', nextStep: 'Commit to finish it.' },
  cherry_pick: { name: 'Cherry-pick', nextStep: 'Commit to finish it.' },
  revert: { name: 'Revert', nextStep: 'Commit to finish it.' },
  rebase: { name: 'Rebase', nextStep: 'Run “git rebase --continue” in the terminal.' },
};

/** What the user should know before staging or committing. */
export function StatusNotices({ status, error }: { status: GitStatus; error: unknown }) {
  const { branch, entries, isTruncated } = status;
  const operation = branch.operation && OPERATIONS[branch.operation];
  const conflictCount = entries.filter(entry => entry.change === 'conflicted').length;
  const notices = [
    // The offline notice already covers an unreachable host.
    error !== undefined &&
      getErrorCode(error) !== 'unreachable' && {
        title: 'This list may be out of date',
        message: describeError(error),
      },
    operation && {
      title: `${operation.name} in progress`,
      message:
        conflictCount > 0
          ? `Resolve ${formatCount(conflictCount, 'conflict')} to go on.`
          : operation.nextStep,
    },
    branch.isDetached &&
      !operation && {
        title: 'Not on a branch',
        message: 'A commit made now belongs to no branch.',
      },
    isTruncated && {
      title: `Showing the first ${formatCount(entries.length, 'change')}`,
      message: 'There are more. If they are generated files, add them to .gitignore.',
    },
  ];
  return notices.map(
    notice =>
      notice && (
        <View key={notice.title} style={styles.notice}>
          <Callout color="waiting" icon="alert-circle-outline" {...notice} />
        </View>
      ),
  );
}

const styles = StyleSheet.create({ notice: { marginTop: 8 } });

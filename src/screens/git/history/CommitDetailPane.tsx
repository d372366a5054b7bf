import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { CommitDetail } from '../../../api/generated';
import { useAssistantFocus } from '../../../assistant/useAssistantFocus';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { Icon } from '../../../components/Icon';
import { LineCounts } from '../../../components/LineCounts';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { Row } from '../../../components/Row';
import { SectionLabel } from '../../../components/SectionLabel';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useServices } from '../../../platform/ServicesContext';
import { READING_COLUMN } from '../../../theme/surfaces';
import { formatCount, joinMetadata } from '../../../utils/text';
import { formatTime } from '../../../utils/time';
import { ChangedFileList } from '../ChangedFileList';
import { abbreviateHash } from '../describeBranch';
import { gitApi } from '../gitApi';
import { LoadingState } from '../LoadingState';
import { RefBadges } from './RefBadges';

/** A commit's message, parents and files. */
export function CommitDetailPane({ projectId, hash }: { projectId: string; hash: string }) {
  const navigation = useNavigation();
  const { currentData: commit, error, refetch } = gitApi.useGetCommitQuery({ projectId, hash });
  useAssistantFocus({ projectId, commitHash: hash });
  if (commit === undefined) {
    return <LoadingState error={error} onRetry={refetch} />;
  }
  // `navigate` would replace the parameters of this screen, and Back would skip the commit.
  const openParent = (parentHash: string) =>
    navigation.dispatch(StackActions.push('CommitDetail', { projectId, hash: parentHash }));
  return (
    <View style={styles.column}>
      <ChangedFileList
        files={commit.files}
        header={<CommitSummary commit={commit} onOpenParent={openParent} />}
        onSelect={path => navigation.navigate('CommitDiff', { projectId, hash, path })}
      />
    </View>
  );
}

function describeFiles({ files, isTruncated, parentHashes }: CommitDetail): string {
  return joinMetadata(
    `${isTruncated ? 'First ' : ''}${formatCount(files.length, 'file')}`,
    parentHashes.length > 1 && 'compared with the first parent',
  );
}

type CommitSummaryProps = { commit: CommitDetail; onOpenParent(hash: string): void };

function CommitSummary({ commit, onOpenParent }: CommitSummaryProps) {
  const now = useCurrentTime();
  const { clipboard } = useServices();
  const { showToast } = useOverlays();
  // Git's subject is the whole first paragraph.
  const body = commit.fullMessage.split('\n\n').slice(1).join('\n\n');
  const sumCounts = (field: 'addedLineCount' | 'deletedLineCount') =>
    commit.files.reduce((sum, file) => sum + (file[field] ?? 0), 0);

  function copyHash() {
    clipboard.writeText(commit.hash);
    showToast('Hash copied');
  }

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" selectable>
          {commit.message || 'No message'}
        </AppText>
        <AppText variant="detail" color="mutedText">
          {joinMetadata(
            commit.author,
            formatTime(commit.authoredAt, now),
            commit.committer !== commit.author && `committed by ${commit.committer}`,
          )}
        </AppText>
        {commit.refs.length > 0 && (
          <View style={styles.refs}>
            <RefBadges refs={commit.refs} />
          </View>
        )}
        {body !== '' && <AppText selectable>{body}</AppText>}
      </View>
      <Group>
        <Row
          title={abbreviateHash(commit.hash)}
          subtitle="Copy hash"
          icon="git-commit-outline"
          accessory={<Icon name="copy-outline" size={18} color="mutedText" />}
          onPress={copyHash}
        />
        {commit.parentHashes.map(parentHash => (
          <Row
            key={parentHash}
            title={abbreviateHash(parentHash)}
            subtitle="Parent"
            icon="return-up-back-outline"
            onPress={() => onOpenParent(parentHash)}
          />
        ))}
      </Group>
      <SectionLabel
        label={describeFiles(commit)}
        action={
          <LineCounts
            addedCount={sumCounts('addedLineCount')}
            deletedCount={sumCounts('deletedLineCount')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { ...READING_COLUMN, flex: 1 },
  heading: { gap: 8, marginTop: 4, marginBottom: 16 },
  refs: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

import { View } from 'react-native';

import type { Commit } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { CODE_FONT_FAMILY, RADII } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';
import { joinMetadata } from '../../../utils/text';
import { abbreviateHash } from '../describeBranch';
import { formatCommitTime } from './historyRows';
import { RefBadges } from './RefBadges';

const RAIL_WIDTH = 20;

type CommitRowProps = {
  commit: Commit;
  isOwn: boolean;
  isSelected: boolean;
  now: number;
  onPress(): void;
};

export function CommitRow({ commit, isOwn, isSelected, now, onPress }: CommitRowProps) {
  const styles = useStyles();
  const isMerge = commit.parentHashes.length > 1;
  const metadata = joinMetadata(
    isMerge && 'Merge',
    isOwn ? 'You' : commit.author,
    formatCommitTime(commit.at, now),
  );
  return (
    <Touchable
      testID="commit"
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.rail}>
        <View style={[styles.line, styles.upperLine]} />
        {isMerge ? <Icon name="git-merge" size={18} /> : <View style={styles.dot} />}
        <View style={[styles.line, styles.lowerLine]} />
      </View>
      <View style={styles.texts}>
        <AppText numberOfLines={2}>{commit.message || 'No message'}</AppText>
        <View style={styles.metadata}>
          <AppText variant="metadata" color="mutedText" style={styles.metadataText}>
            {metadata} ·{' '}
            <AppText variant="metadata" color="mutedText" style={styles.hash}>
              {abbreviateHash(commit.hash)}
            </AppText>
          </AppText>
          <RefBadges refs={commit.refs} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: 4, borderRadius: RADII.card },
  selected: { backgroundColor: palette.selected },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { width: 2, backgroundColor: palette.border },
  upperLine: { height: 12 },
  lowerLine: { flex: 1 },
  dot: {
    width: 12,
    height: 12,
    marginVertical: 3,
    borderWidth: 2,
    borderColor: palette.text,
    borderRadius: 6,
  },
  texts: { flex: 1, gap: 1, paddingVertical: 10 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 4,
  },
  metadataText: { flexShrink: 1 },
  hash: { fontFamily: CODE_FONT_FAMILY },
}));

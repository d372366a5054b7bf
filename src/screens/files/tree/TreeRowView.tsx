import { StyleSheet, View } from 'react-native';

import { describeError } from '../../../api/HostError';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADII, TOUCH_TARGET } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';
import { ChangeBadge } from '../../git/ChangeBadge';
import { getFileName } from '../../../utils/paths';
import { getFileAppearance } from '../fileTypes';
import type { NodeRow, NoticeRow } from './buildTreeRows';
import type { ChangeMark } from './useChangeMarks';

const INDENT_WIDTH = 16;
/** Deeper levels are not indented further, so that names keep their room. */
const MAX_INDENT_DEPTH = 7;

function IndentGuides({ depth }: { depth: number }) {
  const styles = useStyles();
  return Array.from({ length: Math.min(depth, MAX_INDENT_DEPTH) }, (_, index) => (
    <View key={index} style={styles.guide} />
  ));
}

type NodeRowViewProps = { row: NodeRow; mark?: ChangeMark; isSelected: boolean; onPress(): void };

export function NodeRowView({ row, mark, isSelected, onPress }: NodeRowViewProps) {
  const styles = useStyles();
  const { node, depth, isExpanded } = row;
  const isDirectory = node.kind === 'dir';
  const name = getFileName(node.path);
  const { icon, color } = isDirectory
    ? ({ icon: isExpanded ? 'folder-open' : 'folder', color: 'mutedText' } as const)
    : getFileAppearance(node.path);
  const label = [
    name,
    isDirectory && 'folder',
    node.isIgnored && 'ignored',
    mark === 'contains' ? 'has changes' : mark,
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-expanded={isDirectory ? isExpanded : undefined}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <IndentGuides depth={depth} />
      <View style={styles.chevron}>
        {isDirectory && (
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-forward'}
            size={14}
            color="mutedText"
          />
        )}
      </View>
      <View style={[styles.icon, node.isIgnored && styles.ignoredIcon]}>
        <Icon name={icon} color={node.isIgnored ? 'mutedText' : color} />
      </View>
      <AppText
        color={node.isIgnored ? 'mutedText' : 'text'}
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.text}
      >
        {name}
      </AppText>
      {node.isSymlink && <Icon name="return-down-forward" size={16} color="mutedText" />}
      {mark === 'contains' ? <View style={styles.dot} /> : mark && <ChangeBadge change={mark} />}
    </Touchable>
  );
}

export function NoticeRowView({ row: { depth, directory } }: { row: NoticeRow }) {
  const styles = useStyles();
  const status = directory.nodes ? 'Empty folder' : 'Loading…';
  return (
    <View style={styles.row}>
      <IndentGuides depth={depth} />
      <View style={styles.chevron} />
      <AppText
        variant="detail"
        color={directory.error ? 'danger' : 'mutedText'}
        style={styles.text}
      >
        {directory.error ? describeError(directory.error) : status}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.button,
  },
  selected: { backgroundColor: palette.selected },
  guide: {
    width: INDENT_WIDTH - 7,
    alignSelf: 'stretch',
    marginLeft: 7,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
  },
  chevron: { width: 20 },
  icon: { marginRight: 10 },
  ignoredIcon: { opacity: 0.45 },
  text: { flex: 1, marginRight: 8, paddingVertical: 6 },
  dot: { width: 6, height: 6, marginHorizontal: 8, borderRadius: 3, backgroundColor: palette.link },
}));

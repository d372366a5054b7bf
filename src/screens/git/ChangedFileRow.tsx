import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChangedFile } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { LineCounts } from '../../components/LineCounts';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { describeDirectory, getDirectoryPath, getFileName } from '../../utils/paths';
import { joinMetadata } from '../../utils/text';
import { ChangeBadge } from './ChangeBadge';

/** Returns the directory, followed by the part of the old path that a rename changed. */
function describeLocation({ path, oldPath }: ChangedFile): string {
  const directory = describeDirectory(path);
  if (oldPath === null) {
    return directory;
  }
  if (getFileName(oldPath) === getFileName(path)) {
    return `${directory} ← ${describeDirectory(oldPath)}`;
  }
  const isSameDirectory = getDirectoryPath(oldPath) === getDirectoryPath(path);
  return `${directory} ← ${isSameDirectory ? getFileName(oldPath) : oldPath}`;
}

type ChangedFileRowProps = {
  file: ChangedFile;
  /** A virtualized list cannot wrap its rows in a `Group`, so the outer rows round themselves. */
  isFirst: boolean;
  isLast: boolean;
  isSelected?: boolean;
  note?: string;
  /** A control before the name. */
  leading?: ReactNode;
  onPress(): void;
};

export function ChangedFileRow({
  file,
  isFirst,
  isLast,
  isSelected,
  note,
  leading,
  onPress,
}: ChangedFileRowProps) {
  const styles = useStyles();
  const location = describeLocation(file);
  const detail = joinMetadata(file.isOutsideProject ? 'Outside this project' : note, location);
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      {leading}
      <Touchable
        aria-label={`${getFileName(file.path)}, ${file.change}, ${detail}`}
        disabled={file.isOutsideProject}
        onPress={onPress}
        style={[styles.content, !leading && styles.inset]}
      >
        <View style={styles.texts}>
          <AppText numberOfLines={1} ellipsizeMode="middle">
            {getFileName(file.path)}
          </AppText>
          <AppText variant="metadata" color="mutedText" numberOfLines={2}>
            {detail}
          </AppText>
        </View>
        <LineCounts addedCount={file.addedLineCount} deletedCount={file.deletedLineCount} />
        <ChangeBadge change={file.change} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  row: {
    flexDirection: 'row',
    borderWidth: StyleSheet.hairlineWidth,
    borderTopWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADII.group,
    borderTopRightRadius: RADII.group,
  },
  last: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
  selected: { backgroundColor: palette.selected },
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingRight: 14,
  },
  inset: { paddingLeft: 14 },
  texts: { flex: 1 },
}));

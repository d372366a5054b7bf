import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../theme/measures';
import { describeDirectory, getFileName } from '../../utils/paths';
import { getFileAppearance } from './fileTypes';

type FileRowProps = { path: string; label: string; onPress(): void; children?: ReactNode };

/** A file outside the tree: its icon, name and directory. */
export function FileRow({ path, label, onPress, children }: FileRowProps) {
  const { icon, color } = getFileAppearance(path);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Icon name={icon} color={color} />
      <View style={styles.titles}>
        <AppText numberOfLines={1} ellipsizeMode="middle">
          {getFileName(path)}
        </AppText>
        <AppText variant="metadata" color="mutedText" numberOfLines={1} ellipsizeMode="head">
          {describeDirectory(path)}
        </AppText>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
});

import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChangedFile } from '../../api/generated';
import { useFooterClearance } from '../../hooks/useLayout';
import { GUTTER } from '../../theme/measures';
import { ChangedFileRow } from './ChangedFileRow';

type ChangedFileListProps = {
  files: ChangedFile[];
  selectedPath?: string;
  header?: ReactElement;
  onSelect(path: string): void;
};

/** The files of a commit or of a card's run. */
export function ChangedFileList({ files, selectedPath, header, onSelect }: ChangedFileListProps) {
  const paddingBottom = useFooterClearance();
  return (
    <FlashList
      data={files}
      keyExtractor={file => file.path}
      renderItem={({ item: file, index }) => (
        <ChangedFileRow
          file={file}
          isFirst={index === 0}
          isLast={index === files.length - 1}
          isSelected={file.path === selectedPath}
          onPress={() => onSelect(file.path)}
        />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingTop: 8 } });

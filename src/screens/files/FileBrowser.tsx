import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/SearchField';
import { useBackButton } from '../../hooks/useBackButton';
import type { FileLocation } from './fileLocation';
import { SearchResultList } from './search/SearchResultList';
import { DraftList } from './tree/DraftList';
import { FileTree } from './tree/FileTree';

const MAX_QUERY_LENGTH = 200;

type FileBrowserProps = {
  projectId: string;
  selectedPath?: string;
  onOpen(location: FileLocation): void;
};

/** The search field, above its results or the tree. */
export function FileBrowser({ projectId, selectedPath, onOpen }: FileBrowserProps) {
  const [query, setQuery] = useState('');
  const isFocused = useIsFocused();
  useBackButton(() => setQuery(''), isFocused && query !== '');

  function openFile(location: FileLocation) {
    Keyboard.dismiss();
    onOpen(location);
  }

  return (
    <View style={styles.browser}>
      <SearchField
        label="Search names and text"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setQuery}
      />
      {query === '' ? (
        <FileTree
          projectId={projectId}
          selectedPath={selectedPath}
          header={<DraftList projectId={projectId} onOpen={openFile} />}
          onOpen={openFile}
        />
      ) : (
        <SearchResultList projectId={projectId} query={query} onOpen={openFile} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ browser: { flex: 1 } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CircleButton } from '../../../components/CircleButton';
import { TOUCH_TARGET } from '../../../theme/measures';

export type FilePosition = {
  /** -1 if the open file is not in the list. */
  index: number;
  count: number;
  selectPrevious?(): void;
  selectNext?(): void;
};

export function getFilePosition<File>(
  files: File[],
  openFile: File | undefined,
  selectFile: (file: File) => void,
): FilePosition {
  const index = files.findIndex(file => file === openFile);
  const createSelector = (file: File | undefined) => file && (() => selectFile(file));
  return {
    index,
    count: files.length,
    selectPrevious: createSelector(files[index - 1]),
    selectNext: createSelector(files[index + 1]),
  };
}

/** Previous and next file, followed by `children`. */
export function FileNavigator({
  position,
  children,
}: {
  position: FilePosition;
  children: ReactNode;
}) {
  const { selectPrevious, selectNext } = position;
  return (
    <View style={styles.row}>
      <CircleButton
        label="Previous file"
        icon="chevron-up"
        size={TOUCH_TARGET}
        isDisabled={!selectPrevious}
        onPress={() => selectPrevious?.()}
      />
      <CircleButton
        label="Next file"
        icon="chevron-down"
        size={TOUCH_TARGET}
        isDisabled={!selectNext}
        onPress={() => selectNext?.()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
});

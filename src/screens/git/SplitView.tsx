import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

export const LIST_WIDTH = 360;

const IsBesideListContext = createContext(false);

/** Whether the caller is in the detail pane of a `SplitView`. */
export function useIsBesideList(): boolean {
  return useContext(IsBesideListContext);
}

/** A list and its selected item side by side, for wide windows. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  return (
    <View style={styles.row}>
      <View style={styles.list}>{list}</View>
      <View style={styles.detail}>
        <IsBesideListContext.Provider value={true}>{detail}</IsBesideListContext.Provider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  list: { width: '42%', maxWidth: LIST_WIDTH },
  detail: { flex: 1 },
});

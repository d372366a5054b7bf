import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';

/** The loading state of a list of names and of a file's text. */
export function LinesSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton
        itemCount={1}
        lineWidths={['40%', '65%', '55%', '30%', '70%', '45%', '60%', '35%']}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: 8 } });

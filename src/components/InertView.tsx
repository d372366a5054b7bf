import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent, and hides `children` from screen readers while something covers them. */
export function InertView({ isInert, children }: { isInert: boolean; children: ReactNode }) {
  // A collapsable view exists natively only while it is hidden, so each change would detach and
  // attach its screens and WebViews.
  return (
    <View collapsable={false} aria-hidden={isInert} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

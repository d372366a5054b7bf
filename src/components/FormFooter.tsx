import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useFooterClearance, useFooterOffset } from '../hooks/useLayout';
import { ScreenFooter } from './ScreenFooter';

/** A `ScreenFooter` that rises with the keyboard, so a form's button stays within reach. */
export function FormFooter({ children }: { children: ReactNode }) {
  const height = useFooterClearance();
  const bottomOffset = useFooterOffset();
  return (
    <KeyboardStickyView offset={{ opened: bottomOffset }} style={[styles.footer, { height }]}>
      <ScreenFooter>{children}</ScreenFooter>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});

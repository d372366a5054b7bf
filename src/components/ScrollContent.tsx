import type { ScrollViewProps } from 'react-native';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useFooterClearance } from '../hooks/useLayout';
import { GUTTER } from '../theme/measures';
import { READING_COLUMN } from '../theme/surfaces';

type ScrollContentProps = ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };

/** A screen's scrolling column: reading width, clear of the footer and of the keyboard. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollContentProps) {
  const paddingBottom = useFooterClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.column, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...READING_COLUMN, flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 8 },
});

import type { Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { ENTER } from './keyEncoding';
import type { TerminalInput } from './useTerminalInput';

type KeyboardFieldProps = {
  ref: Ref<TextInput>;
  input: TerminalInput;
  isDisabled: boolean;
  onFocusChange(isFocused: boolean): void;
};

/** An invisible native field. The textarea of xterm.js duplicates text with Android keyboards. */
export function KeyboardField({ ref, input, isDisabled, onFocusChange }: KeyboardFieldProps) {
  function handleBlur() {
    input.commitComposition();
    input.resetField();
    onFocusChange(false);
  }
  return (
    <TextInput
      ref={ref}
      aria-label="Terminal input"
      value={input.fieldText}
      readOnly={isDisabled}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      importantForAutofill="no"
      disableFullscreenUI
      caretHidden
      contextMenuHidden
      blurOnSubmit={false}
      onChangeText={input.changeFieldText}
      onSubmitEditing={() => input.sendKey(ENTER)}
      onFocus={() => onFocusChange(true)}
      onBlur={handleBlur}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { KeyboardIcon } from './KeyboardIcon';
import { KeyButton, type KeyDefinition } from './KeyButton';
import { type ArrowDirection, ENTER, ESCAPE } from './keyEncoding';
import type { TerminalInput } from './useTerminalInput';

const SINGLE_ROW_WIDTH = 620;
const ARROW_ICONS = {
  up: 'arrow-up',
  down: 'arrow-down',
  left: 'arrow-back',
  right: 'arrow-forward',
} as const;

type KeyBarProps = {
  input: TerminalInput;
  isDisabled: boolean;
  isKeyboardOpen: boolean;
  onToggleKeyboard(): void;
};

export function KeyBar({ input, isDisabled, isKeyboardOpen, onToggleKeyboard }: KeyBarProps) {
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WIDTH;
  const createKey = (label: string, data = label): KeyDefinition => ({
    label,
    onPress: () => input.sendKey(data),
  });
  const createArrow = (direction: ArrowDirection): KeyDefinition => ({
    label: `Arrow ${direction}`,
    face: <Icon name={ARROW_ICONS[direction]} size={17} />,
    isRepeating: true,
    onPress: () => input.sendArrow(direction),
  });

  // While Ctrl is active, its common letters replace the keys that have no use for it.
  const leadingKeys = input.isControlActive
    ? [...'CDZR'].map(letter => createKey(letter))
    : [
        createKey('Esc', ESCAPE),
        createKey('Tab', '\t'),
        { ...createKey('Shift-Tab', `${ESCAPE}[Z`), face: '⇧Tab' },
        createKey('|'),
      ];
  const keyboard = {
    label: isKeyboardOpen ? 'Hide keyboard' : 'Show keyboard',
    face: <KeyboardIcon color={isKeyboardOpen ? 'onPrimary' : 'text'} />,
    isActive: isKeyboardOpen,
    onPress: onToggleKeyboard,
  };
  const control = { label: 'Ctrl', isActive: input.isControlActive, onPress: input.toggleControl };
  const paste = { label: 'Paste', onPress: input.pasteClipboard };
  const enter = createKey('Enter', ENTER);
  const slash = createKey('/');
  const tilde = createKey('~');
  const up = createArrow('up');
  const down = createArrow('down');
  const left = createArrow('left');
  const right = createArrow('right');
  const rows = isSingleRow
    ? [[keyboard, control, ...leadingKeys, tilde, slash, left, down, up, right, paste, enter]]
    : [
        [...leadingKeys, up, tilde, paste],
        [keyboard, control, slash, left, down, right, enter],
      ];

  return (
    <View role="toolbar" aria-label="Keys" style={styles.bar}>
      {rows.map((keys, index) => (
        <View key={index} style={styles.row}>
          {keys.map(key => (
            <KeyButton key={key.label} {...key} isDisabled={isDisabled} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: '100%', maxWidth: 960, alignSelf: 'center', gap: 4, padding: 6 },
  row: { flexDirection: 'row', gap: 4 },
});

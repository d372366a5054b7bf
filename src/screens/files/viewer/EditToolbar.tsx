import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { GUTTER, RADII } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';
import type { EditorCommand, EditorStatus } from '../pages/pageMessages';
import { useLineWrap } from './useLineWrap';

type ToolButtonProps = {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  onPress(): void;
};

function ToolButton({
  label,
  icon,
  accessibilityLabel = label,
  isDisabled,
  onPress,
}: ToolButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={18} />
      <AppText variant="tab" numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

type EditToolbarProps = { status: EditorStatus; onCommand(command: EditorCommand): void };

export function EditToolbar({ status, onCommand }: EditToolbarProps) {
  const styles = useStyles();
  const { isWrapped, toggleWrap } = useLineWrap();
  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolButton
        label="Undo"
        icon="arrow-undo-outline"
        isDisabled={!status.canUndo}
        onPress={() => onCommand('undo')}
      />
      <ToolButton
        label="Redo"
        icon="arrow-redo-outline"
        isDisabled={!status.canRedo}
        onPress={() => onCommand('redo')}
      />
      <ToolButton label="Outdent" icon="arrow-back" onPress={() => onCommand('outdent')} />
      <ToolButton label="Indent" icon="arrow-forward" onPress={() => onCommand('indent')} />
      <ToolButton
        label={isWrapped ? 'Unwrap' : 'Wrap'}
        icon="return-down-back"
        onPress={toggleWrap}
      />
      <ToolButton
        label="Hide"
        icon="keypad-outline"
        accessibilityLabel="Hide keyboard"
        onPress={() => onCommand('blur')}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  toolbar: {
    maxWidth: 440,
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginTop: 8,
    borderRadius: RADII.group,
    backgroundColor: palette.selected,
  },
  button: { flex: 1, height: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

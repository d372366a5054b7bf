import { View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { GUTTER, TOUCH_TARGET } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';
import type { EditorCommand, EditorStatus } from '../pages/pageMessages';

type ToolButtonProps = { label: string; icon: IconName; isDisabled?: boolean; onPress(): void };

function ToolButton({ label, icon, isDisabled, onPress }: ToolButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
    </Touchable>
  );
}

type EditToolbarProps = {
  status: EditorStatus;
  onCommand(command: EditorCommand): void;
  onToggleWrap(): void;
};

export function EditToolbar({ status, onCommand, onToggleWrap }: EditToolbarProps) {
  const styles = useStyles();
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
      <ToolButton
        label="Outdent"
        icon="play-skip-back-outline"
        onPress={() => onCommand('outdent')}
      />
      <ToolButton
        label="Indent"
        icon="play-skip-forward-outline"
        onPress={() => onCommand('indent')}
      />
      <ToolButton label="Toggle line wrap" icon="return-down-back-outline" onPress={onToggleWrap} />
      <ToolButton label="Hide keyboard" icon="chevron-down" onPress={() => onCommand('blur')} />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  toolbar: {
    maxWidth: 440,
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.selected,
  },
  button: { flex: 1, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
}));

import { useState } from 'react';
import { View } from 'react-native';

import { TextButton } from '../../components/TextButton';
import { TOUCH_TARGET } from '../../theme/measures';
import { createFloatingSurface } from '../../theme/surfaces';
import { createStyleHook } from '../../theme/useTheme';
import type { TextSelection } from './pageMessages';

const MARGIN = 8;

type SelectionMenuProps = { selection: TextSelection; onCopy(): void; onSelectAll(): void };

/** Floats above the selection, or below it when there is no room. */
export function SelectionMenu({ selection, onCopy, onSelectAll }: SelectionMenuProps) {
  const styles = useStyles();
  const [pageSize, setPageSize] = useState({ width: Infinity, height: Infinity });
  const [menuWidth, setMenuWidth] = useState(0);
  const topAbove = selection.top - TOUCH_TARGET - MARGIN;
  const topBelow = Math.min(selection.bottom + MARGIN, pageSize.height - TOUCH_TARGET - MARGIN);
  const maxLeft = pageSize.width - menuWidth - MARGIN;
  const position = {
    top: topAbove >= 0 ? topAbove : topBelow,
    left: Math.max(Math.min(selection.centerX - menuWidth / 2, maxLeft), MARGIN),
  };
  return (
    <View style={styles.overlay} onLayout={event => setPageSize(event.nativeEvent.layout)}>
      <View
        style={[styles.menu, position]}
        onLayout={event => setMenuWidth(event.nativeEvent.layout.width)}
      >
        <TextButton label="Copy" color="onPrimary" onPress={onCopy} />
        <View style={styles.divider} />
        <TextButton label="Select all" color="onPrimary" onPress={onSelectAll} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  overlay: { position: 'absolute', inset: 0, alignItems: 'flex-start', pointerEvents: 'box-none' },
  menu: {
    ...createFloatingSurface(palette),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 12,
    paddingRight: 18,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.primary,
  },
  divider: { width: 1, height: 18, backgroundColor: palette.mutedText },
}));

import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../platform/ServicesContext';
import { GUTTER, RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useOverlays } from '../overlays/OverlayContext';
import { TextButton } from '../TextButton';
import { Touchable } from '../Touchable';
import type { Excerpt } from './createExcerpt';
import { describeLineRange } from './HunkHeader';

type SelectionBarProps = {
  excerpt: Excerpt;
  bottom: number;
  onQuote?(excerpt: Excerpt): void;
  onClose(): void;
};

/** The actions for the selected lines. */
export function SelectionBar({ excerpt, bottom, onQuote, onClose }: SelectionBarProps) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { showToast } = useOverlays();
  useBackButton(onClose, useIsFocused());

  function copyLines() {
    clipboard.writeText(excerpt.text);
    showToast('Copied');
    onClose();
  }

  function quoteLines() {
    onQuote?.(excerpt);
    onClose();
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View style={styles.bar}>
        <Touchable aria-label="Clear selection" onPress={onClose} style={styles.range}>
          <Icon name="close" size={18} color="onPrimary" />
          <AppText variant="metadata" color="onPrimary" numberOfLines={1} style={styles.label}>
            {describeLineRange(excerpt.startLine, excerpt.endLine)}
          </AppText>
        </Touchable>
        <TextButton label="Copy" color="onPrimary" onPress={copyLines} />
        {onQuote && (
          <TextButton label="Quote to assistant" color="onPrimary" onPress={quoteLines} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 380,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    paddingRight: 18,
    borderRadius: RADII.window,
    backgroundColor: palette.primary,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  range: {
    flex: 1,
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
}));

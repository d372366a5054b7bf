import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { BAR_FONT_SCALE_LIMIT, RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

export type KeyDefinition = {
  label: string;
  /** A text or an icon. The default is `label`. */
  face?: ReactNode;
  isRepeating?: boolean;
  /** Defined only for a key that toggles. */
  isActive?: boolean;
  onPress(): void;
};

export function KeyButton({
  label,
  face = label,
  isRepeating,
  isActive,
  isDisabled,
  onPress,
}: KeyDefinition & { isDisabled: boolean }) {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    repeatPress();
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      hitSlop={2}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onPress}
      onLongPress={isRepeating ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={[styles.key, isActive && styles.active]}
    >
      {typeof face === 'string' ? (
        <AppText
          variant="label"
          color={isActive ? 'onPrimary' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {face}
        </AppText>
      ) : (
        face
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  key: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: palette.selected,
  },
  active: { backgroundColor: palette.primary },
}));

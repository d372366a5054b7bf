import { useEffect } from 'react';
import { Keyboard, type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '../../hooks/useBackButton';
import { useFooterOffset } from '../../hooks/useLayout';
import { useStoredValue } from '../../store/hooks';
import { RADII, SPRINGS } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { useAssistantControls } from '../AssistantContext';
import { PanelContext, type PanelProps } from './PanelContext';
import { clampValue, MAX_SHEET_RATIO, MIN_SHEET_RATIO } from './panelGeometry';

const DEFAULT_RATIO = 0.72;
/** A drag that ends below this share of the area closes the sheet. */
const CLOSE_RATIO = 0.18;
const ACCESSIBILITY_STEP = 0.15;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEYBOARD_GAP = 8;
const HEADER_HEIGHT = 72;

export function AssistantSheet({ area, openProgress, children }: PanelProps) {
  const styles = useStyles();
  const { closeAssistant } = useAssistantControls();
  const { top, left, right } = useSafeAreaInsets();
  const bottomPadding = useFooterOffset();
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const [storedRatio, storeRatio] = useStoredValue('device', 'stewardSheetRatio', DEFAULT_RATIO);
  const ratio = useSharedValue(storedRatio);
  const dragStartRatio = useSharedValue(0);
  const composerHeight = useSharedValue(0);
  useEffect(() => ratio.set(withSpring(storedRatio, SPRINGS.sheet)), [ratio, storedRatio]);
  useBackButton(closeAssistant);

  const settleAt = (nextRatio: number) =>
    storeRatio(clampValue(nextRatio, MIN_SHEET_RATIO, MAX_SHEET_RATIO));
  const dismissKeyboard = () => Keyboard.dismiss();
  const onComposerLayout = (event: LayoutChangeEvent) =>
    composerHeight.set(event.nativeEvent.layout.height);
  const areaHeight = area.height;
  const gesture = Gesture.Pan()
    .onStart(() => {
      dragStartRatio.set(ratio.get());
      scheduleOnRN(dismissKeyboard);
    })
    .onUpdate(({ translationY }) =>
      ratio.set(clampValue(dragStartRatio.get() - translationY / areaHeight, 0, MAX_SHEET_RATIO)),
    )
    .onEnd(() => {
      const endRatio = ratio.get();
      if (endRatio < CLOSE_RATIO) {
        scheduleOnRN(closeAssistant);
      } else {
        ratio.set(withSpring(Math.max(endRatio, MIN_SHEET_RATIO), SPRINGS.sheet));
        scheduleOnRN(settleAt, endRatio);
      }
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const sheetStyle = useAnimatedStyle(() => {
    // The sheet rises with the keyboard until it meets the status bar, and then shrinks.
    const paddingBottom = Math.max(bottomPadding, KEYBOARD_GAP - keyboardOffset.get());
    const minHeight = HEADER_HEIGHT + composerHeight.get() + bottomPadding;
    const restingHeight = Math.max(Math.max(ratio.get(), MIN_SHEET_RATIO) * areaHeight, minHeight);
    const maxHeight = Math.min(MAX_SHEET_RATIO * areaHeight, areaHeight - top);
    const height = Math.min(restingHeight + paddingBottom - bottomPadding, maxHeight);
    const overdrag = Math.max(MIN_SHEET_RATIO - ratio.get(), 0) * areaHeight;
    const translateY = overdrag + (1 - openProgress.get()) * height;
    return { height, paddingBottom, transform: [{ translateY }] };
  });

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden onPress={closeAssistant} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label="Steward"
        onAccessibilityEscape={closeAssistant}
        style={[styles.sheet, { paddingLeft: left, paddingRight: right }, sheetStyle]}
      >
        <View
          accessible
          role="slider"
          aria-label="Height"
          aria-valuetext={`${Math.round(storedRatio * 100)}%`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            settleAt(storedRatio + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
          }
          style={styles.grabber}
        />
        <PanelContext.Provider value={{ headerGesture: gesture, onComposerLayout }}>
          {children}
        </PanelContext.Provider>
      </Animated.View>
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.surface,
  },
  grabber: {
    position: 'absolute',
    top: 8,
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: 3,
    backgroundColor: palette.selected,
  },
}));

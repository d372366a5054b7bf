import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '../../hooks/useBackButton';
import { useFooterClearance } from '../../hooks/useLayout';
import { useStoredValue } from '../../store/hooks';
import { GUTTER, RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { useAssistantControls } from '../AssistantContext';
import { PanelContext, type PanelProps } from './PanelContext';
import { fitFrame, type Frame, resizeFrame } from './panelGeometry';

const DEFAULT_SIZE = { width: 420, height: 520 };
const SCREEN_MARGIN = 8;
/** How far the resize handles reach past the window, which keeps them off its buttons. */
const HANDLE_OVERHANG = 18;
// The top right corner is left to the Close button.
const RESIZE_HANDLES = [
  { name: 'top-left', isLeft: true, isTop: true, position: { left: 0, top: 0 } },
  { name: 'bottom-left', isLeft: true, isTop: false, position: { left: 0, bottom: 0 } },
  { name: 'bottom-right', isLeft: false, isTop: false, position: { right: 0, bottom: 0 } },
];

type FrameChange = (startFrame: Frame, translation: { x: number; y: number }) => Frame;

export function AssistantWindow({ area, openProgress, children }: PanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const [storedFrame, storeFrame] = useStoredValue<Frame>('memory', 'stewardWindowFrame', {
    ...DEFAULT_SIZE,
    x: area.width - DEFAULT_SIZE.width - GUTTER * 2,
    y: area.height - DEFAULT_SIZE.height - useFooterClearance(),
  });
  // Rotation and the keyboard change only the bounds, so the window returns to this frame.
  const frame = useSharedValue(storedFrame);
  const dragStartFrame = useSharedValue(storedFrame);
  useBackButton(useAssistantControls().closeAssistant);

  const x = insets.left + SCREEN_MARGIN;
  const y = insets.top + SCREEN_MARGIN;
  const width = area.width - x - insets.right - SCREEN_MARGIN;
  const bounds = { x, y, width, height: area.height - y - insets.bottom - SCREEN_MARGIN };
  const bottomInset = insets.bottom;

  const shownFrame = useDerivedValue(() => {
    const coveredHeight = Math.max(-keyboardOffset.get() - bottomInset, 0);
    return fitFrame(frame.get(), { ...bounds, height: bounds.height - coveredHeight });
  });

  const createDragGesture = (changeFrame: FrameChange) =>
    Gesture.Pan()
      .onStart(() =>
        dragStartFrame.set({ ...fitFrame(frame.get(), bounds), y: shownFrame.get().y }),
      )
      .onUpdate(event => {
        const translation = { x: event.translationX, y: event.translationY };
        frame.set(fitFrame(changeFrame(dragStartFrame.get(), translation), bounds));
      })
      .onEnd(() => scheduleOnRN(storeFrame, frame.get()));

  const moveGesture = createDragGesture((start, translation) => {
    'worklet';
    return { ...start, x: start.x + translation.x, y: start.y + translation.y };
  });

  const frameStyle = useAnimatedStyle(() => {
    const shown = shownFrame.get();
    return {
      width: shown.width + HANDLE_OVERHANG * 2,
      height: shown.height + HANDLE_OVERHANG * 2,
      opacity: openProgress.get(),
      transform: [
        { translateX: shown.x - HANDLE_OVERHANG },
        { translateY: shown.y - HANDLE_OVERHANG + (1 - openProgress.get()) * GUTTER },
      ],
    };
  });

  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <View role="dialog" aria-label="Steward" style={styles.window}>
        <PanelContext.Provider value={{ headerGesture: moveGesture }}>
          {children}
        </PanelContext.Provider>
        <View style={styles.grip} />
      </View>
      {RESIZE_HANDLES.map(handle => (
        <GestureDetector
          key={handle.name}
          gesture={createDragGesture((start, translation) => {
            'worklet';
            return resizeFrame(start, bounds, handle, translation);
          })}
        >
          <View testID={`resize-${handle.name}`} style={[styles.handle, handle.position]} />
        </GestureDetector>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(palette => ({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: HANDLE_OVERHANG,
    pointerEvents: 'box-none',
  },
  window: {
    flex: 1,
    paddingBottom: GUTTER,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.window,
    backgroundColor: palette.surface,
    boxShadow: `0 12px 40px -8px ${palette.scrim}`,
  },
  handle: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
  grip: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    width: 18,
    height: 18,
    borderRightWidth: 2.5,
    borderBottomWidth: 2.5,
    borderColor: palette.mutedText,
    borderBottomRightRadius: 18,
    opacity: 0.5,
  },
}));

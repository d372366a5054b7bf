import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useBottomInset } from '../../hooks/useLayout';

/** Keeps what precedes it above the keyboard, or above the home bar. */
export function KeyboardSpacer() {
  const bottomInset = useBottomInset();
  // The library's `height` is a translation, so it is negative.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(-height.value, bottomInset) }));
  return <Animated.View style={style} />;
}

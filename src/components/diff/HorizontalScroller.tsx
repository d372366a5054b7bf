import { type ReactNode, useEffect, useMemo, useState } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { createRequiredContext } from '../../utils/createRequiredContext';

type Viewport = { width: number | undefined; offset: SharedValue<number> };

const [ViewportContext, useViewport] = createRequiredContext<Viewport>('ViewportContext');

type HorizontalScrollerProps = { contentWidth: number; children: ReactNode };

/** Scrolls `children` sideways if `contentWidth` exceeds the viewport, and otherwise fits them. */
export function HorizontalScroller({ contentWidth, children }: HorizontalScrollerProps) {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [width, setWidth] = useState<number>();
  const offset = useSharedValue(0);
  const viewport = useMemo(() => ({ width, offset }), [width, offset]);
  const handleScroll = useAnimatedScrollHandler(event => offset.set(event.contentOffset.x));
  const isScrollable = contentWidth > (width ?? 0);

  useEffect(() => {
    // Content that shrinks can keep its offset, which the user could then no longer change.
    if (!isScrollable && offset.get() !== 0) {
      scrollViewRef.current?.scrollTo({ x: 0, animated: false });
    }
  }, [isScrollable, offset, scrollViewRef]);

  const contentStyle = { width: isScrollable ? contentWidth : (width ?? ('100%' as const)) };
  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      horizontal
      bounces={false}
      scrollEnabled={isScrollable}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={contentStyle}
    >
      <ViewportContext.Provider value={viewport}>{children}</ViewportContext.Provider>
    </Animated.ScrollView>
  );
}

/** Keeps `children` in view while the `HorizontalScroller` around them scrolls. */
export function Pinned({ children }: { children: ReactNode }) {
  const { width, offset } = useViewport();
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return <Animated.View style={[{ width }, offsetStyle]}>{children}</Animated.View>;
}

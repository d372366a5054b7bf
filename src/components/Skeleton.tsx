import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '../theme/measures';
import { createCardSurface } from '../theme/surfaces';
import { createStyleHook } from '../theme/useTheme';

type PulseProps = { style: StyleProp<ViewStyle>; children: ReactNode };

/** Marks `children` as placeholders for content that is loading. */
export function Pulse({ style, children }: PulseProps) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

type SkeletonProps = {
  itemCount: number;
  /** The width of each text line in an item. */
  lineWidths: DimensionValue[];
};

/** Pulsing cards in the shape of the rows that are loading. */
export function Skeleton({ itemCount, lineWidths }: SkeletonProps) {
  const styles = useStyles();
  return (
    <Pulse style={styles.list}>
      {Array.from({ length: itemCount }, (_, itemIndex) => (
        <View key={itemIndex} style={styles.item}>
          {lineWidths.map((width, lineIndex) => (
            <View key={lineIndex} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </Pulse>
  );
}

const useStyles = createStyleHook(palette => ({
  list: { gap: 8 },
  item: { ...createCardSurface(palette), gap: 12, padding: 16 },
  line: { height: 12, borderRadius: RADII.badge, backgroundColor: palette.selected },
}));

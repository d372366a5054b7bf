import { useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '../theme/measures';
import { createCardSurface } from '../theme/surfaces';
import { createStyleHook } from '../theme/useTheme';

type SkeletonProps = {
  itemCount: number;
  /** The width of each text line in an item. */
  lineWidths: DimensionValue[];
};

/** Pulsing cards in the shape of the rows that are loading. */
export function Skeleton({ itemCount, lineWidths }: SkeletonProps) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View role="progressbar" aria-label="Loading" style={[styles.list, pulseStyle]}>
      {Array.from({ length: itemCount }, (_, itemIndex) => (
        <View key={itemIndex} style={styles.item}>
          {lineWidths.map((width, lineIndex) => (
            <View key={lineIndex} style={[styles.line, { width }]} />
          ))}
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(palette => ({
  list: { gap: 8 },
  item: { ...createCardSurface(palette), gap: 12, padding: 16 },
  line: { height: 12, borderRadius: RADII.badge, backgroundColor: palette.selected },
}));

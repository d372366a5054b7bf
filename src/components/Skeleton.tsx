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
import { Group } from './Group';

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

export type SkeletonProps = {
  /** Separate cards, the rows of one `Group`, or text without a surface. */
  variant?: 'cards' | 'group' | 'plain';
  itemCount: number;
  /** The width of each text line in an item. */
  lineWidths: DimensionValue[];
};

/** Pulsing lines in the shape of the rows that are loading. */
export function Skeleton({ variant = 'cards', itemCount, lineWidths }: SkeletonProps) {
  const styles = useStyles();
  const items = Array.from({ length: itemCount }, (_, itemIndex) => (
    <View key={itemIndex} style={[styles.item, variant === 'cards' && styles.card]}>
      {lineWidths.map((width, lineIndex) => (
        <View key={lineIndex} style={[styles.line, { width }]} />
      ))}
    </View>
  ));
  return <Pulse style={styles.list}>{variant === 'group' ? <Group>{items}</Group> : items}</Pulse>;
}

const useStyles = createStyleHook(palette => ({
  list: { gap: 8 },
  item: { gap: 12, padding: 16 },
  card: createCardSurface(palette),
  line: { height: 12, borderRadius: RADII.badge, backgroundColor: palette.selected },
}));

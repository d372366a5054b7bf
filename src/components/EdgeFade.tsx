import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { usePalette } from '../theme/useTheme';

/** Fades scrolling content into the canvas at the top or bottom edge of its parent. */
export function EdgeFade({ edge, height }: { edge: 'top' | 'bottom'; height: number }) {
  const { canvas } = usePalette();
  const gradientId = useId().replace(/\W/g, '');
  const [startY, endY] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View style={[styles.fade, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={startY} x2={0} y2={endY}>
            <Stop offset={0} stopColor={canvas} stopOpacity={1} />
            <Stop offset={0.65} stopColor={canvas} stopOpacity={0.97} />
            <Stop offset={1} stopColor={canvas} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});

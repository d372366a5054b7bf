import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useIsWide } from '../../hooks/useLayout';
import { SPRINGS } from '../../theme/measures';
import { AssistantSheet } from './AssistantSheet';
import { AssistantWindow } from './AssistantWindow';

const CLOSE_TIMING = { duration: 160 };

/** A sheet on a phone and a window on a tablet. `children` are mounted only while it shows. */
export function AssistantPanel({ isOpen, children }: { isOpen: boolean; children: ReactNode }) {
  const Panel = useIsWide() ? AssistantWindow : AssistantSheet;
  const { width, height } = useWindowDimensions();
  const [area, setArea] = useState({ width, height });
  const [isMounted, setIsMounted] = useState(false);
  const openProgress = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      setIsMounted(true);
      openProgress.set(withSpring(1, { ...SPRINGS.sheet, overshootClamping: true }));
      return () => Keyboard.dismiss();
    }
    openProgress.set(
      withTiming(0, CLOSE_TIMING, isFinished => isFinished && scheduleOnRN(setIsMounted, false)),
    );
    return undefined;
  }, [isOpen, openProgress]);

  return (
    <View style={styles.area} onLayout={event => setArea(event.nativeEvent.layout)}>
      {(isOpen || isMounted) && (
        <Panel area={area} openProgress={openProgress}>
          {children}
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});

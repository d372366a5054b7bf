import type { ReactNode } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { createRequiredContext } from '../../utils/createRequiredContext';

export type PanelProps = {
  /** The size of the area that the navigator fills. */
  area: { width: number; height: number };
  /** From 0, closed, to 1, open. */
  openProgress: SharedValue<number>;
  children: ReactNode;
};

/** The gesture that the header carries: it resizes the sheet or moves the window. */
export const [HeaderGestureContext, useHeaderGesture] =
  createRequiredContext<PanGesture>('HeaderGestureContext');

import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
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

type PanelControls = {
  /** Resizes the sheet or moves the window. */
  headerGesture: PanGesture;
  /** Lets a low sheet grow with the composer's lines and attachments. */
  onComposerLayout?(event: LayoutChangeEvent): void;
};

export const [PanelContext, usePanel] = createRequiredContext<PanelControls>('PanelContext');

import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOOTER_HEIGHT, GUTTER } from '../theme/measures';

const FOOTER_GAP = Platform.select({ android: 8, default: 0 });

/** Whether the window, not the device, has room for a tablet layout. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 700 && Math.min(width, height) >= 500;
}

/** The height that controls must keep clear at the bottom of the window. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  // The home bar of iOS takes only the lower part of its inset. Android's buttons fill theirs.
  return Platform.OS === 'android' ? bottom : Math.max(bottom - 8, 0);
}

/** The distance from the window's bottom edge to the floating footer. */
export function useFooterOffset(): number {
  return Math.max(useBottomInset() + FOOTER_GAP, 12);
}

/** The bottom padding that keeps a list's last row clear of the floating footer. */
export function useFooterClearance(): number {
  return useFooterOffset() + FOOTER_HEIGHT + GUTTER;
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FOOTER_HEIGHT, GUTTER } from '../theme/measures';

/** Whether the window, not the device, has room for a tablet layout. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 700 && Math.min(width, height) >= 500;
}

/** The distance from the window's bottom edge to the floating footer. */
export function useFooterOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - 8, 12);
}

/** The bottom padding that keeps a list's last row clear of the floating footer. */
export function useFooterClearance(): number {
  return useFooterOffset() + FOOTER_HEIGHT + GUTTER;
}

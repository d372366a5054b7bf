import { useWindowDimensions } from 'react-native';

import { useIsWide } from '../../../hooks/useLayout';
import { useStoredValue } from '../../../store/hooks';
import { LIST_WIDTH, useIsBesideList } from '../SplitView';

/** Below this width, a column holds too few characters to read code. */
const MIN_SIDE_BY_SIDE_WIDTH = 640;

/** Whether the window has room for a list and for both columns of a diff. */
export function useHasRoomForList(): boolean {
  const { width } = useWindowDimensions();
  return useIsWide() && width >= LIST_WIDTH + MIN_SIDE_BY_SIDE_WIDTH;
}

export function useDiffPreferences() {
  const isWide = useIsWide();
  const hasRoomForList = useHasRoomForList();
  const canBeSideBySide = useIsBesideList() ? hasRoomForList : isWide;
  const [isWrapped, setIsWrapped] = useStoredValue('device', 'diffIsWrapped', true);
  const [prefersSideBySide, setPrefersSideBySide] = useStoredValue(
    'device',
    'diffIsSideBySide',
    true,
  );
  return {
    canBeSideBySide,
    isSideBySide: canBeSideBySide && prefersSideBySide,
    isWrapped,
    toggleSideBySide: () => setPrefersSideBySide(!prefersSideBySide),
    toggleWrapping: () => setIsWrapped(!isWrapped),
  };
}

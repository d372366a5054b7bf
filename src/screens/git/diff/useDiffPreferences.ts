import { useIsWide } from '../../../hooks/useLayout';
import { useStoredValue } from '../../../store/hooks';

export function useDiffPreferences() {
  const canBeSideBySide = useIsWide();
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

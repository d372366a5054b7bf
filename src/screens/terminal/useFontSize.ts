import { useWindowDimensions } from 'react-native';

import type { MenuItem } from '../../components/overlays/OverlayContext';
import { useStoredValue } from '../../store/hooks';
import { TEXT_STYLES } from '../../theme/measures';

const FONT_SIZES = [8, 10, 12, 14, 16, 18, 21, 24];

/** The terminal's font size, which follows the system's text size until the user changes it. */
export function useFontSize(): { fontSize: number; fontSizeItems: MenuItem[] } {
  const systemSize = Math.round(TEXT_STYLES.code.fontSize * useWindowDimensions().fontScale);
  const [fontSize, setFontSize] = useStoredValue('device', 'terminal.fontSize', systemSize);
  const largerSize = FONT_SIZES.find(size => size > fontSize);
  const smallerSize = FONT_SIZES.filter(size => size < fontSize).at(-1);
  const createItem = (label: string, icon: MenuItem['icon'], size?: number): MenuItem => ({
    label,
    icon,
    isDisabled: size === undefined,
    onPress: () => setFontSize(size),
  });
  return {
    fontSize,
    fontSizeItems: [
      createItem('Larger text', 'add-circle-outline', largerSize),
      createItem('Smaller text', 'remove-circle-outline', smallerSize),
    ],
  };
}

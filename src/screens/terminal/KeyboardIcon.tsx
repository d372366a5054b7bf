import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorName } from '../../theme/palette';
import { usePalette } from '../../theme/useTheme';

/** Ionicons has no keyboard, and iOS draws the ⌨ character as an emoji. */
export function KeyboardIcon({ color }: { color: ColorName }) {
  const stroke = usePalette()[color];
  return (
    <Svg width={24} height={24} viewBox="0 0 24 24" fill="none" stroke={stroke} aria-hidden>
      <Rect x={1.5} y={5} width={21} height={14} rx={2.5} strokeWidth={1.5} />
      <Path
        d="M6 9h.1M10 9h.1M14 9h.1M18 9h.1M6 12h.1M10 12h.1M14 12h.1M18 12h.1M8 15.5h8"
        strokeWidth={1.7}
        strokeLinecap="round"
      />
    </Svg>
  );
}

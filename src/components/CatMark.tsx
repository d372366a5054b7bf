import Svg, { Path } from 'react-native-svg';

import { CAT_MARK_PATH } from '../theme/catMark';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/useTheme';

export function CatMark({ size, color = 'primary' }: { size: number; color?: ColorName }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={CAT_MARK_PATH} fill={usePalette()[color]} fillRule="evenodd" />
    </Svg>
  );
}

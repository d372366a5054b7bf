import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/useTheme';

export type IconName = IoniconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

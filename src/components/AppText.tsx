import { Text, type TextProps } from 'react-native';

import { TEXT_STYLES } from '../theme/measures';
import type { ColorName } from '../theme/palette';
import { usePalette } from '../theme/useTheme';

type AppTextProps = TextProps & { variant?: keyof typeof TEXT_STYLES; color?: ColorName };

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const palette = usePalette();
  return <Text {...props} style={[TEXT_STYLES[variant], { color: palette[color] }, style]} />;
}

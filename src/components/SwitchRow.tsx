import { Switch } from 'react-native';

import { usePalette } from '../theme/useTheme';
import type { IconName } from './Icon';
import { Row } from './Row';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Row
      {...rowProps}
      accessory={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: palette.mutedText, true: palette.success }}
          thumbColor={palette.onUserBubble}
        />
      }
    />
  );
}

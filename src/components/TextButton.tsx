import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../theme/measures';
import type { ColorName } from '../theme/palette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type TextButtonProps = { label: string; onPress(): void; color?: ColorName; isDisabled?: boolean };

export function TextButton({ label, onPress, color = 'link', isDisabled }: TextButtonProps) {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.button}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

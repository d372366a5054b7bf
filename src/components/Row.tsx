import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type RowProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  iconColor?: ColorName;
  /** A value or a control at the trailing edge. It replaces a pressable row's chevron. */
  accessory?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
};

export function Row({
  title,
  subtitle,
  titleColor,
  icon,
  iconColor = titleColor,
  onPress,
  isDisabled,
  accessory = onPress && <Icon name="chevron-forward" size={16} color="mutedText" />,
}: RowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.texts}>
        <AppText color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="metadata" color="mutedText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {accessory}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});

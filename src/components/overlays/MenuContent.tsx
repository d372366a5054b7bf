import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Row';
import type { Menu } from './OverlayContext';

export function MenuContent({ title, items, onClose }: Menu & { onClose(): void }) {
  return (
    <View style={styles.content}>
      {title ? (
        <AppText variant="label" color="mutedText" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {items.map(item => (
        <Row
          key={item.label}
          title={item.label}
          subtitle={item.detail}
          icon={item.icon}
          titleColor={item.isDestructive ? 'danger' : 'text'}
          isDisabled={item.isDisabled}
          accessory={null}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 8, paddingVertical: 12 },
  title: { paddingHorizontal: 14, paddingVertical: 8 },
});

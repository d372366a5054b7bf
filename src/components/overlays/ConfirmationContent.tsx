import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import type { Confirmation } from './OverlayContext';

export function ConfirmationContent({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onAnswer,
}: Confirmation & { onAnswer(isConfirmed: boolean): void }) {
  return (
    <View style={styles.content}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message ? <AppText color="mutedText">{message}</AppText> : null}
      <View style={styles.buttons}>
        <Button
          label={cancelLabel}
          variant="secondary"
          size="large"
          onPress={() => onAnswer(false)}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="large"
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, padding: 20, paddingTop: 24 },
  buttons: { flexDirection: 'row', gap: 10, marginTop: 14 },
  button: { flex: 1 },
});

import { StyleSheet, Text, TextInput, View } from 'react-native';

import type { QrScannerProps } from '../../src/platform/services';

/** Stands in for the camera: submitting text scans it. */
export function FakeQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  return (
    <View style={styles.container}>
      <TextInput
        aria-label="QR code content"
        placeholder="moggy://pair?url=…&code=…"
        placeholderTextColor="silver"
        onSubmitEditing={event => onScan(event.nativeEvent.text)}
        style={styles.text}
      />
      <Text role="button" onPress={() => onUnavailable('denied')} style={styles.text}>
        Deny the camera
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: 16, backgroundColor: 'black' },
  text: { color: 'white', textAlign: 'center' },
});

import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { parsePairingLink } from '../../api/hostAddress';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useServices } from '../../platform/ServicesContext';
import { RADII } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';

type ScannerState = 'closed' | 'scanning' | 'wrong_code' | 'denied' | 'no_camera';

export function PairingScanner({ onLink }: { onLink(link: { url: string; code: string }): void }) {
  const styles = useStyles();
  const { QrScanner, haptics, openSystemSettings } = useServices();
  const [state, setState] = useState<ScannerState>('closed');
  // The camera reports a code for every frame, but a pairing code works only once.
  const hasScannedRef = useRef(false);
  const isScanning = state === 'scanning' || state === 'wrong_code';

  function toggleScanner() {
    Keyboard.dismiss();
    hasScannedRef.current = false;
    setState(isScanning ? 'closed' : 'scanning');
  }

  function handleScan(content: string) {
    if (hasScannedRef.current) {
      return;
    }
    const link = parsePairingLink(content);
    setState(link ? 'closed' : 'wrong_code');
    if (link) {
      hasScannedRef.current = true;
      haptics.playLightImpact();
      onLink(link);
    }
  }

  return (
    <View style={styles.container}>
      {isScanning && (
        <View style={styles.viewfinder}>
          <QrScanner onScan={handleScan} onUnavailable={setState} />
          <View style={styles.target} />
        </View>
      )}
      {state === 'wrong_code' && (
        <AppText role="alert" variant="detail" color="danger" style={styles.centered}>
          That isn’t a Moggy code. Scan the one from “moggy pair”.
        </AppText>
      )}
      {(state === 'denied' || state === 'no_camera') && (
        <Callout
          color="waiting"
          icon="camera-outline"
          title={state === 'denied' ? 'Camera access is off' : 'The camera isn’t available'}
          message="You can still type the address and the code below."
        >
          {state === 'denied' && (
            <Button
              label="Open Settings"
              onPress={openSystemSettings}
              style={styles.settingsButton}
            />
          )}
        </Callout>
      )}
      <Button
        label={isScanning ? 'Stop scanning' : 'Scan the QR code'}
        icon={isScanning ? 'close' : 'qr-code-outline'}
        variant="secondary"
        size="large"
        onPress={toggleScanner}
      />
      <AppText variant="metadata" color="mutedText" style={styles.centered}>
        or type what it shows
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  container: { gap: 14 },
  viewfinder: {
    height: 280,
    overflow: 'hidden',
    borderRadius: RADII.window,
    backgroundColor: palette.userBubble,
  },
  target: {
    position: 'absolute',
    top: 40,
    width: 200,
    height: 200,
    alignSelf: 'center',
    borderWidth: 2,
    borderColor: palette.onUserBubble,
    borderRadius: RADII.window,
    pointerEvents: 'none',
  },
  settingsButton: { marginTop: 6 },
  centered: { textAlign: 'center' },
}));

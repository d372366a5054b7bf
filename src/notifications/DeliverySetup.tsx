import { useCallback, useEffect, useEffectEvent } from 'react';

import { useOverlays } from '../components/overlays/OverlayContext';
import { useServices } from '../platform/ServicesContext';
import { storedHasAskedPermission, storedSettings } from './storedValues';
import { useForegroundEffect } from './useForegroundEffect';
import { usePermission } from './usePermission';

/** Asks for permission once after pairing, and runs background delivery while it has a use. */
export function DeliverySetup() {
  const { backgroundDelivery } = useServices();
  const { askConfirmation } = useOverlays();
  const { permission, requestPermission } = usePermission();
  const [hasAsked, setHasAsked] = storedHasAskedPermission.useValue();
  const [settings] = storedSettings.useValue();

  const askPermission = useEffectEvent(async () => {
    setHasAsked(true);
    const isConfirmed = await askConfirmation({
      title: 'Know when an agent needs you',
      message:
        'Moggy can notify you when work is proposed, blocked, waiting or finished. Your computer encrypts each notification for this device alone.',
      confirmLabel: 'Turn on',
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (isConfirmed) {
      await requestPermission();
    }
  });
  useEffect(() => {
    if (!hasAsked && permission !== null && permission !== 'granted') {
      askPermission();
    }
  }, [hasAsked, permission]);

  // A new pairing has every kind switched on.
  const hasEnabledKind = settings === null || Object.values(settings.preferences).includes(true);
  // Android may refuse to start the service from the background, so each return repeats the call.
  useForegroundEffect(
    useCallback(() => {
      if (permission !== null) {
        backgroundDelivery.setEnabled(permission === 'granted' && hasEnabledKind);
      }
    }, [backgroundDelivery, permission, hasEnabledKind]),
  );
  return null;
}

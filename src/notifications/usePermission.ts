import { useCallback } from 'react';

import { useServices } from '../platform/ServicesContext';
import { storedPermission } from './storedValues';
import { useForegroundEffect } from './useForegroundEffect';

/** `permission` is null until it is known, and follows changes made in the system's settings. */
export function usePermission() {
  const { notificationCenter } = useServices();
  const [permission, setPermission] = storedPermission.useValue();
  useForegroundEffect(
    useCallback(
      async () => setPermission(await notificationCenter.getPermission()),
      [notificationCenter, setPermission],
    ),
  );
  const requestPermission = async () => setPermission(await notificationCenter.requestPermission());
  return { permission, requestPermission };
}

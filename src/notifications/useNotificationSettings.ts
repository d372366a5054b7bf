import { useEffect } from 'react';

import {
  api,
  type NotificationPreferences,
  useGetNotificationSettingsQuery,
  useUpdateNotificationPreferencesMutation,
} from '../api/generated';
import { describeError } from '../api/HostError';
import { useOverlays } from '../components/overlays/OverlayContext';
import { useAppDispatch } from '../store/hooks';
import { storedSettings } from './storedValues';

export type PreferenceName = keyof NotificationPreferences;

/** Returns the host's settings for this device, or their offline copy. */
export function useNotificationSettings() {
  const dispatch = useAppDispatch();
  const { showToast } = useOverlays();
  const { data, error, refetch } = useGetNotificationSettingsQuery();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();
  const [offlineCopy, setOfflineCopy] = storedSettings.useValue();
  useEffect(() => {
    if (data) {
      setOfflineCopy(data);
    }
  }, [data, setOfflineCopy]);

  /** Shows the change at once, and undoes it if the host does not save it. */
  async function setPreference(name: PreferenceName, isEnabled: boolean) {
    const change = dispatch(
      api.util.updateQueryData('getNotificationSettings', undefined, settings => {
        settings.preferences[name] = isEnabled;
      }),
    );
    const result = await updatePreferences({
      notificationPreferencesUpdate: { [name]: isEnabled },
    });
    if (result.error) {
      change.undo();
      showToast(describeError(result.error));
    }
  }

  return { settings: data ?? offlineCopy, isLoaded: !!data, error, refetch, setPreference };
}

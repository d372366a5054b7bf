import type { NotificationSettings } from '../api/generated';
import type { NotificationPermission } from '../platform/notificationServices';
import type { AppStore, RootState } from '../store/createStore';
import { useStoredValue } from '../store/hooks';
import { type ValueScope, valueSlices } from '../store/valueSlices';
import type { AppNotification, CardReference } from './appNotification';

/** Gives screens and background tasks access to the same stored value. */
function defineValue<Value>(scope: ValueScope, name: string, defaultValue: Value) {
  const key = `notifications.${name}`;
  const selectValue = (state: RootState) => (state[scope].values[key] as Value) ?? defaultValue;
  return {
    get: (store: AppStore) => selectValue(store.getState()),
    set(store: AppStore, value: Value) {
      store.dispatch(valueSlices[scope].actions.valueStored({ key, value }));
    },
    useValue: () => useStoredValue(scope, key, defaultValue),
  };
}

/** The active notifications that this device has displayed. */
export const storedDisplayedIds = defineValue<string[]>('cache', 'displayedIds', []);
export const storedSettings = defineValue<NotificationSettings | null>('cache', 'settings', null);
export const storedHasAskedPermission = defineValue('cache', 'hasAskedPermission', false);

/** What the in-app banner announces, oldest first. */
export const storedBanners = defineValue<AppNotification[]>('memory', 'banners', []);
/** The card of a tapped notification, until the navigator has opened it. */
export const storedCardToOpen = defineValue<CardReference | null>('memory', 'cardToOpen', null);
export const storedPermission = defineValue<NotificationPermission | null>(
  'memory',
  'permission',
  null,
);

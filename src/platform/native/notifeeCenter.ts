import notifee, {
  AuthorizationStatus,
  type Event,
  EventType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationCenter, NotificationPermission } from '../notificationServices';
import {
  createNotifeeNotification,
  getAndroidChannel,
  IOS_CATEGORIES,
  readResponse,
} from './notifeeContent';

// Android silently drops an app's new notifications once it shows 50, or 25 on some versions.
const MAX_ANDROID_NOTIFICATION_COUNT = 20;

async function withdrawOldest(): Promise<void> {
  const displayed = await notifee.getDisplayedNotifications();
  const newestFirst = displayed.sort((first, second) => Number(second.date) - Number(first.date));
  const oldestIds = newestFirst.slice(MAX_ANDROID_NOTIFICATION_COUNT).flatMap(({ id }) => id ?? []);
  await notifee.cancelDisplayedNotifications(oldestIds);
}

function convertSettings({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const notifeeCenter: NotificationCenter = {
  getPermission: async () => convertSettings(await notifee.getNotificationSettings()),
  requestPermission: async () => convertSettings(await notifee.requestPermission()),

  async display(notification) {
    if (Platform.OS === 'android') {
      await notifee.createChannel(getAndroidChannel(notification.kind));
      await withdrawOldest();
    }
    await notifee.displayNotification(createNotifeeNotification(notification));
  },
  withdraw: notificationIds => notifee.cancelDisplayedNotifications(notificationIds),
  withdrawAll: () => notifee.cancelDisplayedNotifications(),

  setResponseHandler(handler) {
    async function handleEvent({ type, detail }: Event) {
      const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
      const response = readResponse(detail.notification, detail.pressAction?.id);
      if (isPress && response) {
        await handler(response);
      }
    }
    notifee.setNotificationCategories(IOS_CATEGORIES);
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
    // On Android, the tap that launches the app can precede every listener. Notifee also reports
    // other actions here, after their event, so they would be sent twice.
    notifee.getInitialNotification().then(initial => {
      const response = readResponse(initial?.notification, initial?.pressAction?.id);
      if (response?.actionId === 'open') {
        handler(response);
      }
    });
  },
};

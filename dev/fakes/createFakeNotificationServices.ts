import type { NotificationServices } from '../../src/platform/notificationServices';

export function createFakeNotificationServices(): NotificationServices {
  return {};
}

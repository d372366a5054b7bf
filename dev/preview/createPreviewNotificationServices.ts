import type { NotificationServices } from '../../src/platform/notificationServices';

export function createPreviewNotificationServices(): NotificationServices {
  return {};
}

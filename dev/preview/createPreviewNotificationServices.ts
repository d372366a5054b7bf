import { createSocketPushGateway } from '../../src/notifications/createSocketPushGateway';
import type {
  NotificationPermission,
  NotificationServices,
} from '../../src/platform/notificationServices';
import { FakeBackgroundDelivery } from '../fakes/FakeBackgroundDelivery';
import { FakeNotificationCenter } from '../fakes/FakeNotificationCenter';
import { renderNotificationTray } from './renderNotificationTray';

/**
 * A hidden tab counts as the background. The query parameters `notifications` (granted, denied or
 * undetermined) and `delivery` (refresh or connection) simulate other phones.
 */
export function createPreviewNotificationServices(): NotificationServices {
  const query = new URLSearchParams(location.search);
  const center: FakeNotificationCenter = new FakeNotificationCenter(() =>
    renderNotificationTray(center),
  );
  center.permission = (query.get('notifications') ?? 'granted') as NotificationPermission;
  const mode = query.get('delivery') === 'connection' ? 'connection' : 'refresh';
  return {
    notificationCenter: center,
    backgroundDelivery: new FakeBackgroundDelivery(mode),
    createPushGateway: createSocketPushGateway,
  };
}

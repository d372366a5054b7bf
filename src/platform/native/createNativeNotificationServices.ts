import { Platform } from 'react-native';

import { createSocketPushGateway } from '../../notifications/createSocketPushGateway';
import type { NotificationServices } from '../notificationServices';
import { androidBackgroundDelivery, iosBackgroundDelivery } from './backgroundDelivery';
import { notifeeCenter } from './notifeeCenter';

export function createNativeNotificationServices(): NotificationServices {
  return {
    notificationCenter: notifeeCenter,
    backgroundDelivery:
      Platform.OS === 'android' ? androidBackgroundDelivery : iosBackgroundDelivery,
    createPushGateway: createSocketPushGateway,
  };
}

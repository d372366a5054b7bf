import { FakeBackgroundDelivery } from './FakeBackgroundDelivery';
import { FakeNotificationCenter } from './FakeNotificationCenter';
import { FakePushGateway } from './FakePushGateway';

export function createFakeNotificationServices() {
  const pushGateway = new FakePushGateway();
  return {
    notificationCenter: new FakeNotificationCenter(),
    backgroundDelivery: new FakeBackgroundDelivery(),
    createPushGateway: () => pushGateway,
  };
}

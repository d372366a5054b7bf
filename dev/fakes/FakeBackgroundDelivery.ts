import type { BackgroundDelivery } from '../../src/platform/notificationServices';

export class FakeBackgroundDelivery implements BackgroundDelivery {
  isEnabled = false;
  /** Runs a background refresh. */
  wakeApp = async () => {};

  constructor(readonly mode: BackgroundDelivery['mode'] = 'refresh') {}

  async setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }

  setWakeHandler(handler: () => Promise<void>) {
    this.wakeApp = handler;
  }

  async isBatteryOptimized() {
    return this.mode === 'connection';
  }

  openBatterySettings() {}
}

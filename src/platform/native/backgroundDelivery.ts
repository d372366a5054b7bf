import notifee from '@notifee/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundDelivery } from '../notificationServices';

/** ConnectionService.kt starts this task. */
const CONNECTION_TASK_NAME = 'MoggyConnection';
const REFRESH_CONFIG = {
  minimumFetchInterval: 15,
  // These three apply only to Android.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

let handleWake: () => Promise<void>;

async function runRefresh(taskId: string): Promise<void> {
  try {
    await handleWake();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

async function scheduleRefresh(): Promise<void> {
  // It rejects if the user has switched off Background App Refresh; opening the app catches up.
  await BackgroundFetch.configure(REFRESH_CONFIG, runRefresh, BackgroundFetch.finish).catch(
    () => undefined,
  );
}

export const iosBackgroundDelivery: BackgroundDelivery = {
  mode: 'refresh',
  // iOS schedules refreshes by itself, and an unpaired app finishes each one at once.
  setEnabled: async () => {},
  setWakeHandler(handler) {
    handleWake = handler;
    scheduleRefresh();
  },
  isBatteryOptimized: async () => false,
  openBatterySettings: () => {},
};

export const androidBackgroundDelivery: BackgroundDelivery = {
  mode: 'connection',
  async setEnabled(isEnabled) {
    NativeModules.ConnectionService.setEnabled(isEnabled);
    // The service holds no wake lock, so in deep sleep the refresh is what reopens a dead socket.
    await (isEnabled ? scheduleRefresh() : BackgroundFetch.stop());
  },
  setWakeHandler(handler) {
    handleWake = handler;
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runRefresh(taskId),
    );
    AppRegistry.registerHeadlessTask(CONNECTION_TASK_NAME, () => async () => {
      await handler();
      // Timers run in the background only during a task. The service ends this one when it stops.
      await new Promise(() => {});
    });
  },
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
};

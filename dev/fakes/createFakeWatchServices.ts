import type { WatchServices } from '../../src/platform/watchServices';

export function createFakeWatchServices(): WatchServices {
  return {};
}

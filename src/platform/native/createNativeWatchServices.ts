import type { WatchServices } from '../watchServices';

export function createNativeWatchServices(): WatchServices {
  return {};
}

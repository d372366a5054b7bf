import type { WatchServices } from '../watchServices';

/** Wear OS mirrors the notifications and their actions, and needs no bridge. */
export function createNativeWatchServices(): WatchServices {
  return {};
}

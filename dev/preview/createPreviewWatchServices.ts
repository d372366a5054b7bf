import type { WatchServices } from '../../src/platform/watchServices';
import { FakeWatchBridge } from '../fakes/FakeWatchBridge';

declare global {
  interface Window {
    watchBridge: FakeWatchBridge;
  }
}

/** The browser's console and the end-to-end tests play the watch through `window.watchBridge`. */
export function createPreviewWatchServices(): WatchServices {
  window.watchBridge = new FakeWatchBridge();
  return { watchBridge: window.watchBridge };
}

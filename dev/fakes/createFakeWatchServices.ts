import type { WatchServices } from '../../src/platform/watchServices';
import { FakeWatchBridge } from './FakeWatchBridge';

export function createFakeWatchServices(): WatchServices {
  return { watchBridge: new FakeWatchBridge() };
}

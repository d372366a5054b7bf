import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import type { WatchServices } from '../watchServices';

/** One string survives the trip: a property list has no null, and the library overwrites `id`. */
type Payload = { json: string };

export function createNativeWatchServices(): WatchServices {
  return {
    watchBridge: {
      setRequestHandler(handleRequest) {
        watchEvents.addListener<Payload, Payload>('message', async ({ json }, sendReply) => {
          sendReply?.({ json: await handleRequest(json) });
        });
      },
      updateContext: json => updateApplicationContext({ json }),
    },
  };
}

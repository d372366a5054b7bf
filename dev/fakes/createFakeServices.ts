import axios, { AxiosError } from 'axios';

import type { KeyValueStore, Services } from '../../src/platform/services';
import { createFakeAssistantServices } from './createFakeAssistantServices';
import { createFakeNotificationServices } from './createFakeNotificationServices';
import { createFakeWatchServices } from './createFakeWatchServices';
import { FakeQrScanner } from './FakeQrScanner';
import { FakeWebViewHost } from './FakeWebViewHost';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/** Returns in-memory services that reach no host. The preview and tests override what they need. */
export function createFakeServices(): Services {
  let clipboardText = '';
  return {
    ...createFakeAssistantServices(),
    ...createFakeNotificationServices(),
    ...createFakeWatchServices(),
    deviceName: 'Test phone',
    http: axios.create({
      adapter: () => Promise.reject(new AxiosError('No network', AxiosError.ERR_NETWORK)),
    }),
    createSocket: url => {
      throw new Error(`No network for ${url}`);
    },
    storage: createMemoryStore(),
    secureStore: createMemoryStore(),
    generateKeyPair: async () => ({ publicKey: 'fake public key', privateKey: 'fake private key' }),
    haptics: { playLightImpact: () => {}, playSuccess: () => {} },
    clipboard: {
      readText: async () => clipboardText,
      writeText: text => {
        clipboardText = text;
      },
    },
    openSystemSettings: () => {},
    QrScanner: FakeQrScanner,
    WebViewHost: FakeWebViewHost,
  };
}

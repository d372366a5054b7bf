import axios, { AxiosError } from 'axios';

import { generateKeyPair } from '../../src/platform/keyPair';
import type { KeyValueStore, Services } from '../../src/platform/services';
import { createFakeServices } from '../fakes/createFakeServices';
import { createPreviewAssistantServices } from './createPreviewAssistantServices';
import { createPreviewNotificationServices } from './createPreviewNotificationServices';
import { createPreviewWatchServices } from './createPreviewWatchServices';
import { PreviewWebViewHost } from './PreviewWebViewHost';

const LOOPBACK_URL = /^(?:http|ws):\/\/(?:127\.0\.0\.1|localhost):(\d+)/;

/** Returns the path of `url` on the preview server's proxy, which reaches only this computer. */
function getProxyPath(url: string): string {
  if (!LOOPBACK_URL.test(url)) {
    throw new AxiosError(`The preview cannot reach ${url}`, AxiosError.ERR_NETWORK);
  }
  return url.replace(LOOPBACK_URL, '/loopback/$1');
}

function createLocalStore(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

export function createPreviewServices(): Services {
  const http = axios.create();
  http.interceptors.request.use(config => ({ ...config, baseURL: getProxyPath(config.baseURL!) }));
  return {
    ...createFakeServices(),
    ...createPreviewAssistantServices(),
    ...createPreviewNotificationServices(),
    ...createPreviewWatchServices(),
    deviceName: 'Browser preview',
    http,
    createSocket: (url, token) => new WebSocket(getProxyPath(url), ['bearer', token]),
    storage: createLocalStore('storage:'),
    secureStore: createLocalStore('secure:'),
    generateKeyPair,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => navigator.clipboard.writeText(text),
    },
    WebViewHost: PreviewWebViewHost,
  };
}

import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { AssistantServices } from './assistantServices';
import type { KeyPair } from './keyPair';
import type { NotificationServices } from './notificationServices';
import type { WatchServices } from './watchServices';
import type { WebViewHostProps } from './webViewHost';

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type QrScannerProps = {
  onScan(content: string): void;
  onUnavailable(cause: 'denied' | 'no_camera'): void;
};

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = CoreServices & AssistantServices & NotificationServices & WatchServices;

type CoreServices = {
  deviceName: string;
  http: AxiosInstance;
  createSocket(url: string, token: string): WebSocket;
  storage: KeyValueStore;
  secureStore: KeyValueStore;
  generateKeyPair(): Promise<KeyPair>;
  haptics: { playLightImpact(): void; playSuccess(): void };
  clipboard: { readText(): Promise<string>; writeText(text: string): void };
  openSystemSettings(): void;
  QrScanner: ComponentType<QrScannerProps>;
  WebViewHost: ComponentType<WebViewHostProps>;
};

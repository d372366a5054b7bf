import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import { Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { createChunkedStore } from '../createChunkedStore';
import { generateKeyPair } from '../keyPair';
import type { Services } from '../services';
import { createNativeAssistantServices } from './createNativeAssistantServices';
import { createNativeNotificationServices } from './createNativeNotificationServices';
import { createNativeWatchServices } from './createNativeWatchServices';
import { keychainStore } from './keychainStore';
import { NativeQrScanner } from './NativeQrScanner';
import { NativeWebViewHost } from './NativeWebViewHost';

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createNativeServices(): Services {
  return {
    ...createNativeAssistantServices(),
    ...createNativeNotificationServices(),
    ...createNativeWatchServices(),
    deviceName: getDeviceName(),
    http: axios.create(),
    createSocket: (url, token) =>
      new WebSocket(url, undefined, { headers: { Authorization: `Bearer ${token}` } }),
    storage: createChunkedStore(createAsyncStorage('moggy')),
    secureStore: keychainStore,
    generateKeyPair,
    haptics: {
      playLightImpact: () => trigger('impactLight'),
      playSuccess: () => trigger('notificationSuccess'),
    },
    clipboard: {
      readText: () => Clipboard.getString(),
      writeText: text => Clipboard.setString(text),
    },
    openSystemSettings: () => Linking.openSettings(),
    QrScanner: NativeQrScanner,
    WebViewHost: NativeWebViewHost,
  };
}

import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type WebViewHandle = { postMessage(data: string): void };

export type WebViewHostProps = {
  ref?: Ref<WebViewHandle>;
  /** A self-contained page. It loads again if the system ends the WebView's process. */
  html: string;
  label: string;
  style?: StyleProp<ViewStyle>;
  /** False for a page that handles all scrolling itself. */
  isScrollEnabled?: boolean;
  onMessage(data: string): void;
};

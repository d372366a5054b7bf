import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import type { WebViewHostProps } from '../../src/platform/webViewHost';

const FRAME_STYLE = { width: '100%', height: '100%', border: 0, colorScheme: 'normal' };
// The object that react-native-webview gives to a page.
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: data => parent.postMessage(data, "*") };</script>';

export function PreviewWebViewHost({ ref, html, label, style, onMessage }: WebViewHostProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: data => frameRef.current?.contentWindow?.postMessage(data, '*'),
  }));
  // A small page reports that it is ready before passive effects run.
  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);
  return (
    <View style={style}>
      <iframe
        ref={frameRef}
        title={label}
        sandbox="allow-scripts"
        srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
        style={FRAME_STYLE}
      />
    </View>
  );
}

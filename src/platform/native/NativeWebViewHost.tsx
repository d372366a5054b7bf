import { useImperativeHandle, useMemo, useReducer, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { WebViewHostProps } from '../webViewHost';

// With a narrower list, the library hands every other URL to the system browser.
const ALL_ORIGINS = ['*'];

export function NativeWebViewHost({
  ref,
  html,
  label,
  style,
  isScrollEnabled = true,
  onMessage,
}: WebViewHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [instanceNumber, replaceInstance] = useReducer((number: number) => number + 1, 0);
  const source = useMemo(() => ({ html }), [html]);
  useImperativeHandle(ref, () => ({ postMessage: data => webViewRef.current?.postMessage(data) }));
  return (
    <WebView
      key={instanceNumber}
      ref={webViewRef}
      accessibilityLabel={label}
      source={source}
      containerStyle={style}
      style={styles.page}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceInstance}
      onRenderProcessGone={replaceInstance}
      scrollEnabled={isScrollEnabled}
      automaticallyAdjustContentInsets={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The pages apply the system's text size themselves. Android would apply it a second time.
      textZoom={100}
      hideKeyboardAccessoryView
      overScrollMode="never"
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });

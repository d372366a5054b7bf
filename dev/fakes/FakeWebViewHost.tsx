import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { WebViewHostProps } from '../../src/platform/webViewHost';

/** Runs no page. Pages are tested in Chromium. */
export function FakeWebViewHost({ ref, label, style }: WebViewHostProps) {
  useImperativeHandle(ref, () => ({ postMessage: () => {} }));
  return <View aria-label={label} style={style} />;
}

import {
  type Ref,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../platform/ServicesContext';
import type { WebViewHandle, WebViewHostProps } from '../platform/webViewHost';
import { useIsDark, usePalette } from '../theme/useTheme';
import type { PageEnvelope } from './webViewProtocol';

export type PageHandle<ToPage> = { send(message: ToPage): void };

type WebViewPageProps<ToPage, FromPage> = Omit<WebViewHostProps, 'ref' | 'onMessage'> & {
  ref?: Ref<PageHandle<ToPage>>;
  /**
   * Called after every load, also when the system has restarted the WebView. Send the page its
   * whole state here: messages sent before the first load are dropped.
   */
  onReady(): void;
  onMessage(message: FromPage): void;
};

/** A page from webviews/, with typed messages and the app's theme. */
export function WebViewPage<ToPage, FromPage>({
  ref,
  onReady,
  onMessage,
  ...hostProps
}: WebViewPageProps<ToPage, FromPage>) {
  const { WebViewHost } = useServices();
  const hostRef = useRef<WebViewHandle>(null);
  const isReadyRef = useRef(false);
  const palette = usePalette();
  const isDark = useIsDark();
  const { fontScale } = useWindowDimensions();

  const postEnvelope = useCallback((envelope: PageEnvelope<ToPage>) => {
    if (isReadyRef.current) {
      hostRef.current?.postMessage(JSON.stringify(envelope));
    }
  }, []);

  const postTheme = () => postEnvelope({ kind: 'theme', theme: { palette, isDark, fontScale } });
  const handleThemeChange = useEffectEvent(postTheme);
  useEffect(() => handleThemeChange(), [isDark, fontScale]);
  useImperativeHandle(
    ref,
    () => ({ send: message => postEnvelope({ kind: 'message', message }) }),
    [postEnvelope],
  );

  function handleMessage(data: string) {
    const envelope: PageEnvelope<FromPage> = JSON.parse(data);
    if (envelope.kind === 'ready') {
      isReadyRef.current = true;
      postTheme();
      onReady();
    } else if (envelope.kind === 'message') {
      onMessage(envelope.message);
    }
  }

  return <WebViewHost {...hostProps} ref={hostRef} onMessage={handleMessage} />;
}

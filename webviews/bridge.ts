/** The page's side of `WebViewPage`. */
import './base.css';

import type { PageEnvelope, PageTheme } from '../src/components/webViewProtocol';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
}

type PageHandlers<Incoming> = {
  onMessage(message: Incoming): void;
  onTheme?(theme: PageTheme): void;
};

/** Exposes each palette entry as a CSS variable: `mutedText` becomes `--mutedText`. */
function applyTheme({ palette, isDark, fontScale }: PageTheme): void {
  const root = document.documentElement;
  for (const [name, color] of Object.entries(palette)) {
    root.style.setProperty(`--${name}`, color);
  }
  root.style.setProperty('--fontScale', String(fontScale));
  root.dataset.theme = isDark ? 'dark' : 'light';
}

/** Starts receiving messages, tells the app that the page is ready, and returns `send`. */
export function connectPage<Incoming, Outgoing>(
  handlers: PageHandlers<Incoming>,
): (message: Outgoing) => void {
  function handleEvent(event: MessageEvent<string>) {
    const envelope: PageEnvelope<Incoming> = JSON.parse(event.data);
    if (envelope.kind === 'theme') {
      applyTheme(envelope.theme);
      handlers.onTheme?.(envelope.theme);
    } else if (envelope.kind === 'message') {
      handlers.onMessage(envelope.message);
    }
  }
  function postEnvelope(envelope: PageEnvelope<Outgoing>) {
    window.ReactNativeWebView.postMessage(JSON.stringify(envelope));
  }
  // iOS dispatches on the window and Android on the document. The capture phase sees both.
  window.addEventListener('message', handleEvent, true);
  postEnvelope({ kind: 'ready' });
  return message => postEnvelope({ kind: 'message', message });
}

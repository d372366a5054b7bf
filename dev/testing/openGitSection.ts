import { Dimensions } from 'react-native';

import { createDemoTransport } from '../../src/demo/createDemoTransport';
import type { DemoHost } from '../../src/demo/DemoHost';
import { renderPairedApp } from './renderApp';

// Jest's default window is wide enough for the tablet layout.
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Renders the paired app on a phone and opens the Git section of billing-api. */
export async function openGitSection(host?: DemoHost) {
  Dimensions.set({ window: PHONE_WINDOW });
  const app = await renderPairedApp(host);
  await app.tap(/^billing-api,/);
  await app.tap('Git', 'tab');
  return app;
}

/** Returns a demo host whose answer to `url` is the demo's own, overridden by `fields`. */
export function createHostWith<Response>(url: string, fields: Partial<Response>): DemoHost {
  const host = createDemoTransport();
  const unchangedHost = createDemoTransport();
  host.addRoute('GET', url, async ({ params }) => ({
    ...(await unchangedHost.request<Response>({ url, params })),
    ...fields,
  }));
  return host;
}

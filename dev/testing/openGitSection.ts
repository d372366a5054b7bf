import { createDemoTransport } from '../../src/demo/createDemoTransport';
import type { DemoHost } from '../../src/demo/DemoHost';
import { renderPairedApp } from './renderApp';

/** Renders the paired app on `host` and opens the Git section of its first project. */
export async function openGitSection(host?: DemoHost) {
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

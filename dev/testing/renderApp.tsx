import { act, render, screen, userEvent } from '@testing-library/react-native';
import axios, { AxiosError, type AxiosAdapter } from 'axios';

import { isHostError } from '../../src/api/HostError';
import type { TransportSocket } from '../../src/api/transport';
import { App } from '../../src/App';
import { createDemoTransport } from '../../src/demo/createDemoTransport';
import type { DemoHost } from '../../src/demo/DemoHost';
import type { Services } from '../../src/platform/services';
import { type Pairing, PAIRING_KEY } from '../../src/session/pairing';
import { startApp } from '../../src/startApp';
import { createFakeServices } from '../fakes/createFakeServices';

export const TEST_PAIRING: Pairing = {
  version: 1,
  baseUrl: 'http://127.0.0.1:6649',
  hostName: 'test-computer',
  hostPublicKey: 'host public key',
  deviceId: '0123456789abcdef0123456789abcdef',
  deviceToken: 'device token',
  devicePrivateKey: 'device private key',
  pairedAt: '2027-01-01T10:00:00Z',
};

function createHttpAdapter(host: DemoHost): AxiosAdapter {
  return async config => {
    const { url = '', method = 'get', params, data } = config;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return {
        ...response,
        data: await host.request({ url, method: method.toUpperCase(), params, body }),
      };
    } catch (error) {
      const status = isHostError(error) ? error.status : 500;
      const errorResponse = status ? { ...response, status, data: error } : undefined;
      throw new AxiosError('The request failed', undefined, config, undefined, errorResponse);
    }
  };
}

function createSocket(host: DemoHost): WebSocket {
  const socket: any = {
    send: (data: string) => transportSocket.send(JSON.parse(data)),
    close: () => transportSocket.close(),
  };
  const transportSocket: TransportSocket = host.openSocket({
    onOpen: () => socket.onopen?.(),
    onFrame: frame => socket.onmessage?.({ data: JSON.stringify(frame) }),
    onClose: () => socket.onclose?.(),
  });
  return socket;
}

/** Returns services that are paired with `host`, reached through the real HTTP transport. */
export async function createPairedServices(
  host: DemoHost,
  overrides: Partial<Services> = {},
): Promise<Services> {
  const services = {
    ...createFakeServices(),
    http: axios.create({ adapter: createHttpAdapter(host) }),
    createSocket: () => createSocket(host),
    ...overrides,
  };
  await services.secureStore.setItem(PAIRING_KEY, JSON.stringify(TEST_PAIRING));
  return services;
}

export async function renderApp(services: Services = createFakeServices()) {
  const sessionManager = startApp(services);
  render(<App services={services} sessionManager={sessionManager} />);
  await act(() => jest.advanceTimersByTimeAsync(50));
  const user = userEvent.setup();
  async function tap(name: string | RegExp, role = 'button') {
    await user.press(await screen.findByRole(role, { name }));
  }
  return { services, sessionManager, user, tap };
}

/** Renders the paired app on the demo's data. `host.addRoute` replaces a response. */
export async function renderPairedApp(host = createDemoTransport(), overrides?: Partial<Services>) {
  return { host, ...(await renderApp(await createPairedServices(host, overrides))) };
}

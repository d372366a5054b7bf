import type { Persistor } from 'redux-persist';

import { api } from '../api/generated';
import { HostConnection } from '../api/HostConnection';
import { UNREACHABLE_ERROR } from '../api/HostError';
import { createHostTransport } from '../api/hostTransport';
import type { Transport } from '../api/transport';
import { createDemoTransport } from '../demo/createDemoTransport';
import type { Services } from '../platform/services';
import { type AppStore, createStore, deleteStoredState } from '../store/createStore';
import { synchronizeStore } from '../store/synchronizeStore';
import { generateId } from '../utils/generateId';
import { loadPairing, type Pairing, PAIRING_KEY, pairWithHost } from './pairing';

/** A store and its connection. Each change of mode starts a new session, so no data crosses over. */
export type Session = {
  id: string;
  mode: 'unpaired' | 'paired' | 'demo';
  /** Also present in demo mode if the device is paired. */
  pairing?: Pairing;
  /** The address of the host that has just revoked this device. */
  revokedBaseUrl?: string;
  connection: HostConnection;
  store: AppStore;
  persistor?: Persistor;
};

const UNPAIR_TIMEOUT_MS = 5_000;
const UNPAIRED_TRANSPORT: Transport = {
  request: () => Promise.reject(UNREACHABLE_ERROR),
  openSocket: () => ({ send() {}, close() {} }),
};

/** Owns the current session. It lives outside React, so background tasks share it with the UI. */
export class SessionManager {
  private session?: Session;
  private initialLoad?: Promise<void>;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: Services) {}

  getSession = (): Session | undefined => this.session;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the stored pairing. Later calls share the first one, unless it failed. */
  load(): Promise<void> {
    this.initialLoad ??= loadPairing(this.services.secureStore)
      .then(pairing => this.openPairing(pairing))
      .catch(error => {
        this.initialLoad = undefined;
        throw error;
      });
    return this.initialLoad;
  }

  async pair(baseUrl: string, code: string): Promise<void> {
    const pairing = await pairWithHost(this.services, baseUrl, code);
    await deleteStoredState(this.services.storage, ['board', 'cache']);
    await this.openPairing(pairing);
  }

  /** Deletes the token, the keys and all stored state, and asks the host to forget the device. */
  async unpair(): Promise<void> {
    const pairing = this.session?.pairing;
    await this.close();
    if (pairing) {
      await createHostTransport(this.services, pairing)
        .request({ url: '/device', method: 'DELETE', timeoutMs: UNPAIR_TIMEOUT_MS })
        // The confirmation has told the user how to revoke the device on an unreachable host.
        .catch(() => undefined);
    }
    await this.services.secureStore.removeItem(PAIRING_KEY);
    await deleteStoredState(this.services.storage, ['board', 'cache', 'device']);
    await this.openPairing(undefined);
  }

  async enterDemo(): Promise<void> {
    await this.open({ mode: 'demo', pairing: this.session?.pairing }, createDemoTransport());
  }

  async exitDemo(): Promise<void> {
    await this.openPairing(this.session?.pairing);
  }

  /** Disconnects and writes pending state. */
  async close(): Promise<void> {
    this.session?.connection.stop();
    this.session?.persistor?.pause();
    await this.session?.persistor?.flush();
  }

  private async handleRevocation(revokedBaseUrl: string | undefined): Promise<void> {
    await this.close();
    await this.services.secureStore.removeItem(PAIRING_KEY);
    await deleteStoredState(this.services.storage, ['board', 'cache']);
    await this.open({ mode: 'unpaired', revokedBaseUrl }, UNPAIRED_TRANSPORT);
  }

  private openPairing(pairing: Pairing | undefined): Promise<void> {
    return pairing
      ? this.open({ mode: 'paired', pairing }, createHostTransport(this.services, pairing))
      : this.open({ mode: 'unpaired' }, UNPAIRED_TRANSPORT);
  }

  private async open(
    details: Pick<Session, 'mode' | 'pairing' | 'revokedBaseUrl'>,
    transport: Transport,
  ): Promise<void> {
    await this.close();
    const connection = new HostConnection(transport);
    const storage = details.mode === 'paired' ? this.services.storage : undefined;
    const { store, persistor } = await createStore(connection, storage);
    this.session?.connection.stop();
    this.session = { ...details, id: generateId(), connection, store, persistor };
    this.listeners.forEach(listener => listener());
    if (details.mode === 'unpaired') {
      return;
    }
    synchronizeStore(store, connection);
    connection.addStatusListener(status => {
      if (status === 'revoked') {
        this.handleRevocation(details.pairing?.baseUrl);
      }
    });
    connection.start();
    // This subscription lasts for the session: every screen reads project names and counts.
    store.dispatch(api.endpoints.listProjects.initiate());
  }
}

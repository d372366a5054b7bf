import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { CardRead } from '../../src/api/generated';
import { createDemoTransport } from '../../src/demo/createDemoTransport';
import type { NotificationPayload } from '../../src/notifications/appNotification';
import { PAIRING_KEY } from '../../src/session/pairing';
import { createFakeNotificationServices } from '../fakes/createFakeNotificationServices';
import fixture from '../fixtures/envelopes.json';
import { createPairedServices, TEST_PAIRING } from './renderApp';

export const BLOCKED_CARD_URL = '/cards/upgrade-payments';

export async function flushTasks(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Sets the state and calls the listeners of the current test, as the system would. */
export async function changeAppState(appState: AppStateStatus): Promise<void> {
  AppState.currentState = appState;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  await act(async () => listeners.forEach(([, listener]) => listener(appState)));
  await flushTasks();
}

/** Returns a phone that is paired with the demo's data and has the fake gateway's keys. */
export async function createPhone(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = appState;
  const host = createDemoTransport();
  const fakes = createFakeNotificationServices();
  const services = await createPairedServices(host, fakes);
  const { hostPublicKey, devicePrivateKey } = fixture;
  const pairing = { ...TEST_PAIRING, hostPublicKey, devicePrivateKey };
  await services.secureStore.setItem(PAIRING_KEY, JSON.stringify(pairing));

  const gateway = fakes.createPushGateway();
  const card = await host.request<CardRead>({ url: BLOCKED_CARD_URL });
  const blockedPayload: NotificationPayload = {
    kind: 'blocked',
    title: `Blocked: ${card.title}`,
    subtitle: 'billing-api',
    body: 'The key is missing.',
    card: { id: card.id, projectId: card.projectId, title: card.title, updatedAt: card.updatedAt },
    createdAt: card.updatedAt,
  };
  /** Emits the blocked card's notification, and returns its id and card. */
  async function emitNotification(overrides: Partial<NotificationPayload> = {}) {
    const payload = { ...blockedPayload, ...overrides };
    const envelope = gateway.createEnvelope(payload);
    gateway.emit(envelope);
    await flushTasks();
    return { id: envelope.id, card: payload.card };
  }
  const { notificationCenter: center, backgroundDelivery } = fakes;
  return { host, services, gateway, center, backgroundDelivery, blockedPayload, emitNotification };
}

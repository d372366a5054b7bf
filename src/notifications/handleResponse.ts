import { describeError, getErrorCode } from '../api/HostError';
import { createHostTransport } from '../api/hostTransport';
import type { NotificationResponse } from '../platform/notificationServices';
import type { Services } from '../platform/services';
import type { Pairing } from '../session/pairing';
import type { SessionManager } from '../session/SessionManager';
import { type CardReference, createNotice } from './appNotification';
import { storedCardToOpen } from './storedValues';

// On iOS, Notifee lets the app be suspended 15 s after the action.
const ACTION_TIMEOUT_MS = 10_000;

const FAILURE_MESSAGES: Record<string, string> = {
  // After a timeout, the host may still have applied the action.
  unreachable: 'Your computer didn’t answer. Open Moggy to check the card.',
  unauthorized: 'This computer no longer trusts this device',
};

/** Handles a tap or an action on a system notification, with or without a screen. */
export async function handleResponse(
  services: Services,
  sessionManager: SessionManager,
  response: NotificationResponse,
): Promise<void> {
  await sessionManager.load();
  const pairing = sessionManager.getSession()?.pairing;
  if (pairing === undefined) {
    return;
  }
  if (response.actionId === 'open') {
    await openCard(sessionManager, response.card);
  } else {
    await sendAction(services, pairing, response);
  }
}

async function openCard(sessionManager: SessionManager, card: CardReference): Promise<void> {
  if (sessionManager.getSession()?.mode === 'demo') {
    await sessionManager.exitDemo();
  }
  const session = sessionManager.getSession();
  if (session) {
    storedCardToOpen.set(session.store, card);
  }
}

async function sendAction(
  services: Services,
  pairing: Pairing,
  { actionId, card }: NotificationResponse,
): Promise<void> {
  try {
    // The session's own connection may lead to the demo.
    await createHostTransport(services, pairing).request({
      url: `/cards/${encodeURIComponent(card.id)}/${actionId}`,
      method: 'POST',
      body: { updatedAt: card.updatedAt },
      timeoutMs: ACTION_TIMEOUT_MS,
    });
  } catch (error) {
    const title = `Couldn’t ${actionId}: ${card.title}`;
    const body = FAILURE_MESSAGES[getErrorCode(error) ?? ''] ?? describeError(error);
    const followUp = createNotice(`follow-up-${card.id}`, title, body, card);
    await services.notificationCenter.display(followUp);
  }
}

import { AppState } from 'react-native';

import type { Services } from '../platform/services';
import type { SessionManager } from '../session/SessionManager';
import { handleResponse } from './handleResponse';
import { NotificationInbox } from './NotificationInbox';

/** Receives notifications and handles their actions, also in a launch without a screen. */
export function startNotifications(services: Services, sessionManager: SessionManager): void {
  const { notificationCenter, backgroundDelivery } = services;
  let inbox: NotificationInbox | undefined;

  sessionManager.subscribe(() => {
    const session = sessionManager.getSession();
    inbox = undefined;
    if (session?.pairing === undefined) {
      notificationCenter.withdrawAll();
      backgroundDelivery.setEnabled(false);
    } else if (session.mode === 'paired') {
      inbox = new NotificationInbox(services, session, session.pairing);
    }
  });

  notificationCenter.setResponseHandler(response =>
    handleResponse(services, sessionManager, response),
  );

  backgroundDelivery.setWakeHandler(async () => {
    // The socket of a session that is already open may have died while the app was suspended.
    sessionManager.getSession()?.connection.checkNow();
    await sessionManager.load();
    await inbox?.catchUp();
  });

  // Without permission, notifications wait in the outbox until a banner can show them.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      inbox?.catchUp();
    }
  });
}

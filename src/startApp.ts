import { startNotifications } from './notifications/startNotifications';
import type { Services } from './platform/services';
import { SessionManager } from './session/SessionManager';
import { startWatchCompanion } from './watch/startWatchCompanion';

/** Starts the parts that also run without a screen, as in a background launch. */
export function startApp(services: Services): SessionManager {
  const sessionManager = new SessionManager(services);
  startNotifications(services, sessionManager);
  startWatchCompanion(services, sessionManager);
  return sessionManager;
}

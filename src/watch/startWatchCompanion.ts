import type { Services } from '../platform/services';
import type { SessionManager } from '../session/SessionManager';
import { publishSnapshots } from './publishSnapshots';
import { respondToRequest } from './respondToRequest';

/** Answers the watch app and feeds its complications. The watch never talks to the host itself. */
export function startWatchCompanion(
  { watchBridge }: Services,
  sessionManager: SessionManager,
): void {
  if (watchBridge === undefined) {
    return;
  }
  watchBridge.setRequestHandler(async json =>
    JSON.stringify(await respondToRequest(sessionManager, JSON.parse(json))),
  );

  let stopPublishing: (() => void) | undefined;
  sessionManager.subscribe(() => {
    const session = sessionManager.getSession();
    stopPublishing?.();
    stopPublishing = session && publishSnapshots(watchBridge, session);
  });
}

import { describeError, getErrorCode, UNREACHABLE_ERROR } from '../api/HostError';
import type { SessionManager } from '../session/SessionManager';
import type { WatchError, WatchResponse } from './messages';
import { type RequestHandlers, requestHandlers } from './requestHandlers';

// Shorter than the usual request timeout, because iOS soon suspends an app that the watch woke.
const HOST_TIMEOUT_MS = 8_000;

const ERRORS_BY_CODE: Record<string, WatchError> = {
  unreachable: { computerOffline: {} },
  unauthorized: { notPaired: {} },
  card_stale: { cardChanged: {} },
  card_not_found: { cardChanged: {} },
  invalid_transition: { cardChanged: {} },
};
const LOCKED_ERROR = { failed: { message: 'Unlock your iPhone and try again.' } };

function limitDuration<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(UNREACHABLE_ERROR), HOST_TIMEOUT_MS);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Never rejects for a failed request: the watch waits for exactly one response. */
export async function respondToRequest(
  sessionManager: SessionManager,
  request: Record<string, unknown>,
): Promise<WatchResponse> {
  const [name = ''] = Object.keys(request);
  if (!Object.keys(requestHandlers).includes(name)) {
    return { error: { incompatibleVersion: {} } };
  }
  // The Keychain is unreadable between a restart and the first unlock.
  await sessionManager.load().catch(() => undefined);
  const session = sessionManager.getSession();
  if (session === undefined) {
    return { error: LOCKED_ERROR };
  }
  if (session.mode === 'unpaired' && name !== 'getSnapshot') {
    return { error: { notPaired: {} } };
  }
  const handleRequest = requestHandlers[name as keyof RequestHandlers];
  try {
    return { result: await limitDuration(handleRequest(session, request[name] as never)) };
  } catch (error) {
    const knownError = ERRORS_BY_CODE[getErrorCode(error) ?? ''];
    return { error: knownError ?? { failed: { message: describeError(error) } } };
  }
}

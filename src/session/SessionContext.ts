import { createRequiredContext } from '../utils/createRequiredContext';
import type { Session, SessionManager } from './SessionManager';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');

import type { Services } from '../platform/services';
import type { SessionManager } from '../session/SessionManager';

export function startWatchCompanion(_services: Services, _sessionManager: SessionManager): void {}

import type { Services } from '../platform/services';
import type { SessionManager } from '../session/SessionManager';

export function startNotifications(_services: Services, _sessionManager: SessionManager): void {}

import type { AssistantMessage, CardRead, ProjectRead } from '../../src/api/generated';
import { createCard } from '../../src/demo/board/cardFixtures';
import { createDemoError, DemoHost } from '../../src/demo/DemoHost';
import type { Services } from '../../src/platform/services';
import { SessionManager } from '../../src/session/SessionManager';
import { startWatchCompanion } from '../../src/watch/startWatchCompanion';
import { FakeWatchBridge } from '../fakes/FakeWatchBridge';
import fixture from '../fixtures/watch.json';
import { createPairedServices } from './renderApp';

const { projects, createdAt } = fixture.exchanges.snapshot.response.result;
const UPDATED_AT = new Date(createdAt).toISOString();

export const PROJECTS: ProjectRead[] = projects.map(project => ({
  ...project,
  rootPath: `/code/${project.id}`,
  lastActivityAt: UPDATED_AT,
}));

export function createTestCard(fields: Partial<CardRead> = {}): CardRead {
  const defaults = { id: 'card', projectId: 'billing-api', title: 'Title', ageMinutes: 0 };
  return createCard({ ...defaults, state: 'proposed', updatedAt: UPDATED_AT, ...fields });
}

const CARD_FIELDS: Partial<CardRead>[] = [
  {
    id: 'log-refunds',
    title: 'Log refunds',
    state: 'done',
    agentId: 'codex-1',
    summary: 'All tests pass.',
  },
  { id: 'round-totals', title: 'Round totals', state: 'approved', queueReason: 'Next in line' },
  {
    id: 'retry-webhooks',
    title: 'Retry „Webhooks“ 退款 🐈',
    description: 'A timeout drops the event.\n\n\nRetry five times.',
    createdBy: 'agent',
    proposerName: 'codex-1',
  },
  {
    id: 'index-invoices',
    title: 'Index invoices',
    description: 'The page scans the table.',
    state: 'in_progress',
    agentId: 'codex-1',
  },
  {
    id: 'export-invoices',
    title: 'Export invoices as CSV',
    state: 'in_progress',
    agentId: 'claude-1',
    waitingReason: 'Allow npm install?',
  },
  {
    id: 'upgrade-client',
    title: 'Upgrade the payments client',
    state: 'blocked',
    agentId: 'codex-2',
    blockedReason: 'PAYMENTS_TEST_KEY is not set.',
  },
];

const ANSWERS: Record<string, Partial<AssistantMessage>> = {
  'answer-1': { status: 'sent', text: 'It **needs** `PAYMENTS_TEST_KEY`.' },
  'answer-2': { status: 'failed', failureReason: 'claude is not signed in.' },
};

/** Returns the host behind the responses of dev/fixtures/watch.json. */
export function createFixtureHost(): DemoHost {
  const host = new DemoHost();
  const answer = { id: 'answer-1', status: 'answering', text: '', agentName: 'claude' };
  host.addRoute('GET', '/projects', () => ({ projects: PROJECTS, attentionCards: [] }));
  host.addRoute('GET', '/cards', () => ({
    cards: CARD_FIELDS.map(createTestCard),
    nextCursor: null,
  }));
  for (const path of ['/cards/retry-webhooks/approve', '/cards/upgrade-client/redispatch']) {
    host.addRoute<{}, { updatedAt: string }>('POST', path, ({ body }) => {
      if (body.updatedAt !== UPDATED_AT) {
        throw createDemoError(409, 'card_stale', 'The card changed after the given updatedAt.');
      }
      return createTestCard({ state: 'approved' });
    });
  }
  host.addRoute('POST', '/assistant/messages', () => ({ answer }));
  host.addRoute<{ answerId: string }>('GET', '/assistant/answers/:answerId', ({ params }) => ({
    ...answer,
    ...ANSWERS[params.answerId],
  }));
  return host;
}

/** Starts the companion as a background launch does: paired, with no screen and nothing loaded. */
export async function startWatchTest(host = createFixtureHost(), overrides?: Partial<Services>) {
  jest.setSystemTime(createdAt);
  const bridge = new FakeWatchBridge();
  const services = await createPairedServices(host, { watchBridge: bridge, ...overrides });
  const sessionManager = new SessionManager(services);
  startWatchCompanion(services, sessionManager);

  /** Runs the timers that are due, without advancing the clock. */
  async function settle<Result>(promise: Promise<Result>): Promise<Result> {
    await jest.advanceTimersByTimeAsync(0);
    return promise;
  }
  return {
    host,
    bridge,
    sessionManager,
    settle,
    sendRequest: (request: object) => settle(bridge.sendRequest(request)),
  };
}

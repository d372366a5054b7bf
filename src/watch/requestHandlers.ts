import { api, type AssistantMessage } from '../api/generated';
import type { HostError } from '../api/HostError';
import type { Session } from '../session/SessionManager';
import { createAnswer, createCardList, createSnapshot } from './createPayloads';
import type { Answer, RequestArguments } from './messages';

export type RequestHandlers = {
  [Name in keyof RequestArguments]: (
    session: Session,
    requestArguments: RequestArguments[Name],
  ) => Promise<object>;
};

const { endpoints } = api;
// In the background the socket is closed, so no cached response can be trusted.
const QUERY_OPTIONS = { subscribe: false, forceRefetch: true };
const MUTATION_OPTIONS = { track: false };

function refetchProjects({ store }: Session) {
  return store.dispatch(endpoints.listProjects.initiate(undefined, QUERY_OPTIONS));
}

function unwrapAnswer(message: AssistantMessage): Answer {
  if (message.status === 'failed' || message.status === 'stopped') {
    const reason = message.failureReason ?? 'The answer was stopped.';
    throw { code: 'answer_failed', message: reason } satisfies HostError;
  }
  return createAnswer(message);
}

/** Each handler resolves to the `result` of its response, or rejects with a `HostError`. */
export const requestHandlers: RequestHandlers = {
  async getSnapshot(session) {
    if (session.mode !== 'unpaired') {
      await refetchProjects(session).unwrap();
    }
    return createSnapshot(session);
  },

  async listCards({ store }, { projectId }) {
    const query = endpoints.listCards.initiate({ projectId }, QUERY_OPTIONS);
    return createCardList(await store.dispatch(query).unwrap());
  },

  async performAction(session, { action, cardId, updatedAt }) {
    const { dispatch } = session.store;
    if (action === 'approve') {
      const request = { cardId, cardActionRequest: { updatedAt } };
      await dispatch(endpoints.approveCard.initiate(request, MUTATION_OPTIONS)).unwrap();
    } else {
      const request = { cardId, redispatchRequest: { updatedAt } };
      await dispatch(endpoints.redispatchCard.initiate(request, MUTATION_OPTIONS)).unwrap();
    }
    // Sends the new counts to the complications, also while the socket is closed.
    refetchProjects(session);
    return {};
  },

  // The reply does not wait for the answer: iOS would suspend the app first. The watch polls.
  async askQuestion({ store }, { projectId, questionId, text }) {
    const request = { projectId, questionCreate: { id: questionId, text } };
    const mutation = endpoints.askSteward.initiate(request, MUTATION_OPTIONS);
    return unwrapAnswer((await store.dispatch(mutation).unwrap()).answer);
  },

  async getAnswer({ store }, { answerId }) {
    const query = endpoints.getAnswer.initiate({ answerId }, QUERY_OPTIONS);
    return unwrapAnswer(await store.dispatch(query).unwrap());
  },
};

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type CardRead, type ProjectList, type ProjectRead } from '../api/generated';
import { getErrorCode } from '../api/HostError';
import { frameReceived, statusChanged } from './connectionSlice';

export type BoardState = {
  projects: Record<string, ProjectRead>;
  hasLoadedProjects: boolean;
  cards: Record<string, CardRead>;
  /** The cards of "Needs you". */
  attentionIds: Record<string, true>;
  /** By project id, the cursor of the next Done page. An absent key means no board is loaded. */
  doneCursors: Record<string, string | null>;
  /** Cards that an event changed or deleted on the current socket. No list response is newer than these. */
  liveIds: Record<string, true>;
  /** When the data was last known to be current, in milliseconds. */
  lastUpdatedAt: number | null;
};

const initialState: BoardState = {
  projects: {},
  hasLoadedProjects: false,
  cards: {},
  attentionIds: {},
  doneCursors: {},
  liveIds: {},
  lastUpdatedAt: null,
};

export function needsAttention(card: CardRead): boolean {
  return card.state === 'proposed' || card.state === 'blocked' || card.waitingReason !== null;
}

function storeCard(state: BoardState, card: CardRead): void {
  const storedCard = state.cards[card.id];
  if (storedCard === undefined && state.liveIds[card.id]) {
    // The response was overtaken by the event that deleted its card.
    return;
  }
  if (storedCard === undefined || storedCard.revision < card.revision) {
    state.cards[card.id] = card;
  }
  if (needsAttention(state.cards[card.id] ?? card)) {
    state.attentionIds[card.id] = true;
  } else {
    delete state.attentionIds[card.id];
  }
}

function removeCard(state: BoardState, cardId: string): void {
  delete state.cards[cardId];
  delete state.attentionIds[cardId];
}

function storeProjectList(state: BoardState, { projects, attentionCards }: ProjectList): void {
  const storedProjects = state.projects;
  state.projects = {};
  for (const project of projects) {
    const stored = storedProjects[project.id];
    state.projects[project.id] =
      stored && stored.lastActivityAt > project.lastActivityAt ? stored : project;
  }
  state.hasLoadedProjects = true;
  for (const card of Object.values(state.cards)) {
    if (!(card.projectId in state.projects)) {
      removeCard(state, card.id);
    } else if (!state.liveIds[card.id]) {
      delete state.attentionIds[card.id];
    }
  }
  attentionCards.forEach(card => storeCard(state, card));
}

function removeUnlistedCards(state: BoardState, projectId: string, listedCards: CardRead[]): void {
  const listedIds = new Set(listedCards.map(card => card.id));
  for (const card of Object.values(state.cards)) {
    const isClosed = card.state === 'rejected' || card.state === 'cancelled';
    const isCurrent = isClosed || listedIds.has(card.id) || state.liveIds[card.id];
    if (card.projectId === projectId && !isCurrent) {
      removeCard(state, card.id);
    }
  }
}

const { endpoints } = api;
const isCardResponse = isAnyOf(
  endpoints.getCard.matchFulfilled,
  endpoints.createCard.matchFulfilled,
  endpoints.approveCard.matchFulfilled,
  endpoints.rejectCard.matchFulfilled,
  endpoints.redispatchCard.matchFulfilled,
  endpoints.cancelCard.matchFulfilled,
);

export const boardSlice = createSlice({
  name: 'board',
  initialState,
  reducers: {
    freshnessConfirmed(state, action: PayloadAction<number>) {
      state.lastUpdatedAt = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(statusChanged, state => {
        state.liveIds = {};
      })
      .addCase(frameReceived, (state, { payload: frame }) => {
        if (frame.type === 'card.updated') {
          storeCard(state, frame.card);
          state.liveIds[frame.card.id] = true;
          state.projects[frame.project.id] = frame.project;
        } else if (frame.type === 'card.deleted') {
          removeCard(state, frame.cardId);
          state.liveIds[frame.cardId] = true;
          state.projects[frame.project.id] = frame.project;
        }
      })
      .addMatcher(endpoints.listProjects.matchFulfilled, (state, { payload, meta }) => {
        storeProjectList(state, payload);
        state.lastUpdatedAt = meta.fulfilledTimeStamp;
      })
      .addMatcher(endpoints.listCards.matchFulfilled, (state, { payload, meta }) => {
        const { projectId, state: cardStates, cursor } = meta.arg.originalArgs;
        if (!cardStates && !cursor) {
          removeUnlistedCards(state, projectId, payload.cards);
        }
        if (!cardStates || cardStates.includes('done')) {
          state.doneCursors[projectId] = payload.nextCursor;
        }
        payload.cards.forEach(card => storeCard(state, card));
      })
      .addMatcher(endpoints.deleteCard.matchFulfilled, (state, { meta }) => {
        removeCard(state, meta.arg.originalArgs.cardId);
      })
      .addMatcher(endpoints.getCard.matchRejected, (state, { payload, meta }) => {
        if (getErrorCode(payload) === 'card_not_found') {
          removeCard(state, meta.arg.originalArgs.cardId);
        }
      })
      .addMatcher(isCardResponse, (state, { payload }) => storeCard(state, payload)),
});

export const { freshnessConfirmed } = boardSlice.actions;

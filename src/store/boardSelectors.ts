import type { CardRead, CardState, ProjectRead } from '../api/generated';
import type { RootState } from './createStore';

// Selectors that return arrays are meant for `useAppSelector(selector, shallowEqual)`.

export function selectProject(state: RootState, projectId: string): ProjectRead | undefined {
  return state.board.projects[projectId];
}

export function selectProjects(state: RootState): ProjectRead[] {
  return Object.values(state.board.projects).sort((first, second) =>
    compareText(second.lastActivityAt, first.lastActivityAt),
  );
}

export function selectCard(state: RootState, cardId: string): CardRead | undefined {
  return state.board.cards[cardId];
}

/** Returns the newest cards first, except Approved cards, which are in dispatch order. */
export function selectCardIds(
  state: RootState,
  projectId: string,
  cardStates: readonly CardState[],
): string[] {
  const cardIds = Object.values(state.board.cards)
    .filter(card => card.projectId === projectId && cardStates.includes(card.state))
    .sort(compareNewestFirst)
    .map(card => card.id);
  return cardStates.includes('approved') ? cardIds.reverse() : cardIds;
}

/** Returns blocked and waiting cards, then proposals. */
export function selectAttentionCards(state: RootState): CardRead[] {
  return Object.keys(state.board.attentionIds)
    .flatMap(cardId => state.board.cards[cardId] ?? [])
    .sort(
      (first, second) =>
        Number(first.state === 'proposed') - Number(second.state === 'proposed') ||
        compareNewestFirst(first, second),
    );
}

export function selectWaitingCount(state: RootState, projectId: string): number {
  return Object.values(state.board.cards).filter(
    card => card.projectId === projectId && card.waitingReason !== null,
  ).length;
}

function compareNewestFirst(first: CardRead, second: CardRead): number {
  return compareText(second.updatedAt, first.updatedAt);
}

// localeCompare is slow on Hermes, and ISO 8601 times sort by code unit.
function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

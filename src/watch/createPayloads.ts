import type { AssistantMessage, CardPage, CardRead, ProjectRead } from '../api/generated';
import { DEMO_HOST_NAME } from '../demo/demoIds';
import { flattenText, truncateText } from '../utils/text';
import { describeOrigin } from '../screens/board/cardAppearance';
import type { Session } from '../session/SessionManager';
import { selectProjects } from '../store/boardSelectors';
import { convertToPlainText } from '../utils/convertToPlainText';
import {
  type Answer,
  CARD_STATUSES,
  type CardList,
  type Snapshot,
  type WatchCard,
} from './messages';

// Watch Connectivity refuses a message of more than about 64 KB. Lengths are in code points.
const MAX_PROJECT_COUNT = 100;
const MAX_NAME_LENGTH = 40;
const MAX_CARD_COUNT = 20;
const MAX_DETAIL_LENGTH = 500;
const MAX_ANSWER_LENGTH = 4_000;

function rankProject({ counts }: ProjectRead): number {
  return counts.blocked + counts.proposed > 0 ? 0 : 1;
}

export function createSnapshot({ mode, pairing, store }: Session): Snapshot {
  const state = store.getState();
  return {
    mode,
    hostName: mode === 'demo' ? DEMO_HOST_NAME : (pairing?.hostName ?? null),
    projects: selectProjects(state)
      .sort((first, second) => rankProject(first) - rankProject(second))
      .slice(0, MAX_PROJECT_COUNT)
      .map(({ id, name, counts }) => ({ id, name: truncateText(name, MAX_NAME_LENGTH), counts })),
    updatedAt: state.board.hasLoadedProjects ? state.board.lastUpdatedAt : null,
    createdAt: Date.now(),
  };
}

function createWatchCard(card: CardRead, status: WatchCard['status']): WatchCard {
  const details = {
    blocked: card.blockedReason,
    waiting: card.waitingReason,
    proposed: card.description,
    in_progress: card.description,
    approved: card.queueReason,
    done: card.summary,
  };
  const fullDetail = flattenText(details[status] ?? '');
  const detail = truncateText(fullDetail, MAX_DETAIL_LENGTH);
  return {
    id: card.id,
    projectId: card.projectId,
    title: card.title,
    status,
    byline: status === 'proposed' ? describeOrigin(card) : card.agentId,
    detail,
    isDetailTruncated: detail !== fullDetail,
    updatedAt: card.updatedAt,
  };
}

export function createCardList(page: CardPage): CardList {
  const cards = CARD_STATUSES.flatMap(status =>
    page.cards
      .filter(card => (card.waitingReason === null ? card.state : 'waiting') === status)
      .map(card => createWatchCard(card, status)),
  );
  return {
    cards: cards.slice(0, MAX_CARD_COUNT),
    hasMore: cards.length > MAX_CARD_COUNT || page.nextCursor !== null,
  };
}

export function createAnswer(message: AssistantMessage): Answer {
  const text = convertToPlainText(message.text);
  return {
    id: message.id,
    text: truncateText(text, MAX_ANSWER_LENGTH, '…\n\nThe rest is on your iPhone.'),
    isComplete: message.status === 'sent',
    isFromRecordsAlone: message.agentName === null,
  };
}

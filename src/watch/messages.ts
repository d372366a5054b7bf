/**
 * The protocol between the watch and the phone. ios/MoggyCore/Sources/WatchCore has the Swift
 * types, and the tests of both sides read dev/fixtures/watch.json. A union is an object with one
 * key, which is how Swift encodes an enum.
 */
import type { CardCounts } from '../api/generated';
import type { Session } from '../session/SessionManager';

export type RequestArguments = {
  getSnapshot: {};
  listCards: { projectId: string };
  performAction: { action: 'approve' | 'redispatch'; cardId: string; updatedAt: string };
  askQuestion: { projectId: string; questionId: string; text: string };
  getAnswer: { answerId: string };
};

export type WatchError =
  | { notPaired: {} }
  | { computerOffline: {} }
  | { cardChanged: {} }
  | { incompatibleVersion: {} }
  | { failed: { message: string } };

export type WatchResponse = { result: object } | { error: WatchError };

/** Times are in milliseconds. */
export type Snapshot = {
  mode: Session['mode'];
  hostName: string | null;
  projects: { id: string; name: string; counts: CardCounts }[];
  /** When `projects` was last known to be current. Null if it has never been loaded. */
  updatedAt: number | null;
  createdAt: number;
};

/** In the order of the watch's card list. */
export const CARD_STATUSES = [
  'blocked',
  'waiting',
  'proposed',
  'in_progress',
  'approved',
  'done',
] as const;

export type WatchCard = {
  id: string;
  projectId: string;
  title: string;
  status: (typeof CARD_STATUSES)[number];
  byline: string | null;
  detail: string;
  isDetailTruncated: boolean;
  updatedAt: string;
};

export type CardList = { cards: WatchCard[]; hasMore: boolean };

export type Answer = { id: string; text: string; isComplete: boolean; isFromRecordsAlone: boolean };

import type { CardCounts, CardEventRead, CardRead, CardState } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../theme/palette';

export type Appearance = { label: string; icon: IconName; color: ColorName };

export const STATE_APPEARANCE: Record<CardState, Appearance> = {
  proposed: { label: 'Proposed', icon: 'bulb-outline', color: 'proposed' },
  approved: { label: 'Approved', icon: 'time-outline', color: 'mutedText' },
  in_progress: { label: 'In progress', icon: 'sync-outline', color: 'link' },
  blocked: { label: 'Blocked', icon: 'alert-circle-outline', color: 'danger' },
  done: { label: 'Done', icon: 'checkmark-circle-outline', color: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle-outline', color: 'mutedText' },
  cancelled: { label: 'Cancelled', icon: 'stop-circle-outline', color: 'mutedText' },
};

export const WAITING_APPEARANCE: Appearance = {
  label: 'Waiting for you',
  icon: 'hand-left-outline',
  color: 'waiting',
};

export const COLUMN_STATES = ['proposed', 'approved', 'in_progress', 'blocked', 'done'] as const;
export type ColumnState = (typeof COLUMN_STATES)[number];

export function getColumnCount(counts: CardCounts, state: ColumnState): number {
  return counts[state === 'in_progress' ? 'inProgress' : state];
}

export function getCardAppearance(card: CardRead): Appearance {
  return card.waitingReason === null ? STATE_APPEARANCE[card.state] : WAITING_APPEARANCE;
}

export function describeOrigin(card: CardRead): string {
  const proposers = { user: 'you', assistant: 'steward', agent: card.proposerName ?? 'an agent' };
  return `Proposed by ${proposers[card.createdBy]}`;
}

export function describeEvent(card: CardRead, event: CardEventRead): string {
  if (event.to === 'proposed') {
    return describeOrigin(card);
  }
  if (event.to === 'in_progress') {
    return `Started by ${event.note ?? 'an agent'}`;
  }
  const isRedispatch = event.from === 'blocked' && event.to === 'approved';
  return isRedispatch ? 'Redispatched' : STATE_APPEARANCE[event.to].label;
}

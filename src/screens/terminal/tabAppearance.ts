import type { TerminalStatus } from '../../api/generated';
import { type Appearance, STATE_APPEARANCE, WAITING_APPEARANCE } from '../board/cardAppearance';

export const STATUS_APPEARANCE: Record<TerminalStatus, Appearance> = {
  working: { ...STATE_APPEARANCE.in_progress, label: 'Working' },
  waiting: WAITING_APPEARANCE,
  blocked: STATE_APPEARANCE.blocked,
  done: STATE_APPEARANCE.done,
  idle: { label: 'Idle', icon: 'pause-circle-outline', color: 'mutedText' },
};

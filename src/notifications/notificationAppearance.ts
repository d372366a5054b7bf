import {
  type Appearance,
  STATE_APPEARANCE,
  WAITING_APPEARANCE,
} from '../screens/board/cardAppearance';
import type { NotificationKind } from './appNotification';

export const KIND_APPEARANCE: Record<NotificationKind, Omit<Appearance, 'label'>> = {
  proposal: STATE_APPEARANCE.proposed,
  blocked: STATE_APPEARANCE.blocked,
  finished: STATE_APPEARANCE.done,
  waiting: WAITING_APPEARANCE,
  pairing: { icon: 'phone-portrait-outline', color: 'link' },
  test: { icon: 'notifications-outline', color: 'link' },
  notice: { icon: 'laptop-outline', color: 'mutedText' },
};

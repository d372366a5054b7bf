export type CardReference = { id: string; projectId: string; title: string; updatedAt: string };

/** The plaintext of an envelope. It mirrors the host's `NotificationPayload`. */
export type NotificationPayload = {
  /** "notice" is the app's own: an unreadable envelope, or an action that failed. */
  kind: 'proposal' | 'blocked' | 'finished' | 'waiting' | 'pairing' | 'test' | 'notice';
  title: string;
  /** The project's name. */
  subtitle: string | null;
  body: string;
  card: CardReference | null;
  createdAt: string;
};

export type NotificationKind = NotificationPayload['kind'];
export type AppNotification = NotificationPayload & { id: string };

export const ACTION_LABELS = {
  open: 'Open',
  approve: 'Approve',
  reject: 'Reject',
  redispatch: 'Redispatch',
};

export type ActionId = keyof typeof ACTION_LABELS;

/** Open comes first, because Double Tap on an Apple Watch runs the first action. */
export const ACTIONS_BY_KIND: Partial<Record<NotificationKind, ActionId[]>> = {
  proposal: ['open', 'approve', 'reject'],
  blocked: ['open', 'redispatch'],
};

export function createNotice(
  id: string,
  title: string,
  body: string,
  card: CardReference | null = null,
): AppNotification {
  const createdAt = new Date().toISOString();
  return { id, kind: 'notice', title, subtitle: null, body, card, createdAt };
}

/** Converts between the app's notifications and Notifee's. */
import {
  type AndroidAction,
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import {
  ACTION_LABELS,
  type ActionId,
  ACTIONS_BY_KIND,
  type AppNotification,
  type CardReference,
  type NotificationKind,
} from '../../notifications/appNotification';
import { KIND_APPEARANCE } from '../../notifications/notificationAppearance';
import { LIGHT_PALETTE } from '../../theme/palette';
import type { NotificationResponse } from '../notificationServices';

const ANDROID_12_API_LEVEL = 31;
/** Notifee's id for a tap on the notification itself. */
const TAP_ACTION_ID = 'default';

const { HIGH, DEFAULT } = AndroidImportance;
const OTHER_CHANNEL = { id: 'other', name: 'Other updates', importance: HIGH };
const CHANNELS: Partial<Record<NotificationKind, AndroidChannel>> = {
  proposal: { id: 'proposal', name: 'New proposals', importance: HIGH },
  blocked: { id: 'blocked', name: 'Blocked cards', importance: HIGH },
  finished: { id: 'finished', name: 'Finished work', importance: DEFAULT },
  waiting: { id: 'waiting', name: 'Waiting agents', importance: HIGH },
};

/** The notification service extension names the same categories. */
export const IOS_CATEGORIES: IOSNotificationCategory[] = Object.entries(ACTIONS_BY_KIND).map(
  ([kind, actionIds]) => ({
    id: kind,
    actions: actionIds.map(id => ({
      id,
      title: ACTION_LABELS[id],
      foreground: id === 'open',
      destructive: id === 'reject',
      authenticationRequired: id === 'approve',
    })),
  }),
);

export function getAndroidChannel(kind: NotificationKind): AndroidChannel {
  return { ...(CHANNELS[kind] ?? OTHER_CHANNEL), sound: 'default' };
}

/** On Android, Notifee parses every text as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

function createAndroidActions(kind: NotificationKind): AndroidAction[] {
  // Only from Android 12 does Notifee run an action in an activity, which requires unlocking.
  const canRequireUnlock = Number(Platform.Version) >= ANDROID_12_API_LEVEL;
  return (ACTIONS_BY_KIND[kind] ?? [])
    .filter(id => id !== 'approve' || canRequireUnlock)
    .map(id => ({
      title: ACTION_LABELS[id],
      pressAction: id === 'open' ? { id, launchActivity: 'default' } : { id },
    }));
}

function createAndroidOptions({ kind, body, createdAt }: AppNotification): NotificationAndroid {
  return {
    channelId: getAndroidChannel(kind).id,
    smallIcon: 'ic_notification',
    color: LIGHT_PALETTE[KIND_APPEARANCE[kind].color],
    pressAction: { id: TAP_ACTION_ID },
    actions: createAndroidActions(kind),
    timestamp: Date.parse(createdAt),
    showTimestamp: true,
    // Notifee refuses a style with an empty text.
    ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
  };
}

export function createNotifeeNotification(notification: AppNotification): Notification {
  const { id, kind, title, subtitle, body, card } = notification;
  return {
    id,
    title: escapeText(title),
    subtitle: subtitle ? escapeText(subtitle) : undefined,
    body: escapeText(body),
    data: card ? createCardData(card) : {},
    android: createAndroidOptions(notification),
    ios: { categoryId: kind, threadId: card?.projectId ?? kind, sound: 'default' },
  };
}

/** The notification service extension writes the same keys. */
function createCardData(card: CardReference) {
  const { id: cardId, projectId, title: cardTitle, updatedAt } = card;
  return { cardId, projectId, cardTitle, updatedAt };
}

/** Returns undefined for a notification that concerns no card. */
export function readResponse(
  notification: Notification | undefined,
  pressActionId: string | undefined,
): NotificationResponse | undefined {
  const data = notification?.data as ReturnType<typeof createCardData> | undefined;
  if (!data?.cardId || pressActionId === undefined) {
    return undefined;
  }
  const { cardId: id, projectId, cardTitle: title, updatedAt } = data;
  const actionId = pressActionId === TAP_ACTION_ID ? 'open' : (pressActionId as ActionId);
  return { actionId, card: { id, projectId, title, updatedAt } };
}

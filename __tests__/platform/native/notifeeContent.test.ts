import validateIOSCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';

import fixture from '../../../dev/fixtures/envelopes.json';
import { type AppNotification, createNotice } from '../../../src/notifications/appNotification';
import {
  createNotifeeNotification,
  getAndroidChannel,
  IOS_CATEGORIES,
  readResponse,
} from '../../../src/platform/native/notifeeContent';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTIFICATIONS = fixture.valid.map(({ payload }) => ({ id: '1', ...payload }));
const [BLOCKED, PROPOSAL] = NOTIFICATIONS as [AppNotification, AppNotification];

function simulateAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

afterEach(() => jest.restoreAllMocks());

test.each([BLOCKED, PROPOSAL, createNotice('1', 'Title', '')])(
  'Notifee’s validators accept a notification of the kind $kind',
  notification => {
    const content = createNotifeeNotification(notification);
    const channel = validateAndroidChannel(getAndroidChannel(notification.kind));

    expect(validateNotification(content).ios?.categoryId).toBe(notification.kind);
    expect(validateAndroidNotification(content.android).channelId).toBe(channel.id);
  },
);

test('on iOS, Open is first and the only foreground action, and Approve needs unlocking', () => {
  const [proposal, blocked] = IOS_CATEGORIES.map(validateIOSCategory);

  expect(proposal?.actions).toMatchObject([
    { id: 'open', foreground: true },
    { id: 'approve', foreground: false, authenticationRequired: true },
    { id: 'reject', foreground: false, destructive: true },
  ]);
  expect(blocked?.actions).toMatchObject([{ id: 'open' }, { id: 'redispatch', foreground: false }]);
});

test.each([
  [30, ['Open', 'Reject']],
  [31, ['Open', 'Approve', 'Reject']],
])('on Android API level %i, a proposal has the actions %j', (apiLevel, expectedTitles) => {
  simulateAndroid(apiLevel);

  const { android } = createNotifeeNotification(PROPOSAL);

  expect(android?.actions?.map(action => action.title)).toEqual(expectedTitles);
});

test('on Android, a card’s text is not parsed as HTML', () => {
  simulateAndroid(34);

  const { body, android } = createNotifeeNotification(PROPOSAL);

  expect(body).toContain('&amp; keep &lt;b> as text.');
  expect(android?.style).toMatchObject({ text: body });
});

test.each([
  ['default', 'open'],
  ['redispatch', 'redispatch'],
])('a press on "%s" carries the card and its updatedAt', (pressActionId, actionId) => {
  const response = readResponse(createNotifeeNotification(BLOCKED), pressActionId);

  expect(response).toEqual({ actionId, card: BLOCKED.card });
});

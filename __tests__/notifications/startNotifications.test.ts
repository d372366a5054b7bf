/** A launch without a screen, as for a background refresh or an action. */
import {
  BLOCKED_CARD_URL,
  changeAppState,
  createPhone,
  flushTasks,
} from '../../dev/testing/notificationApp';
import { UNREACHABLE_ERROR } from '../../src/api/HostError';
import { startApp } from '../../src/startApp';
import { storedBanners } from '../../src/notifications/storedValues';

async function launchInBackground() {
  const phone = await createPhone('background');
  const sessionManager = startApp(phone.services);
  await Promise.all([sessionManager.load(), flushTasks()]);
  return { ...phone, sessionManager };
}

test('a notification is displayed and then acknowledged', async () => {
  const { center, gateway, emitNotification } = await launchInBackground();

  const { id } = await emitNotification();

  expect(center.displayed).toMatchObject([{ id, title: 'Blocked: Upgrade the payments client' }]);
  expect([...gateway.acknowledgedIds]).toEqual([id]);
});

test('a lost acknowledgement does not repeat a notification after a restart', async () => {
  const phone = await launchInBackground();
  const { id } = await phone.emitNotification();
  phone.gateway.acknowledgedIds.clear();

  startApp(phone.services);
  await Promise.all([phone.backgroundDelivery.wakeApp(), flushTasks()]);

  expect(phone.center.history).toHaveLength(1);
  expect([...phone.gateway.acknowledgedIds]).toEqual([id]);
});

test('a background refresh displays what was missed before it ends', async () => {
  const { services, center, backgroundDelivery, emitNotification } =
    await createPhone('background');
  await emitNotification({ title: 'First' });
  await emitNotification({ title: 'Second' });
  startApp(services);

  const [displayedAtEnd] = await Promise.all([
    backgroundDelivery.wakeApp().then(() => center.displayed),
    flushTasks(),
  ]);

  expect(displayedAtEnd).toMatchObject([{ title: 'First' }, { title: 'Second' }]);
});

test('a notification whose card has moved on is withdrawn', async () => {
  const { center, gateway, emitNotification } = await launchInBackground();
  const obsolete = await emitNotification();
  const active = await emitNotification();

  gateway.withdraw(obsolete.id);
  await flushTasks();

  expect(center.displayed).toMatchObject([active]);
});

test('without permission, a notification stays unacknowledged until a banner shows it', async () => {
  const { center, gateway, sessionManager, emitNotification } = await launchInBackground();
  center.permission = 'denied';
  const notification = await emitNotification();
  const idsInBackground = [...gateway.acknowledgedIds];

  await changeAppState('active');

  expect(idsInBackground).toEqual([]);
  expect(storedBanners.get(sessionManager.getSession()!.store)).toMatchObject([notification]);
});

test('an action works while the app is closed', async () => {
  const { host, services, center, blockedPayload } = await createPhone('background');
  startApp(services);

  await Promise.all([center.press({ id: '1', ...blockedPayload }, 'redispatch'), flushTasks()]);

  expect(await host.request({ url: BLOCKED_CARD_URL })).toMatchObject({ state: 'approved' });
  expect(center.displayed).toEqual([]);
});

test('an action on a stale card changes nothing and says so', async () => {
  const { host, center, blockedPayload } = await launchInBackground();
  const card = { ...blockedPayload.card!, updatedAt: '2020-01-01T00:00:00Z' };

  await center.press({ id: '1', card }, 'redispatch');

  expect(await host.request({ url: BLOCKED_CARD_URL })).toMatchObject({ state: 'blocked' });
  expect(center.displayed).toMatchObject([
    {
      title: 'Couldn’t redispatch: Upgrade the payments client',
      body: 'Card changed, review again',
      card,
    },
  ]);
});

test('an action reports an unreachable host', async () => {
  const { host, center, emitNotification } = await launchInBackground();
  host.addRoute('POST', '/cards/:cardId/redispatch', () => Promise.reject(UNREACHABLE_ERROR));

  await center.press(await emitNotification(), 'redispatch');

  expect(center.displayed).toMatchObject([
    { body: 'Your computer didn’t answer. Open Moggy to check the card.' },
  ]);
});

test('during the demo, an action still goes to the paired host', async () => {
  const { host, center, sessionManager, emitNotification } = await launchInBackground();
  const notification = await emitNotification();
  await sessionManager.enterDemo();

  await center.press(notification, 'redispatch');

  expect(await host.request({ url: BLOCKED_CARD_URL })).toMatchObject({ state: 'approved' });
});

test('unpairing withdraws every notification and ends background delivery', async () => {
  const { center, backgroundDelivery, sessionManager, emitNotification } =
    await launchInBackground();
  await backgroundDelivery.setEnabled(true);
  await emitNotification();

  await sessionManager.unpair();

  expect(center.displayed).toEqual([]);
  expect(backgroundDelivery.isEnabled).toBe(false);
});

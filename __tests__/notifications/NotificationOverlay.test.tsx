import { act, screen } from '@testing-library/react-native';

import { createPhone, flushTasks } from '../../dev/testing/notificationApp';
import { renderApp } from '../../dev/testing/renderApp';
import { navigationRef } from '../../src/navigation/routes';
import type { NotificationPermission } from '../../src/platform/notificationServices';
import { BANNER_DURATION_MS } from '../../src/notifications/NotificationBanner';

const FOCUSED_BOARD_ROUTE = {
  name: 'Project',
  params: { projectId: 'billing-api', section: 'board', focusedCardId: 'upgrade-payments' },
};

async function openApp(permission: NotificationPermission = 'granted') {
  const phone = await createPhone('active');
  phone.center.permission = permission;
  return { ...phone, ...(await renderApp(phone.services)) };
}

const queryBanner = () => screen.queryByTestId('notification-banner');
const waitForExpiry = () => act(() => jest.advanceTimersByTimeAsync(BANNER_DURATION_MS));

test('in the foreground, a banner replaces the system notification and opens the card', async () => {
  const { center, emitNotification, tap } = await openApp();
  await emitNotification();

  await tap(/Blocked: Upgrade the payments client/);

  expect(navigationRef.getCurrentRoute()).toMatchObject(FOCUSED_BOARD_ROUTE);
  expect(queryBanner()).toBeNull();
  expect(center.history).toEqual([]);
});

test('several notifications share one banner, which expires', async () => {
  const { emitNotification } = await openApp();
  await emitNotification({ title: 'First' });
  await emitNotification({ title: 'Second' });
  expect(queryBanner()).toHaveTextContent(/\+1 more.*Second/);

  await waitForExpiry();

  expect(queryBanner()).toBeNull();
});

test('a new pairing’s banner outlasts the timeout and later notifications', async () => {
  const { emitNotification } = await openApp();
  await emitNotification({ kind: 'pairing', title: 'A new device was paired', card: null });
  await emitNotification();

  await waitForExpiry();

  expect(queryBanner()).toHaveTextContent(/A new device was paired/);
});

test('no banner repeats the card that is on screen', async () => {
  const { gateway, emitNotification, tap } = await openApp();
  await tap(/Upgrade the payments client/);

  const { id } = await emitNotification();

  expect(queryBanner()).toBeNull();
  expect([...gateway.acknowledgedIds]).toEqual([id]);
});

test('the tap that launches the app opens the board on the card', async () => {
  const { services, center, blockedPayload } = await createPhone('active');

  // The press precedes the session and the navigator.
  await Promise.all([renderApp(services), center.press({ id: '1', ...blockedPayload }, 'open')]);
  await flushTasks();

  expect(navigationRef.getCurrentRoute()).toMatchObject(FOCUSED_BOARD_ROUTE);
});

test('a tap during the demo leaves it for the real card', async () => {
  const { center, sessionManager, blockedPayload } = await openApp();
  await act(() => sessionManager.enterDemo());

  await act(() => center.press({ id: '1', ...blockedPayload }, 'open'));

  expect(screen.queryByText('Exit demo')).toBeNull();
  expect(navigationRef.getCurrentRoute()).toMatchObject(FOCUSED_BOARD_ROUTE);
});

test('after pairing, the app gives a reason and then asks for permission', async () => {
  const { center, backgroundDelivery, tap } = await openApp('undetermined');
  await screen.findByText('Know when an agent needs you');

  await tap('Turn on');

  expect(center.permission).toBe('granted');
  expect(backgroundDelivery.isEnabled).toBe(true);
});

test('after “Not now”, the question does not return', async () => {
  const { services, center, backgroundDelivery, sessionManager, tap } =
    await openApp('undetermined');
  await tap('Not now');
  await sessionManager.close();
  screen.unmount();

  await renderApp(services);

  expect(screen.queryByText('Know when an agent needs you')).toBeNull();
  expect([center.permission, backgroundDelivery.isEnabled]).toEqual(['undetermined', false]);
});

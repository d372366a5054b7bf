import { fireEvent, screen } from '@testing-library/react-native';

import { changeAppState, createPhone, flushTasks } from '../../dev/testing/notificationApp';
import { renderApp } from '../../dev/testing/renderApp';
import { createDemoError } from '../../src/demo/DemoHost';

type App = Awaited<ReturnType<typeof renderApp>>;

async function openSettings({ tap }: App) {
  await tap('Settings');
  await tap(/Notifications/);
  await screen.findByText('Notify me about');
}

async function renderSettings() {
  const phone = await createPhone('active');
  const app = await renderApp(phone.services);
  await openSettings(app);
  return { ...phone, ...app };
}

async function switchOff(name: string) {
  fireEvent(screen.getByLabelText(name), 'valueChange', false);
  await flushTasks();
}

test('a toggle is saved on the host', async () => {
  const { host } = await renderSettings();

  await switchOff('Finished work');

  expect(screen.getByLabelText('Finished work')).toHaveProp('value', false);
  expect(await host.request({ url: '/notifications/settings' })).toMatchObject({
    preferences: { proposals: true, blocked: true, finished: false, waiting: true },
  });
});

test('a toggle that the host does not save is undone, with the cause', async () => {
  const { host } = await renderSettings();
  host.addRoute('PATCH', '/notifications/preferences', () => {
    throw createDemoError(503, 'unavailable', 'The database is busy.');
  });

  await switchOff('Finished work');

  expect(screen.getByLabelText('Finished work')).toHaveProp('value', true);
  expect(screen.getByText('The database is busy.')).toBeOnTheScreen();
});

test('background delivery ends when the last kind is switched off', async () => {
  const { backgroundDelivery } = await renderSettings();
  await switchOff('New proposals');
  await switchOff('Blocked cards');
  await switchOff('Finished work');
  expect(backgroundDelivery.isEnabled).toBe(true);

  await switchOff('Waiting agents');

  expect(backgroundDelivery.isEnabled).toBe(false);
});

test('a denied permission links to the system’s settings', async () => {
  const { services, center, tap } = await renderSettings();
  services.openSystemSettings = jest.fn();
  center.permission = 'denied';
  await changeAppState('active');
  await tap('Not now');

  await tap('Open system settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('an iPhone is told what it gets while the app is closed', async () => {
  await renderSettings();

  expect(screen.getByText(/every 15 minutes at best/)).toBeOnTheScreen();
});

test('in the demo, the test button shows a sample banner', async () => {
  const app = await renderApp();
  await app.tap('Try the demo');
  await openSettings(app);

  await app.tap(/Send a test notification/);

  expect(screen.getByTestId('notification-banner')).toHaveTextContent(/Blocked: Upgrade the/);
});

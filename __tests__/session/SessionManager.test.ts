import { createPairedServices } from '../../dev/testing/renderApp';
import { createDemoTransport } from '../../src/demo/createDemoTransport';
import { createDemoError } from '../../src/demo/DemoHost';
import { valueSlices } from '../../src/store/valueSlices';
import { SessionManager } from '../../src/session/SessionManager';

async function loadSession(services) {
  const manager = new SessionManager(services);
  await Promise.all([manager.load(), jest.advanceTimersByTimeAsync(500)]);
  return manager;
}

test('cached projects are in the store before the host answers', async () => {
  const host = createDemoTransport();
  const services = await createPairedServices(host);
  await (await loadSession(services)).close();
  host.addRoute('GET', '/projects', () => new Promise(() => {}));

  const manager = await loadSession(services);

  expect(manager.getSession().store.getState().board.projects).toHaveProperty('billing-api');
});

test('a revocation deletes the token and the cache, and keeps drafts', async () => {
  const host = createDemoTransport();
  const services = await createPairedServices(host);
  const { store, connection } = (await loadSession(services)).getSession();
  store.dispatch(valueSlices.device.actions.valueStored({ key: 'draft', value: 'Unsent' }));
  host.addRoute('GET', '/device', () => {
    throw createDemoError(401, 'unauthorized', 'Revoked');
  });

  await connection.request({ url: '/device' }).catch(() => jest.advanceTimersByTimeAsync(500));

  expect(await services.secureStore.getItem('pairing')).toBeNull();
  expect(await services.storage.getItem('persist:board')).toBeNull();
  expect(await services.storage.getItem('persist:device')).toContain('Unsent');
});

test('a failed read of the secure store can be retried', async () => {
  const services = await createPairedServices(createDemoTransport());
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  const manager = new SessionManager(services);
  await expect(manager.load()).rejects.toThrow('Locked');

  await manager.load();

  expect(manager.getSession().mode).toBe('paired');
});

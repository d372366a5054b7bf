import { HostConnection } from '../../src/api/HostConnection';
import { UNREACHABLE_ERROR } from '../../src/api/HostError';
import type { SocketHandlers } from '../../src/api/transport';

function startConnection(requestError: object = UNREACHABLE_ERROR) {
  const sockets: SocketHandlers[] = [];
  const send = jest.fn();
  const connection = new HostConnection({
    request: () => Promise.reject(requestError),
    openSocket(handlers) {
      sockets.push(handlers);
      return { send, close() {} };
    },
  });
  connection.start();
  return { connection, sockets, send };
}

test('the delay between attempts doubles up to 30 seconds', () => {
  const { sockets } = startConnection();

  const delays = Array.from({ length: 7 }, () => {
    const dropTime = Date.now();
    sockets.at(-1).onClose();
    jest.advanceTimersToNextTimer();
    return (Date.now() - dropTime) / 1000;
  });

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('a silent socket counts as offline', () => {
  const { connection, sockets } = startConnection();
  sockets[0].onOpen();

  jest.advanceTimersByTime(35_000);

  expect(connection.status).toBe('offline');
});

test('heartbeats keep the connection online', () => {
  const { connection, sockets } = startConnection();
  sockets[0].onOpen();

  jest.advanceTimersByTime(25_000);
  sockets[0].onFrame({ type: 'heartbeat' });
  jest.advanceTimersByTime(25_000);

  expect(connection.status).toBe('online');
});

test('an unanswered check finds a dead socket within seconds', () => {
  const { connection, sockets } = startConnection();
  sockets[0].onOpen();

  connection.checkNow();
  jest.advanceTimersByTime(4_000);

  expect(connection.status).toBe('offline');
});

test('a request that gets no answer counts as offline', async () => {
  const { connection, sockets } = startConnection();
  sockets[0].onOpen();

  await expect(connection.request({ url: '/projects' })).rejects.toBe(UNREACHABLE_ERROR);

  expect(connection.status).toBe('offline');
});

test('a failed handshake of a revoked device is told apart from an unreachable host', async () => {
  const { connection, sockets } = startConnection({ code: 'unauthorized', message: 'Revoked' });

  sockets[0].onClose();
  await jest.advanceTimersByTimeAsync(60_000);

  expect([connection.status, sockets.length]).toEqual(['revoked', 1]);
});

test('a frame sent while offline is dropped, not queued', () => {
  const { connection, sockets, send } = startConnection();

  connection.send({ type: 'ping' });
  sockets[0].onOpen();

  expect(send).not.toHaveBeenCalled();
});

import type { HostRequest } from '../../../../src/api/transport';
import { downloadFile, STALL_TIMEOUT_MS } from '../../../../src/screens/files/viewer/downloadFile';

function startDownload() {
  const pending = {} as { request: HostRequest; resolve(body: unknown): void };
  const connection = {
    request: (request: HostRequest) =>
      new Promise<any>((resolve, reject) => {
        Object.assign(pending, { request, resolve });
        request.signal?.addEventListener('abort', reject);
      }),
  };
  return { pending, result: downloadFile(connection, { projectId: 'project', path: 'a.pdf' }) };
}

test('a slow download continues while bytes arrive', async () => {
  const { pending, result } = startDownload();

  for (const loadedBytes of [1, 2, 3]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    pending.request.onDownloadProgress?.(loadedBytes, 3);
  }
  pending.resolve({ base64: 'YWJj' });

  await expect(result).resolves.toBe('YWJj');
});

test('a stalled download fails as unreachable', async () => {
  const { pending, result } = startDownload();
  pending.request.onDownloadProgress?.(1, 3);

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});

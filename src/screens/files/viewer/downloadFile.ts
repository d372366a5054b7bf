import type { FileData } from '../../../api/generated';
import type { HostConnection } from '../../../api/HostConnection';
import { UNREACHABLE_ERROR } from '../../../api/HostError';

export const STALL_TIMEOUT_MS = 15_000;

type DownloadOptions = { signal?: AbortSignal; onProgress?(fraction: number): void };

/** Resolves to the file in base64. A slow download continues for as long as bytes arrive. */
export async function downloadFile(
  connection: Pick<HostConnection, 'request'>,
  params: { projectId: string; path: string },
  { signal, onProgress }: DownloadOptions = {},
): Promise<string> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortRequest);
  try {
    const { base64 } = await connection.request<FileData>({
      url: '/files/data',
      params,
      signal: controller.signal,
      timeoutMs: 0,
      onDownloadProgress(loadedBytes, totalBytes) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
        onProgress?.(totalBytes ? loadedBytes / totalBytes : 0);
      },
    });
    return base64;
  } catch (error) {
    throw controller.signal.aborted ? UNREACHABLE_ERROR : error;
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

import type { ClientFrame, ServerFrame } from './generated';

export type HostRequest = {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
  /** Replaces the default timeout. 0 disables it. */
  timeoutMs?: number;
  responseType?: 'json' | 'arraybuffer';
  onDownloadProgress?(loadedBytes: number, totalBytes: number | undefined): void;
};

export type SocketHandlers = {
  onOpen(): void;
  onFrame(frame: ServerFrame): void;
  onClose(): void;
};

export type TransportSocket = {
  send(frame: ClientFrame): void;
  /** Closes the socket without calling `onClose`. */
  close(): void;
};

/** The app's only way to a host, real or demo. */
export type Transport = {
  /** Resolves to the response body, or rejects with a `HostError`. */
  request<Result = unknown>(request: HostRequest): Promise<Result>;
  openSocket(handlers: SocketHandlers): TransportSocket;
};

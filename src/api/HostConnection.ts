import type { ClientFrame, ServerFrame } from './generated';
import { getErrorCode } from './HostError';
import type { HostRequest, Transport, TransportSocket } from './transport';

export type ConnectionStatus = 'connecting' | 'online' | 'offline' | 'revoked';

const OPEN_TIMEOUT_MS = 10_000;
// The host sends a heartbeat every 25 s.
const SILENCE_TIMEOUT_MS = 35_000;
const PING_TIMEOUT_MS = 4_000;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Holds the event socket open, and tracks whether the host is reachable and trusts the device. */
export class HostConnection {
  status: ConnectionStatus = 'connecting';
  private socket?: TransportSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private isStarted = false;
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly statusListeners = new Set<(status: ConnectionStatus) => void>();

  constructor(private readonly transport: Transport) {}

  start(): void {
    this.isStarted = true;
    this.openSocket();
  }

  stop(): void {
    this.isStarted = false;
    this.closeSocket();
  }

  /** Tests the link now, as after a return to the foreground, instead of waiting for a timer. */
  checkNow(): void {
    if (this.status === 'online') {
      this.send({ type: 'ping' });
      this.setTimer(() => this.handleDrop(), PING_TIMEOUT_MS);
    } else if (this.isStarted) {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
      this.openSocket();
    }
  }

  async request<Result = unknown>(request: HostRequest): Promise<Result> {
    try {
      return await this.transport.request<Result>(request);
    } catch (error) {
      this.handleRevocation(error);
      if (getErrorCode(error) === 'unreachable' && this.status === 'online') {
        this.handleDrop();
      }
      throw error;
    }
  }

  /** Sends `frame` if the socket is open. Nothing is queued for later. */
  send(frame: ClientFrame): void {
    if (this.status === 'online') {
      this.socket?.send(frame);
    }
  }

  addFrameListener(listener: (frame: ServerFrame) => void): () => void {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  addStatusListener(listener: (status: ConnectionStatus) => void): () => void {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  private openSocket(): void {
    this.closeSocket();
    this.setTimer(() => this.handleDrop(), OPEN_TIMEOUT_MS);
    this.socket = this.transport.openSocket({
      onOpen: () => {
        this.retryDelayMs = MIN_RETRY_DELAY_MS;
        this.setTimer(() => this.handleDrop(), SILENCE_TIMEOUT_MS);
        this.setStatus('online');
      },
      onFrame: frame => {
        this.setTimer(() => this.handleDrop(), SILENCE_TIMEOUT_MS);
        this.frameListeners.forEach(listener => listener(frame));
      },
      onClose: () => this.handleDrop(),
    });
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = undefined;
  }

  private handleDrop(): void {
    if (!this.isStarted) {
      return;
    }
    this.closeSocket();
    this.setTimer(() => this.openSocket(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    this.setStatus('offline');
    // Every failed handshake has code 1006, so only HTTP tells revoked from unreachable.
    this.transport.request({ url: '/device' }).catch(error => this.handleRevocation(error));
  }

  private handleRevocation(error: unknown): void {
    if (getErrorCode(error) === 'unauthorized' && this.isStarted) {
      this.stop();
      this.setStatus('revoked');
    }
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setStatus(status: ConnectionStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.statusListeners.forEach(listener => listener(status));
    }
  }
}

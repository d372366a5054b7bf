import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A TCP proxy to a local port that delays, silences or drops traffic on demand. */
export class UnreliableLink {
  latencyMs = 0;
  /** Discards data in these directions while the connections stay open. */
  silentDirections: ('toHost' | 'toApp')[] = [];
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(appSocket => {
    const hostSocket = connect(this.hostPort, '127.0.0.1');
    this.forward(appSocket, hostSocket, 'toHost');
    this.forward(hostSocket, appSocket, 'toApp');
  });

  constructor(private readonly hostPort: number) {}

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  /** Ends the open connections and lets new ones through. */
  dropConnections(): void {
    this.sockets.forEach(socket => socket.destroy());
    this.silentDirections = [];
  }

  stop(): void {
    this.server.close();
    this.dropConnections();
  }

  private forward(source: Socket, target: Socket, direction: 'toHost' | 'toApp'): void {
    this.sockets.add(source);
    source.on('data', data => {
      if (!this.silentDirections.includes(direction)) {
        setTimeout(() => target.write(data), this.latencyMs);
      }
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      setTimeout(() => target.destroy(), this.latencyMs);
    });
  }
}

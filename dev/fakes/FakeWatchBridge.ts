import type { WatchBridge } from '../../src/platform/watchServices';
import type { Snapshot } from '../../src/watch/messages';

/** Plays the watch: it sends requests and records the contexts that it receives. */
export class FakeWatchBridge implements WatchBridge {
  readonly contexts: Snapshot[] = [];
  private handleRequest?: (json: string) => Promise<string>;

  setRequestHandler(handleRequest: (json: string) => Promise<string>): void {
    this.handleRequest = handleRequest;
  }

  updateContext(json: string): void {
    this.contexts.push(JSON.parse(json));
  }

  async sendRequest(request: object) {
    if (this.handleRequest === undefined) {
      throw new Error('sendRequest was called before setRequestHandler.');
    }
    return JSON.parse(await this.handleRequest(JSON.stringify(request)));
  }
}

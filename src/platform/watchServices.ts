/** The link to the watch app. Requests, replies and the context are JSON. */
export type WatchBridge = {
  setRequestHandler(handleRequest: (json: string) => Promise<string>): void;
  /** Replaces the one value that the watch receives even while its app is closed. */
  updateContext(json: string): void;
};

export type WatchServices = {
  /** Absent on Android. */
  watchBridge?: WatchBridge;
};

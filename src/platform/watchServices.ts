export type WatchServices = {};

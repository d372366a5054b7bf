import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 30_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  timer ??= setInterval(() => listeners.forEach(notify => notify()), TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      timer = undefined;
    }
  };
}

function getTickNumber(): number {
  return Math.floor(Date.now() / TICK_INTERVAL_MS);
}

/** Returns the time in milliseconds, and renders again twice a minute from one shared timer. */
export function useCurrentTime(): number {
  useSyncExternalStore(subscribe, getTickNumber);
  return Date.now();
}

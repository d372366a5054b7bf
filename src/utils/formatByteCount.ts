import { formatCount } from './text';

const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Returns a size such as "512 bytes", "1.5 KB" or "20 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < 1024) {
    return formatCount(byteCount, 'byte');
  }
  const exponent = Math.min(Math.floor(Math.log2(byteCount) / 10), UNITS.length);
  return `${Number((byteCount / 1024 ** exponent).toFixed(1))} ${UNITS[exponent - 1]}`;
}

import type { CodeQuote } from '../api/generated';

/** Returns a location such as "billing/client.py:12–18". */
export function formatQuoteLocation({ path, startLine, endLine }: CodeQuote): string {
  return `${path}:${startLine === endLine ? startLine : `${startLine}–${endLine}`}`;
}

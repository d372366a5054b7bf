import type { CodeQuote } from '../../api/generated';
import { countCharacters } from '../../utils/text';
import type { Draft } from '../thread/threadState';

// A test compares these limits with the host's OpenAPI document.
export const MAX_TEXT_LENGTH = 8000;
export const MAX_QUOTE_COUNT = 4;
export const MAX_PHOTO_COUNT = 4;

export function isDraftEmpty({ text, quotes, photos }: Draft): boolean {
  return text.trim() === '' && quotes.length === 0 && photos.length === 0;
}

export function findQuoteProblem({ text }: CodeQuote): string | undefined {
  return countCharacters(text) > MAX_TEXT_LENGTH
    ? 'This is too long to quote. Select fewer lines.'
    : undefined;
}

/** Returns the sentence that tells the user why `draft` cannot be sent, if it cannot. */
export function findDraftProblem({ text, quotes, photos }: Draft): string | undefined {
  const excess = countCharacters(text) - MAX_TEXT_LENGTH;
  if (excess > 0) {
    return `This is too long by ${excess}. Shorten it to continue.`;
  }
  if (quotes.length > MAX_QUOTE_COUNT) {
    return `A question can have ${MAX_QUOTE_COUNT} quotes. Remove some to continue.`;
  }
  return photos.length > MAX_PHOTO_COUNT
    ? `A question can have ${MAX_PHOTO_COUNT} photos. Remove some to continue.`
    : undefined;
}

import { diffWordsWithSpace } from 'diff';

import type { DiffLine } from './parseHunk';
import { tokenizeLine, type TokenStyle } from './syntax';

/** A changed word has no syntax colour, which would lack contrast on its stronger tint. */
export type Segment = { text: string; style: TokenStyle | 'changed' };

/** Longer lines are cut, with a label. One minified line could otherwise stall text layout. */
export const MAX_DISPLAYED_LENGTH = 4_000;
const MAX_HIGHLIGHTED_LENGTH = 500;
const MAX_WORD_EDIT_COUNT = 40;
/** Below this share of common text, two lines are unrelated and marking their words is noise. */
const MIN_COMMON_RATIO = 0.4;
const TAB = '    ';
// Control characters, and the bidirectional ones that make code read differently than it runs.
// eslint-disable-next-line no-control-regex
const INVISIBLE_CHARACTERS = /[\x00-\x1f\x7f\u200b\u2028-\u202e\u2066-\u2069]/g;

function describeCharacter(character: string): string {
  const codePoint = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return character === '\r' ? '‹CR›' : `‹U+${codePoint}›`;
}

/** A final carriage return is shown only where it differs between a line and its counterpart. */
export function formatText(text: string, counterpartText = text): string {
  const content = counterpartText.endsWith('\r') ? text.replace(/\r$/, '') : text;
  return content
    .slice(0, MAX_DISPLAYED_LENGTH)
    .replace(/\t/g, TAB)
    .replace(INVISIBLE_CHARACTERS, describeCharacter);
}

/** Returns, for each character of `text`, whether it belongs to a word that `otherText` lacks. */
function findChangedCharacters(text: string, otherText: string): boolean[] {
  const changes = diffWordsWithSpace(otherText, text, { maxEditLength: MAX_WORD_EDIT_COUNT }) ?? [];
  const commonText = changes.map(change => (change.added || change.removed ? '' : change.value));
  const longerLength = Math.max(text.trim().length, otherText.trim().length);
  if (commonText.join('').trim().length < longerLength * MIN_COMMON_RATIO) {
    return [];
  }
  return changes
    .filter(change => !change.removed)
    .flatMap(change => new Array<boolean>(change.value.length).fill(change.added));
}

/** Splits `line` into runs of one style. */
export function getLineSegments(line: DiffLine, language: string | undefined): Segment[] {
  const text = formatText(line.text, line.counterpartText);
  if (text.length > MAX_HIGHLIGHTED_LENGTH) {
    return [{ text, style: 'plain' }];
  }
  const changedCharacters =
    line.counterpartText === undefined
      ? []
      : findChangedCharacters(text, formatText(line.counterpartText, line.text));
  const segments: Segment[] = [];
  let offset = 0;
  for (const token of tokenizeLine(text, language)) {
    for (const character of token.text) {
      const style = changedCharacters[offset] ? 'changed' : token.style;
      const lastSegment = segments.at(-1);
      if (lastSegment?.style === style) {
        lastSegment.text += character;
      } else {
        segments.push({ text: character, style });
      }
      offset += character.length;
    }
  }
  return segments;
}

import type { ProposalPrefill } from '../navigation/routes';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../screens/board/proposalRules';

/** The host refuses these in a card. Joiners and direction marks are ordinary text. */
const INVISIBLE_CHARACTER = /(?![\n\t\u200c-\u200f])[\p{Cc}\p{Cf}\p{Cs}]/gu;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength ? text : `${characters.slice(0, maxLength - 1).join('')}…`;
}

function extractFirstSentence(markdown: string): string {
  const firstLine = markdown.split('\n').find(line => /^(?!```).*[\p{L}\p{N}]/u.test(line)) ?? '';
  const plainText = firstLine
    .replace(/^\s*(?:#+|>|[-*+]|\d+\.)\s+/, '')
    .replace(/\[([^\]]*)\]\([^)]*\)/g, '$1')
    .replace(/\\([!-/:-@[-`{-~])|\*\*|`/g, '$1');
  return plainText.replace(/[.:](?:\s.*)?$/, '').trim();
}

/** Turns an answer into a proposal that the host accepts as it is. */
export function createProposalPrefill(answerText: string): ProposalPrefill {
  const text = answerText.replace(INVISIBLE_CHARACTER, '').trim();
  return {
    title: truncateText(extractFirstSentence(text), MAX_TITLE_LENGTH),
    description: truncateText(text, MAX_DESCRIPTION_LENGTH),
  };
}

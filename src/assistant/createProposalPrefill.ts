import type { ProposalPrefill } from '../navigation/routes';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '../screens/board/proposalRules';
import { convertToPlainText } from '../utils/convertToPlainText';
import { truncateText } from '../utils/text';

/** The host refuses these in a card. Joiners and direction marks are ordinary text. */
const INVISIBLE_CHARACTER = /(?![\n\t\u200c-\u200f])[\p{Cc}\p{Cf}\p{Cs}]/gu;

function extractFirstSentence(text: string): string {
  const [firstLine = ''] = text.replace(/^(?:•|\d+\.) /, '').split('\n');
  return firstLine.replace(/[.:](?:\s.*)?$/, '');
}

/** Turns an answer into a proposal that the host accepts as it is. */
export function createProposalPrefill(answerText: string): ProposalPrefill {
  const text = convertToPlainText(answerText).replace(INVISIBLE_CHARACTER, '');
  // The ellipsis takes the last character.
  return {
    title: truncateText(extractFirstSentence(text), MAX_TITLE_LENGTH - 1),
    description: truncateText(text, MAX_DESCRIPTION_LENGTH - 1),
  };
}

import { countCharacters } from '../../utils/text';

// A test compares these limits with the host's OpenAPI document.
export const MAX_TITLE_LENGTH = 120;
export const MAX_DESCRIPTION_LENGTH = 4000;

export type ProposalErrors = { title?: string; description?: string };

export function checkLength(text: string, maxLength: number): string | undefined {
  const excess = countCharacters(text) - maxLength;
  return excess > 0 ? `This is too long by ${excess}. Shorten it to continue.` : undefined;
}

export function validateProposal(title: string, description: string): ProposalErrors {
  return {
    title: title.trim() ? checkLength(title.trim(), MAX_TITLE_LENGTH) : 'Enter a title.',
    description: checkLength(description, MAX_DESCRIPTION_LENGTH),
  };
}

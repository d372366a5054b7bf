import { validateProposal } from '../../src/screens/board/proposalRules';
import { createProposalPrefill } from '../../src/assistant/createProposalPrefill';

test.each([
  ['a sentence', '**Pin** `client.py` to v9.1. It broke.', 'Pin client.py to v9.1'],
  ['a heading', '## Retry deliveries\n\nThey are dropped.', 'Retry deliveries'],
  ['a list', '- First step\n- Second step', 'First step'],
])('the title is the plain start of %s', (_name, answerText, expectedTitle) => {
  expect(createProposalPrefill(answerText).title).toBe(expectedTitle);
});

test('a long answer is truncated to the limits, between characters', () => {
  const { title, description } = createProposalPrefill('🐈'.repeat(5000));

  expect(validateProposal(title, description)).toEqual({});
  expect(title).toBe(`${'🐈'.repeat(119)}…`);
});

test('characters that the host refuses are removed', () => {
  expect(createProposalPrefill('a\u200bb\u001bc\u202e').description).toBe('abc');
});

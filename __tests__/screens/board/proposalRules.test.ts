import document from '../../../server/openapi.json';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  validateProposal,
} from '../../../src/screens/board/proposalRules';

test('the limits are those of the host', () => {
  const { title, description } = document.components.schemas.CardCreate.properties;

  expect([MAX_TITLE_LENGTH, MAX_DESCRIPTION_LENGTH]).toEqual([
    title.maxLength,
    description.maxLength,
  ]);
});

test('an emoji counts as one character', () => {
  expect(validateProposal('🐈'.repeat(MAX_TITLE_LENGTH), '').title).toBeUndefined();
});

test('a long title says by how much', () => {
  expect(validateProposal('x'.repeat(MAX_TITLE_LENGTH + 3), '').title).toMatch(/too long by 3/);
});

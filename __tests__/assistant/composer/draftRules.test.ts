import document from '../../../server/openapi.json';
import {
  MAX_PHOTO_COUNT,
  MAX_QUOTE_COUNT,
  MAX_TEXT_LENGTH,
} from '../../../src/assistant/composer/draftRules';

test('the limits equal those of the host', () => {
  const { QuestionCreate, CodeQuote } = document.components.schemas;

  expect(QuestionCreate.properties).toMatchObject({
    text: { maxLength: MAX_TEXT_LENGTH },
    quotes: { maxItems: MAX_QUOTE_COUNT },
    attachmentIds: { maxItems: MAX_PHOTO_COUNT },
  });
  expect(CodeQuote.properties.text.maxLength).toBe(MAX_TEXT_LENGTH);
});

import { TypedTextTracker } from '../../../src/screens/terminal/TypedTextTracker';

function trackChanges(fieldTexts: string[]): string[] {
  const tracker = new TypedTextTracker('');
  return fieldTexts.map(text => tracker.applyChange(text)).filter(Boolean);
}

test.each([
  ['Latin and Cyrillic letters are sent at once', ['é', 'éя'], ['é', 'я']],
  ['a deleted emoji is one Backspace', ['a🐈', 'a'], ['a🐈', '\x7f']],
  ['a replaced word is corrected in place', ['teh', 'the'], ['teh', '\x7f\x7fhe']],
  ['Korean is sent when the word ends', ['ㅎ', '하', '한', '한그', '한글', '한글 '], ['한글 ']],
  ['Japanese is sent after conversion', ['ね', 'ねk', 'ねこ', '猫', '猫。'], ['猫。']],
  ['a deleted composition sends nothing', ['하', 'ㅎ', ''], []],
  ['smart punctuation is sent as typed', ['“a” -', '“a” —'], ['"a" -', '-']],
])('%s', (_name, fieldTexts, expectedInputs) => {
  expect(trackChanges(fieldTexts)).toEqual(expectedInputs);
});

test('a committed composition is not sent again', () => {
  const tracker = new TypedTextTracker('');
  tracker.applyChange('한');

  const inputs = [tracker.commitComposition(), tracker.applyChange('한a')];

  expect(inputs).toEqual(['한', 'a']);
});

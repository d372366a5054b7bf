import { getLineSegments } from '../../../src/components/diff/lineSegments';
import { getLanguage } from '../../../src/components/diff/syntax';

function getSegments(text: string, counterpartText?: string, path = 'main.py') {
  return getLineSegments({ kind: 'added', text, counterpartText }, getLanguage(path));
}

function getText(text: string, counterpartText?: string): string {
  return getSegments(text, counterpartText)
    .map(segment => segment.text)
    .join('');
}

test('a line is split by syntax and by its changed words', () => {
  const segments = getSegments('return timeout * 10', 'return timeout * 5');

  expect(segments).toEqual([
    { text: 'return', style: 'keyword' },
    { text: ' timeout * ', style: 'plain' },
    { text: '10', style: 'changed' },
  ]);
});

test('a changed word is found after a character outside the basic plane', () => {
  const segments = getSegments('🐈 cat says meow', '🐈 cat says purr');

  expect(segments.filter(segment => segment.style === 'changed')).toMatchObject([{ text: 'meow' }]);
});

test('unrelated lines have no changed words', () => {
  const segments = getSegments('    for attempt in range(5):', '    response = post(url)');

  expect(segments.filter(segment => segment.style === 'changed')).toEqual([]);
});

test('a carriage return is hidden when both sides have one', () => {
  expect(getText('b = 2\r', 'b = 1\r')).toBe('b = 2');
});

test('a carriage return is shown when it is the change', () => {
  expect(getText('b = 1\r', 'b = 1')).toBe('b = 1‹CR›');
});

test('a bidirectional override is shown instead of applied', () => {
  expect(getText('admin\u202e = 1')).toBe('admin‹U+202E› = 1');
});

test.each([
  ['src/App.tsx', 'tsx'],
  ['lib/main.rs', 'rs'],
  ['deploy/Dockerfile', 'dockerfile'],
  ['notes.unknown', undefined],
  ['constructor', undefined],
])('the language of %s is %s', (path, expected) => {
  expect(getLanguage(path)).toBe(expected);
});

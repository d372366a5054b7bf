import { resolveLink } from '../../../src/screens/files/fileLocation';

test.each([
  ['next.md', { path: 'docs/guides/next.md' }],
  ['./../img/a%20b.png?raw=true', { path: 'docs/img/a b.png' }],
  ['/src/main.py#L12-L20', { path: 'src/main.py', line: 12 }],
  ['next.md#Limits', { path: 'docs/guides/next.md' }],
  ['100%.md', { path: 'docs/guides/100%.md' }],
  ['../', { path: 'docs' }],
])('the link %s leads into the project', (href, expected) => {
  expect(resolveLink('docs/guides/first.md', href)).toEqual(expected);
});

test.each([
  '../../../secret',
  '%2e%2e/../../secret',
  'https://example.com/a.png',
  '//example.com/a.png',
])('the link %s has no location in the project', href => {
  expect(resolveLink('docs/guides/first.md', href)).toBeUndefined();
});

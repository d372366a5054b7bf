import { screen } from '@testing-library/react-native';

import { createHostWith, openGitSection } from '../../../../dev/testing/openGitSection';
import type { FileDiff } from '../../../../src/api/generated';

test('staging a file opens the next unstaged one', async () => {
  const { tap } = await openGitSection();
  await tap(/^client.py/);
  await screen.findByLabelText(/^Added line 1: from payments/);

  await tap('Stage file');

  expect(await screen.findByRole('heading', { name: 'pyproject.toml' })).toBeOnTheScreen();
});

test('a file with one unstaged hunk is in both groups', async () => {
  const { tap } = await openGitSection();
  await tap(/^delivery.py/);

  await tap('Unstage hunk 2');
  await tap('Status', 'tab');

  expect(await screen.findAllByRole('button', { name: /^delivery.py/ })).toHaveLength(2);
});

test('selected lines are quoted to the assistant with their location', async () => {
  const { tap } = await openGitSection();
  await tap(/^delivery.py/);

  await tap(/^Added line 4:/, 'checkbox');
  await tap(/^Added line 5:/, 'checkbox');
  await tap('Quote to assistant');

  expect(await screen.findByLabelText(/^Remove quote .*delivery.py.*4.5/)).toBeOnTheScreen();
});

test.each<[string, Partial<FileDiff>]>([
  ['1 KB → 1.5 KB', { kind: 'binary', hunks: [], oldByteCount: 1024, newByteCount: 1536 }],
  ['From regular file to executable', { hunks: [], newMode: '100755' }],
  ['From old/delivery.py', { change: 'renamed', oldPath: 'old/delivery.py' }],
  ['Submodule', { kind: 'submodule' }],
  ['Too long to show in full', { isTruncated: true, hunks: [] }],
])('a diff that is not plain lines says “%s”', async (expected, fields) => {
  const { tap } = await openGitSection(createHostWith('/git/diff', fields));

  await tap(/^delivery.py/);

  expect(await screen.findByText(expected, { exact: false })).toBeOnTheScreen();
});

test('a long diff renders only the rows near the viewport', async () => {
  const hunks = [`@@ -0,0 +1,10000 @@\n${'+total = 1\n'.repeat(10_000)}`];
  const { tap } = await openGitSection(createHostWith<FileDiff>('/git/diff', { hunks }));

  await tap(/^delivery.py/);

  expect((await screen.findAllByLabelText(/^Added line/)).length).toBeLessThan(100);
});

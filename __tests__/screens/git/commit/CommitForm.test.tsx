import { fireEvent, screen } from '@testing-library/react-native';

import { createHostWith, openGitSection } from '../../../../dev/testing/openGitSection';
import type { CommitAttempt, GitStatus } from '../../../../src/api/generated';
import { UNREACHABLE_ERROR } from '../../../../src/api/HostError';
import { createDemoError, type DemoHost } from '../../../../src/demo/DemoHost';

async function enterMessage(message: string, host?: DemoHost) {
  const app = await openGitSection(host);
  fireEvent.changeText(await screen.findByLabelText('Commit message'), message);
  return app;
}

function failCommit(host: DemoHost, error: unknown): void {
  host.addRoute('POST', '/git/commit', () => Promise.reject(error));
}

test.each([
  ['blank', ' \n'],
  ['longer than 500 characters', 'a'.repeat(501)],
])('a message that is %s cannot be committed', async (_description, message) => {
  await enterMessage(message);

  expect(screen.getByRole('button', { name: 'Commit 2 files' })).toBeDisabled();
});

test('the limit counts characters, not UTF-16 units', async () => {
  await enterMessage('🐈'.repeat(500));

  expect(screen.getByRole('button', { name: 'Commit 2 files' })).toBeEnabled();
});

test('the request names the staged set that was shown', async () => {
  const host = createHostWith<GitStatus>('/git/status', { stagedRevision: 'shown' });
  const createCommit = jest.fn(() => new Promise(() => {}));
  host.addRoute('POST', '/git/commit', createCommit);
  const { tap } = await enterMessage('Retry', host);

  await tap('Commit 2 files');

  expect(createCommit.mock.calls).toMatchObject([
    [{ body: { message: 'Retry', stagedRevision: 'shown' } }],
  ]);
});

test.each([
  ['identity_missing', 'Git doesn’t know who you are'],
  ['unresolved_conflicts', 'Conflicts are still open'],
  ['staged_changed', 'The staged changes are different now'],
])('%s has its own wording and keeps the message', async (code, expected) => {
  const { host, tap } = await enterMessage('Retry');
  failCommit(host, createDemoError(409, code, 'Refused'));

  await tap('Commit 2 files');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('Commit message')).toHaveDisplayValue('Retry');
});

test('a hook’s refusal is shown when the response to the commit was lost', async () => {
  const { host, tap } = await enterMessage('Retry');
  failCommit(host, UNREACHABLE_ERROR);
  const error = { code: 'commit_rejected', message: '3 tests failed' };
  const attempt: CommitAttempt = { requestId: '', state: 'failed', commit: null, error };
  host.addRoute('GET', '/git/commit-attempts/:requestId', () => attempt);

  await tap('Commit 2 files');

  expect(await screen.findByText('3 tests failed')).toBeOnTheScreen();
});

test('a commit that the host does not know is reported as uncertain', async () => {
  const { host, tap } = await enterMessage('Retry');
  failCommit(host, UNREACHABLE_ERROR);
  host.addRoute('GET', '/git/commit-attempts/:requestId', () => {
    throw createDemoError(404, 'commit_attempt_not_found', 'Unknown');
  });

  await tap('Commit 2 files');

  expect(await screen.findByText('The commit may not have been made')).toBeOnTheScreen();
  expect(screen.getByLabelText('Commit message')).toHaveDisplayValue('Retry');
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { createHostWith, openGitSection } from '../../../../dev/testing/openGitSection';
import type { GitBranch, GitStatus, GitStatusEntry } from '../../../../src/api/generated';
import { createDemoTransport } from '../../../../src/demo/createDemoTransport';
import { createDemoError } from '../../../../src/demo/DemoHost';

const BRANCH: GitBranch = {
  name: 'main',
  headHash: 'a1b2c3d4e5',
  isDetached: false,
  upstream: null,
  aheadCount: 0,
  behindCount: 0,
  operation: null,
};

const ENTRY: GitStatusEntry = {
  path: 'main.py',
  oldPath: null,
  change: 'modified',
  isOutsideProject: false,
  addedLineCount: null,
  deletedLineCount: null,
  staged: false,
  isUntracked: false,
  conflict: null,
};

function openStatus(fields: Partial<GitStatus>) {
  return openGitSection(createHostWith('/git/status', fields));
}

test.each<[Partial<GitBranch>, string]>([
  [{ aheadCount: 2, behindCount: 1 }, 'main · 2 ahead · 1 behind'],
  [{ name: null, isDetached: true }, 'Detached at a1b2c3d'],
  [{ headHash: null }, 'main · no commits yet'],
  [{ operation: 'rebase' }, 'Rebase in progress'],
])('the branch state %j reads “%s”', async (branch, expected) => {
  await openStatus({ branch: { ...BRANCH, ...branch } });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a file moves to Staged before the host answers, and back when it refuses', async () => {
  const { host, tap } = await openGitSection();
  let rejectRequest: (error: unknown) => void = () => {};
  host.addRoute('POST', '/git/stage', () => new Promise((_, reject) => (rejectRequest = reject)));

  await tap('Stage pyproject.toml', 'checkbox');
  expect(screen.getByText('Staged · 3')).toBeOnTheScreen();
  await act(async () => rejectRequest(createDemoError(409, 'git_locked', 'Locked')));

  expect(await screen.findByText('Staged · 2')).toBeOnTheScreen();
  expect(screen.getByText(/^Another git command is running/)).toBeOnTheScreen();
});

test('Unstage all leaves out the files outside the project', async () => {
  const outsideEntry = { ...ENTRY, path: '../other.py', isOutsideProject: true, staged: true };
  const { host, tap } = await openStatus({ entries: [outsideEntry, { ...ENTRY, staged: true }] });
  const unstage = jest.fn(() => new Promise(() => {}));
  host.addRoute('POST', '/git/unstage', unstage);

  await tap('Unstage all');

  await waitFor(() =>
    expect(unstage).toHaveBeenCalledWith(expect.objectContaining({ body: { paths: ['main.py'] } })),
  );
});

test('staging a conflicted file asks first', async () => {
  const { tap } = await openStatus({
    entries: [{ ...ENTRY, change: 'conflicted', conflict: 'both_modified' }],
  });

  await tap('Stage main.py', 'checkbox');

  expect(await screen.findByText('Mark main.py as resolved?')).toBeOnTheScreen();
  expect(screen.getByText('Conflicted · 1', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a truncated status says so', async () => {
  await openStatus({ isTruncated: true });

  expect(await screen.findByText('Showing the first 5 changes')).toBeOnTheScreen();
});

test('a project outside a repository has its own empty state', async () => {
  const host = createDemoTransport();
  host.addRoute('GET', '/git/status', () => {
    throw createDemoError(404, 'not_a_repository', 'No repository');
  });

  await openGitSection(host);

  expect(await screen.findByText('Not a git repository')).toBeOnTheScreen();
});

test('leaving the section ends the watch', async () => {
  const host = createDemoTransport();
  const onFrame = jest.fn();
  host.addFrameListener(onFrame);
  const { tap } = await openGitSection(host);

  await tap('Board', 'tab');

  expect(onFrame.mock.calls.flat().filter(frame => frame.type === 'git.watch')).toEqual([
    { type: 'git.watch', projectId: 'billing-api' },
    { type: 'git.watch', projectId: null },
  ]);
});

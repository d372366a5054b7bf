/** The app against repositories in each unusual state. */
import { rmSync, symlinkSync } from 'node:fs';

import { expect } from './support/fixtures';
import { commitFile, getCheckbox, NUMBERED_TEXT, stageWithHook, test } from './support/git';

test('the first commit of a repository can be made', async ({ app, page, project, openGit }) => {
  project.runGit('update-ref', '-d', 'HEAD');
  project.runGit('rm', '--quiet', '--cached', 'README.md');
  await openGit();
  await expect(app.getText('main · no commits yet')).toBeVisible();

  await getCheckbox(page, 'Stage README.md').click();
  await app.getField('Commit message').fill('Start');
  await app.tap('Commit 1 file');

  await expect(app.getText(/^Committed/)).toBeVisible();
  expect(project.runGit('log', '--format=%s')).toBe('Start\n');
});

test('a detached HEAD is named, with a warning', async ({ app, project, openGit }) => {
  project.runGit('switch', '--quiet', '--detach');

  await openGit();

  const shortHash = project.runGit('rev-parse', 'HEAD').slice(0, 7);
  await expect(app.getText(`Detached at ${shortHash}`)).toBeVisible();
  await expect(app.getText('Not on a branch')).toBeVisible();
});

test('a rebase says how to go on once its conflict is resolved', async ({
  app,
  page,
  project,
  openGit,
}) => {
  project.runGit('branch', 'topic');
  commitFile(project, 'README.md', '# Ours\n');
  project.runGit('switch', '--quiet', 'topic');
  commitFile(project, 'README.md', '# Theirs\n');
  expect(() => project.runGit('rebase', '--quiet', 'main')).toThrow();
  await openGit();
  await expect(app.getText('Rebase in progress')).toBeVisible();

  await getCheckbox(page, 'Stage README.md').click();
  await app.tap('Mark as resolved');

  await expect(app.getText(/git rebase --continue/)).toBeVisible();
});

test('a symlink’s diff shows its target', async ({ app, page, project, openGit }) => {
  symlinkSync('README.md', `${project.directory}/latest`);
  await openGit();

  await app.tap(/^latest/);

  await expect(app.getText(/^Symbolic link/).first()).toBeVisible();
  await expect(getCheckbox(page, 'Added line 1: README.md')).toBeVisible();
});

test('a submodule’s diff shows its commit', async ({ app, page, project, openGit }) => {
  const hash = project.runGit('rev-parse', 'HEAD').trim();
  project.runGit('clone', '--quiet', '.', 'vendor');
  project.runGit('update-index', '--add', '--cacheinfo', `160000,${hash},vendor`);
  await openGit();

  await app.tap(/^vendor/);

  await expect(app.getText(/^Submodule/).first()).toBeVisible();
  await expect(getCheckbox(page, `Added line 1: Subproject commit ${hash}`)).toBeVisible();
});

test('a diff beyond the limit is labelled, and staged only as a whole', async ({
  app,
  project,
  openGit,
}) => {
  project.writeFile('dump.sql', 'INSERT;\n'.repeat(30_000));
  await openGit();

  await app.tap(/^dump.sql/);

  await expect(app.getText(/^Too long to show in full/).first()).toBeInViewport();
  await expect(app.getButton('Stage hunk 1')).toBeHidden();
});

test('an untracked file is staged from its diff', async ({ app, page, project, openGit }) => {
  project.writeFile('retry.py', 'MAX_ATTEMPTS = 5\r\n');
  await openGit();
  await app.tap(/^retry.py/);
  await expect(getCheckbox(page, 'Added line 1: MAX_ATTEMPTS = 5')).toBeVisible();

  await app.tap('Stage file');

  await expect(app.getText('Staged · 1')).toBeVisible();
  expect(project.runGit('show', ':retry.py')).toBe('MAX_ATTEMPTS = 5\r\n');
});

test('unstaging a renamed file’s hunk keeps the rename', async ({ app, project, openGit }) => {
  commitFile(project, 'old.txt', NUMBERED_TEXT);
  project.runGit('mv', 'old.txt', 'new.txt');
  project.writeFile('new.txt', `${NUMBERED_TEXT}line 41\n`);
  project.runGit('add', 'new.txt');
  await openGit();
  await app.tap(/^new.txt/);

  await app.getButton('Unstage hunk 1').first().click();

  const readStatus = () => project.runGit('--no-optional-locks', 'status', '--short');
  await expect.poll(readStatus).toBe('RM old.txt -> new.txt\n');
});

test('history is searched by author', async ({ app, page, project, openGit }) => {
  project.runGit('commit', '--allow-empty', '--message=Tidy', '--author=Mina <mina@example.com>');
  await openGit();
  await app.selectTab('History');
  await app.tap('Search history');

  await app.getField('Message or author').fill('mina');

  await expect(page.getByTestId('commit')).toHaveText([/Tidy/]);
});

test('a missing identity has its own message', async ({ app, host, project, openGit }) => {
  stageWithHook(project, 'true');
  rmSync(`${host.directory}/home/.gitconfig`);
  project.runGit('config', 'user.useConfigOnly', 'true');
  await openGit();

  await app.getField('Commit message').fill('Shorten the title');
  await app.tap('Commit 1 file');

  await expect(app.getText('Git doesn’t know who you are')).toBeVisible();
});

test('a file that is staged during the tap stops the commit', async ({
  app,
  page,
  project,
  openGit,
}) => {
  stageWithHook(project, 'true');
  await page.route(/\/git\/commit\?/, route => {
    project.writeFile('unseen.txt', 'From an agent\n');
    project.runGit('add', 'unseen.txt');
    return route.continue();
  });
  await openGit();

  await app.getField('Commit message').fill('Shorten the title');
  await app.tap('Commit 1 file');

  await expect(app.getText('The staged changes are different now')).toBeVisible();
  await expect(app.getText('Staged · 2')).toBeVisible();
  expect(project.runGit('log', '--format=%s')).toBe('Add the README\n');
});

test('a hook that outlasts the request timeout commits once', async ({ app, project, openGit }) => {
  stageWithHook(project, 'sleep 16');
  await openGit();

  await app.getField('Commit message').fill('Shorten the title');
  await app.tap('Commit 1 file');

  await expect(app.getText('Hooks are still running…')).toBeVisible();
  await expect(app.getText(/^Committed/)).toBeVisible();
  expect(project.runGit('log', '--format=%s')).toBe('Shorten the title\nAdd the README\n');
});

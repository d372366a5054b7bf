import { expect } from './support/fixtures';
import { commitFile, getCheckbox, NUMBERED_TEXT, stageWithHook, test } from './support/git';

test('acceptance 10: a staged file is committed and appears at the top of History', async ({
  app,
  page,
  project,
  openGit,
}) => {
  project.writeFile('retry.py', 'MAX_ATTEMPTS = 5\n');
  project.writeFile('notes.txt', 'Not ready\n');
  await openGit();

  await app.getField('Commit message').fill('Retry five times');
  await expect(app.getButton('Commit')).toBeDisabled();
  await getCheckbox(page, 'Stage retry.py').click();
  await app.tap('Commit 1 file');
  await expect(app.getText(/^Committed/)).toBeVisible();
  await app.selectTab('History');

  await expect(page.getByTestId('commit').first()).toContainText(/Retry five times.*You/);
  expect(project.runGit('show', '--name-only', '--format=%s')).toBe(
    'Retry five times\n\nretry.py\n',
  );
});

test('the status follows edits on the computer', async ({ app, project, openGit }) => {
  await openGit();
  await expect(app.getText('Nothing to commit')).toBeVisible();

  project.writeFile('pages/[id] é.ts', 'one\ntwo\n');

  await expect(app.getButton('[id] é.ts, added, pages')).toContainText('+2');
});

test('staging a hunk stages only its lines', async ({ app, project, openGit }) => {
  commitFile(project, 'list.txt', NUMBERED_TEXT);
  project.writeFile(
    'list.txt',
    NUMBERED_TEXT.replace('line 1\n', 'first\n').replace('line 20', 'middle'),
  );
  await openGit();

  await app.tap(/^list.txt/);
  await app.tap('Stage hunk 2');

  await expect(app.getText('middle')).toBeHidden();
  await expect(app.getText('first')).toBeVisible();
  expect(project.runGit('show', ':list.txt')).toBe(NUMBERED_TEXT.replace('line 20', 'middle'));
});

test('staging a long hunk from its pinned header goes on at the start of the next', async ({
  app,
  page,
  project,
  openGit,
}) => {
  commitFile(project, 'list.txt', NUMBERED_TEXT);
  const firstEdit = 'first edit\n'.repeat(100) + NUMBERED_TEXT;
  project.writeFile('list.txt', `${firstEdit}second edit\n${'more\n'.repeat(100)}`);
  await openGit();
  await app.tap(/^list.txt/);
  await getCheckbox(page, 'Added line 5: first edit').hover();
  await page.mouse.wheel(0, 1_200);
  await expect(getCheckbox(page, 'Added line 70: first edit')).toBeInViewport();

  await app.getButton('Stage hunk 1').last().click();

  await expect(app.getText('second edit')).toBeInViewport();
  expect(project.runGit('show', ':list.txt')).toBe(firstEdit);
});

test('after its last hunk is staged, a file shows its staged diff', async ({
  app,
  project,
  openGit,
}) => {
  project.writeFile('README.md', '# Billing\n');
  await openGit();

  await app.tap(/^README.md/);
  await app.getButton('Stage hunk 1').last().click();

  await expect(app.getButton('Unstage file')).toBeEnabled();
  await expect(app.getText(/^# Billing$/)).toBeVisible();
});

test('expanded context has the file’s lines and their new numbers', async ({
  app,
  page,
  project,
  openGit,
}) => {
  commitFile(project, 'list.txt', NUMBERED_TEXT);
  project.writeFile('list.txt', `title\n${NUMBERED_TEXT}`);
  await openGit();

  await app.tap(/^list.txt/);
  await app.tap('Show 37 unchanged lines');

  await expect(getCheckbox(page, 'Line 11: line 10')).toBeVisible();
});

for (const action of ['Stage file', 'Stage hunk 1']) {
  test(`“${action}” refuses and reloads a file that changed after it was shown`, async ({
    app,
    project,
    openGit,
  }) => {
    project.writeFile('README.md', 'reviewed\n');
    await openGit();
    await app.tap(/^README.md/);
    await expect(app.getText('reviewed')).toBeVisible();
    project.writeFile('README.md', 'unseen\n');
    await expect(app.getText('This file changed on your computer')).toBeVisible();

    // The list repeats the current hunk's header on top of its rows.
    await app.getButton(action).last().click();

    await expect(app.getText('This file changed, review it again')).toBeVisible();
    await expect(app.getText('unseen')).toBeVisible();
    expect(project.runGit('diff', '--cached')).toBe('');
  });
}

test('a hook’s refusal shows its output, and the message survives a restart', async ({
  app,
  page,
  project,
  openGit,
}) => {
  stageWithHook(project, 'echo "E501 line too long"; exit 1');
  await openGit();

  await app.getField('Commit message').fill('Shorten the title');
  await app.tap('Commit 1 file');
  await expect(app.getText('E501 line too long')).toBeVisible();
  await page.reload();
  await app.openProject(project.name);
  await app.selectTab('Git');

  await expect(app.getField('Commit message')).toHaveValue('Shorten the title');
});

test('a commit whose hook outlasts the app finishes once, and the app reports it', async ({
  app,
  page,
  project,
  openGit,
}) => {
  stageWithHook(project, 'until [ -e .git/proceed ] || [ ! -d .git ]; do sleep 0.1; done');
  await openGit();
  await app.getField('Commit message').fill('Shorten the title');
  await app.tap('Commit 1 file');
  await expect(app.getText('Hooks are still running…')).toBeVisible();
  await page.reload();
  await app.openProject(project.name);
  await app.selectTab('Git');
  await expect(app.getText('Hooks are still running…')).toBeVisible();

  project.writeFile('.git/proceed', '');

  await expect(app.getText(/^Committed/)).toBeVisible();
  await expect(app.getField('Commit message')).toHaveValue('');
  expect(project.runGit('log', '--format=%s')).toBe('Shorten the title\nAdd the README\n');
});

test('history loads older pages while it scrolls', async ({ app, page, project, openGit }) => {
  for (let number = 1; number <= 60; number++) {
    project.runGit('commit', '--quiet', '--allow-empty', '--message', `Step ${number}`);
  }
  await openGit();

  await app.selectTab('History');
  await app.getText('Step 58').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000);
    await expect(app.getText('Add the README')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a file’s history opens its diff from before a rename', async ({
  app,
  page,
  project,
  openGit,
}) => {
  project.runGit('mv', 'README.md', 'GUIDE.md');
  project.runGit('commit', '--quiet', '--message', 'Rename the README');
  project.writeFile('GUIDE.md', '# Guide\n');
  await openGit();

  await app.tap(/^GUIDE.md/);
  await app.tap('Diff options');
  await app.tap('File history');
  await app.tap(/^Add the README/);

  await expect(page.getByRole('heading', { name: 'README.md' })).toBeVisible();
  await expect(getCheckbox(page, 'Added line 1: # billing-api')).toBeVisible();
});

test('a card shows its own changes after they were committed and replaced', async ({
  app,
  page,
  host,
  client,
  project,
}) => {
  project.writeFile('README.md', 'Modified before the card\n');
  await client.applyAction(await client.createCard(project.id, 'Round totals'), 'approve');
  await app.openBoard(host, project.name);
  await expect(app.getColumn('Done')).toContainText('1 file');
  commitFile(project, 'CHANGELOG.md', 'Replaced\n');

  await app.getColumn('Done').getByText('Round totals').click();
  await app.tap(/^CHANGELOG.md/);

  await expect(getCheckbox(page, 'Added line 1: - Round totals')).toBeVisible();
  await expect(app.getText(/^1 of 1/)).toBeVisible();
});

test('a wide window shows the diff side by side, next to the status', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await app.openDemoBoard();

  await app.selectTab('Git');

  await expect(app.getText('Staged · 2')).toBeVisible();
  await expect(
    getCheckbox(page, 'Deleted line 3: TIMEOUT_SECONDS = 5, Added line 4: TIMEOUT_SECONDS = 10'),
  ).toBeVisible();
});

test('without wrapping, the code scrolls sideways and its hunk button stays in view', async ({
  app,
  page,
  project,
  openGit,
}) => {
  project.writeFile('long.py', `total = ${'amount + '.repeat(20)}42\n`);
  await openGit();
  await app.tap(/^long.py/);

  await app.tap('Diff options');
  await app.tap('Don’t wrap lines');
  const lastToken = page.getByText('42', { exact: true });
  await expect(lastToken).not.toBeInViewport();
  await lastToken.scrollIntoViewIfNeeded();

  await expect(lastToken).toBeInViewport();
  await expect(app.getButton('Stage hunk 1').last()).toBeInViewport();
});

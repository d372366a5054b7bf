import { expect, test } from './support/FilesDriver';

test('the tree opens a directory, and marks changed and ignored entries', async ({
  app,
  project,
  openFiles,
}) => {
  project.writeFile('.gitignore', '*.log\n');
  project.writeFile('README.md', 'changed');
  project.writeFile('src/new.py', '');
  project.writeFile('src/debug.log', '');

  await openFiles('src');

  await expect(app.getButton('README.md, modified')).toBeVisible();
  await expect(app.getButton('src, folder, has changes')).toBeVisible();
  await expect(app.getButton('new.py, added')).toBeVisible();
  await expect(app.getButton('debug.log, ignored')).toBeVisible();
});

test('the tree and the open file follow changes on the computer', async ({
  app,
  project,
  files,
  openFiles,
}) => {
  await app.page.setViewportSize({ width: 1180, height: 820 });
  project.writeFile('notes.txt', 'first');
  await openFiles('notes.txt');
  await expect(files.editor).toHaveText('first');

  project.writeFile('notes.txt', 'second');
  project.writeFile('added.txt', '');

  await expect(files.editor).toHaveText('second');
  await expect(app.getButton('added.txt, added')).toBeVisible();
});

test('a directory of 20,000 entries scrolls to its end with few rows mounted', async ({
  app,
  project,
  openFiles,
}) => {
  project.writeFile('.gitignore', 'zz/\n');
  for (let number = 1; number <= 20_000; number++) {
    project.writeFile(`zz/${number}.txt`, '');
  }
  await openFiles('zz');
  await expect(app.getButton('1.txt, ignored')).toBeVisible();
  const tree = app.page.getByTestId('file-tree');

  await expect(async () => {
    await tree.evaluate(element => (element.scrollTop = element.scrollHeight));
    await expect(app.getButton('20000.txt, ignored')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await tree.getByRole('button').count()).toBeLessThan(100);
});

test('a search result opens its file at the matching line', async ({
  app,
  project,
  files,
  openFiles,
}) => {
  project.writeFile('src/long.py', `${'pass\n'.repeat(499)}total = a.*b\n${'pass\n'.repeat(500)}`);
  await openFiles();

  await files.searchFiles('A.*B');
  await app.tap('Line 500: total = a.*b');

  await expect(files.editor.locator('.revealed-line')).toHaveText('total = a.*b');
  await expect(files.editor.locator('.revealed-line')).toBeInViewport();
});

test('code has syntax colours, and its lines wrap until that is turned off', async ({
  app,
  project,
  files,
  openFiles,
}) => {
  project.writeFile('main.py', `import os  # ${'word '.repeat(50)}`);
  await openFiles('main.py');
  await expect(files.editor.getByText('import', { exact: true })).toHaveCSS(
    'color',
    'rgb(124, 58, 237)',
  );
  await expect(files.editor).toHaveCSS('white-space', 'break-spaces');

  await app.tap('File actions');
  await app.tap('Don’t wrap lines');

  await expect(files.editor).toHaveCSS('white-space', 'pre');
});

test('a selection is quoted to the assistant with its line', async ({
  app,
  project,
  files,
  openFiles,
}) => {
  project.writeFile('notes.txt', 'first\nsecond\nthird\n');
  await openFiles('notes.txt');

  await files.editor.getByText('second').dblclick({ position: { x: 15, y: 10 } });
  await app.tap('Quote to assistant');

  await expect(app.getText(/notes\.txt.*2/)).toBeVisible();
});

test('a file links to its history', async ({ app, openFiles }) => {
  await openFiles('README.md');

  await app.tap('File actions');
  await app.tap('History');

  await expect(app.getText('Add the README')).toBeVisible();
});

import { rmSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from './support/FilesDriver';

test.beforeEach(({ project }) => project.writeFile('notes.txt', 'original\n'));

test('acceptance 9: saving a file that changed on the host shows a diff and overwrites nothing', async ({
  app,
  project,
  files,
  openFiles,
  readFile,
}) => {
  await openFiles('notes.txt');
  await files.prependText('my ');
  project.writeFile('notes.txt', 'by agent\n');

  await app.tap('Save');

  await expect(app.page.getByLabel('Deleted line 1: by agent')).toBeVisible();
  await expect(app.page.getByLabel('Added line 1: my original')).toBeVisible();
  await expect(app.getButton('Overwrite')).toBeEnabled();
  await expect(app.getButton('Reload')).toBeEnabled();
  expect(readFile('notes.txt')).toBe('by agent\n');
});

test('Overwrite replaces only the version that was shown', async ({
  app,
  project,
  files,
  openFiles,
  readFile,
}) => {
  await openFiles('notes.txt');
  await files.prependText('my ');
  project.writeFile('notes.txt', 'second\n');
  await app.tap('Save');
  await expect(app.page.getByLabel('Deleted line 1: second')).toBeVisible();
  project.writeFile('notes.txt', 'third\n');

  await app.tap('Overwrite');
  await expect(app.page.getByLabel('Deleted line 1: third')).toBeVisible();
  expect(readFile('notes.txt')).toBe('third\n');
  await app.tap('Overwrite');

  await expect.poll(() => readFile('notes.txt')).toBe('my original\n');
});

test('Reload shows the version on the computer', async ({ app, project, files, openFiles }) => {
  await openFiles('notes.txt');
  await files.prependText('my ');
  project.writeFile('notes.txt', 'by agent\n');
  await app.tap('Save');

  await app.tap('Reload');
  await app.tap('Drop and reload');

  await expect(files.editor).toHaveText('by agent');
});

test('a file deleted meanwhile is a conflict, and Overwrite restores it', async ({
  app,
  project,
  files,
  openFiles,
  readFile,
}) => {
  await openFiles('notes.txt');
  await files.prependText('my ');
  rmSync(path.join(project.directory, 'notes.txt'));
  await app.tap('Save');
  await expect(app.getText('Deleted on your computer')).toBeVisible();

  await app.tap('Overwrite');

  await expect(app.getButton('Edit')).toBeVisible();
  expect(readFile('notes.txt')).toBe('my original\n');
});

test('Undo back to the saved text leaves nothing to save', async ({ app, files, openFiles }) => {
  await openFiles('notes.txt');
  await files.prependText('x');

  await app.tap('Undo');

  await expect(files.editor).toHaveText('original');
  await expect(app.getButton('Save')).toBeDisabled();
});

test('on a wide window, opening another file asks about unsaved changes', async ({
  app,
  files,
  openFiles,
}) => {
  await app.page.setViewportSize({ width: 1180, height: 820 });
  await openFiles('notes.txt');
  await files.prependText('my ');

  await files.tapEntry('README.md');

  await expect(app.getText('notes.txt has unsaved changes')).toBeVisible();
});

test('on a wide window, switching to another section asks about unsaved changes', async ({
  app,
  files,
  openFiles,
}) => {
  await app.page.setViewportSize({ width: 1180, height: 820 });
  await openFiles('notes.txt');
  await files.prependText('my ');

  await app.selectTab('Board');

  await expect(app.getText('notes.txt has unsaved changes')).toBeVisible();
});

test('a draft survives a lost connection and a restart', async ({
  app,
  host,
  project,
  files,
  openFiles,
  readFile,
}) => {
  await openFiles('notes.txt');
  await files.prependText('my ');
  await host.stop('SIGKILL');
  await expect(app.getButton('Save')).toBeDisabled();

  await app.page.reload();
  await app.openProject(project.name);
  await app.selectTab('Files');
  await app.tap('Draft of notes.txt');
  await expect(files.editor).toHaveText('my original');
  await host.start();
  await expect(app.getButton('Save')).toBeEnabled({ timeout: 45_000 });
  await files.saveFile();

  expect(readFile('notes.txt')).toBe('my original\n');
});

test('typing one character changes no other byte on disk', async ({
  project,
  files,
  openFiles,
  readFile,
}) => {
  const body = 'crlf\r\nlf\n\r\ncr\rtab\t \nnbsp\u00a0 e\u0301 日本 😀\u2028 no final newline';
  project.writeFile('notes.txt', `\ufeff${body}`);
  await openFiles('notes.txt');

  await files.prependText('x');
  await files.saveFile();

  expect(readFile('notes.txt')).toBe(`\ufeffx${body}`);
});

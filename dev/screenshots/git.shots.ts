import { chmodSync, readFileSync, rmSync, symlinkSync } from 'node:fs';

import { expect, test } from './capture';

test('git in the demo', async ({ app, page, capture }) => {
  await app.openDemoBoard();
  await app.tap(/^Fix rounding/);
  await app.getButton(/^rounding.py/).scrollIntoViewIfNeeded();
  await capture('git-card-files');
  await app.tap(/^rounding.py/);
  await capture('git-card-diff');
  await app.tap('Back');
  await app.tap('Back');
  await app.selectTab('Git');
  await app.getField('Commit message').fill('Retry webhook delivery with backoff');
  await capture('git-status');
  await app.tap(/^delivery.py/);
  await app.selectTab('Diff');
  await capture('git-diff');
  await page
    .getByRole('checkbox', { name: /^Deleted line 3/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: /^Added line 5/ }).click();
  await capture('git-diff-selection');
  await app.tap('Clear selection');
  await app.tap('Diff options');
  await capture('git-diff-menu');
  await app.tap(/^Don’t wrap lines/);
  await app.tap('Next file');
  await app.tap('Next file');
  await capture('git-diff-rename');
  await app.selectTab('Status');
  await app.tap('Commit 2 files');
  await app.selectTab('History');
  await expect(app.getText(/^Committed/)).toBeHidden();
  await capture('git-history');
  await app.tap('Search history');
  await app.getField('Message or author').fill('claude');
  await capture('git-history-search');
  await app.tap(/Fix rounding/);
  await capture('git-commit');
  await app.tap(/^credit_notes.py/);
  await capture('git-commit-diff');
  await app.tap('Diff options');
  await app.tap(/^File history/);
  await capture('git-file-history');
});

test('git with a host', async ({ app, host, project, capture }) => {
  const { directory, runGit, writeFile } = project;
  async function captureDiff(fileName: RegExp, name: string) {
    await app.tap(fileName);
    await capture(name);
    await app.selectTab('Status');
  }
  const iconDirectory = 'android/app/src/main/res';
  writeFile('icon.png', readFileSync(`${iconDirectory}/mipmap-xxxhdpi/ic_launcher.png`));
  writeFile('deploy.sh', 'echo deploy\n');
  runGit('add', '.');
  runGit('commit', '--quiet', '--message', 'Add the icon');
  await app.openBoard(host, project.name);
  await app.selectTab('Git');
  await capture('git-status-clean');

  runGit('switch', '--quiet', '--create', 'feature');
  writeFile('README.md', '# Billing service\n');
  runGit('commit', '--quiet', '--all', '--message', 'Rename the service');
  runGit('switch', '--quiet', 'main');
  writeFile('README.md', '# Billing API\n');
  runGit('commit', '--quiet', '--all', '--message', 'Capitalize the name');
  expect(() => runGit('merge', 'feature')).toThrow();
  writeFile('icon.png', readFileSync(`${iconDirectory}/mipmap-xxxhdpi/ic_launcher_round.png`));
  writeFile('data.bin', Buffer.alloc(3_000));
  writeFile(
    `a/${'very-long-directory/'.repeat(4)}${'LongName'.repeat(6)}.ts`,
    `export const text = '${'word '.repeat(40)}';`,
  );
  chmodSync(`${directory}/deploy.sh`, 0o755);
  symlinkSync('README.md', `${directory}/latest`);
  await expect(app.getText('Changes · 5')).toBeVisible();
  await capture('git-status-merge');
  await captureDiff(/^README.md/, 'git-diff-conflict');
  await captureDiff(/^LongName/, 'git-diff-long');
  await captureDiff(/^data.bin/, 'git-diff-binary');
  await captureDiff(/^deploy.sh/, 'git-diff-mode');
  await captureDiff(/^icon.png/, 'git-diff-image');
  await app.tap(/^README.md/);
  await expect(app.getText('# Billing service')).toBeVisible();
  writeFile('README.md', '# Billing\n');
  await expect(app.getButton('Reload')).toBeVisible();
  await capture('git-diff-outdated');
  await app.selectTab('Status');

  runGit('add', '.');
  writeFile(
    '.git/hooks/pre-commit',
    '#!/bin/sh\necho "ruff....Failed\nclient.py:3:1: F401 os imported but unused"\nexit 1\n',
  );
  chmodSync(`${directory}/.git/hooks/pre-commit`, 0o755);
  await expect(app.getText('Staged · 6')).toBeVisible();
  await app.tap('Commit merge');
  await expect(app.getText('A hook refused the commit')).toBeVisible();
  await capture('git-commit-refused');
  await app.tap('Dismiss');
  await host.stop();
  await expect(app.getText(/^Offline/)).toBeVisible();
  await capture('git-status-offline');
  rmSync(`${directory}/.git`, { recursive: true });
  await host.start();
  await expect(app.getText('Not a git repository')).toBeVisible();
  await capture('git-no-repository');
});

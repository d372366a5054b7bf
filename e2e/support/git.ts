import { chmodSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import { test as base, type TestProject } from './fixtures';

export const test = base.extend<{ openGit(): Promise<void> }>({
  async openGit({ app, host, project }, provide) {
    await provide(async () => {
      await app.openBoard(host, project.name);
      await app.selectTab('Git');
    });
  },
});

export const NUMBERED_TEXT = Array.from({ length: 40 }, (_, index) => `line ${index + 1}\n`).join(
  '',
);

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export function commitFile(project: TestProject, filePath: string, content: string): void {
  project.writeFile(filePath, content);
  project.runGit('add', filePath);
  project.runGit('commit', '--quiet', '--message', `Update ${filePath}`);
}

export function stageWithHook(project: TestProject, script: string): void {
  project.writeFile('.git/hooks/pre-commit', `#!/bin/sh\n${script}\n`);
  chmodSync(`${project.directory}/.git/hooks/pre-commit`, 0o755);
  project.writeFile('README.md', '# Billing\n');
  project.runGit('add', 'README.md');
}

import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import { DevelopmentHost } from '../../dev/DevelopmentHost';
import { HostClient } from '../../dev/HostClient';
import { AppDriver } from './AppDriver';

export type TestProject = {
  id: string;
  name: string;
  directory: string;
  writeFile(relativePath: string, content: string | Buffer): void;
  runGit(...gitArguments: string[]): string;
};

type Fixtures = {
  /** A host of this test's own, with the scripted agent and no project. */
  host: DevelopmentHost;
  client: HostClient;
  /** A registered git repository with one commit. */
  project: TestProject;
  app: AppDriver;
};

export const test = base.extend<Fixtures>({
  async host({}, provide) {
    const host = await DevelopmentHost.create({ stepSeconds: 0.3 });
    await provide(host);
    await host.destroy();
  },

  async client({ host }, provide) {
    await provide(await HostClient.pair(host));
  },

  async project({ host, client }, provide) {
    const name = 'billing-api';
    const directory = path.join(host.directory, name);
    const env = {
      PATH: process.env.PATH,
      HOME: `${host.directory}/home`,
      GIT_CONFIG_NOSYSTEM: '1',
    };
    const runGit = (...gitArguments: string[]) =>
      execFileSync('git', gitArguments, { cwd: directory, env, encoding: 'utf8' });
    function writeFile(relativePath: string, content: string | Buffer) {
      const filePath = path.join(directory, relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    }
    writeFile('README.md', '# billing-api\n');
    runGit('init', '--quiet', '--initial-branch=main');
    runGit('add', '.');
    runGit('commit', '--quiet', '--message', 'Add the README');
    await host.runMoggy(['project', 'add', directory]);
    await provide({ id: await client.getProjectId(name), name, directory, writeFile, runGit });
  },

  async app({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await page.goto('/');
    await provide(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

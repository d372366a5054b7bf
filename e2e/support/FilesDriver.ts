import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FrameLocator, Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { expect, test as base } from './fixtures';

/** The steps of the Files section. */
export class FilesDriver {
  constructor(private readonly app: AppDriver) {}

  get editor(): Locator {
    return this.getFrame('Editor').getByRole('textbox', { name: 'File content' });
  }

  get preview(): FrameLocator {
    return this.getFrame('Preview');
  }

  getFrame(title: string): FrameLocator {
    return this.app.page
      .getByTitle(title, { exact: true })
      .filter({ visible: true })
      .contentFrame();
  }

  /** Taps a row of the tree. Its label may go on with its kind and status. */
  async tapEntry(name: string): Promise<void> {
    await this.app.tap(new RegExp(`^${name.replaceAll('.', '\\.')}(,|$)`));
  }

  async searchFiles(query: string): Promise<void> {
    await this.app.getField('Search names and text').fill(query);
  }

  /** Starts editing the open file, and types `text` at its start. */
  async prependText(text: string): Promise<void> {
    await this.app.tap('Edit');
    await expect(this.editor).toHaveAttribute('contenteditable', 'true');
    await this.editor.press('Control+Home');
    await this.editor.pressSequentially(text);
    await expect(this.app.getText('Unsaved changes')).toBeVisible();
  }

  async saveFile(): Promise<void> {
    await this.app.tap('Save');
    await expect(this.app.getButton('Edit')).toBeVisible();
  }
}

type FileFixtures = {
  files: FilesDriver;
  /** Pairs, opens the project's Files section, and taps each of `names` in the tree. */
  openFiles(...names: string[]): Promise<void>;
  readFile(relativePath: string): string;
};

export const test = base.extend<FileFixtures>({
  async files({ app }, provide) {
    await provide(new FilesDriver(app));
  },

  async openFiles({ app, host, project, files }, provide) {
    await provide(async (...names) => {
      await app.openBoard(host, project.name);
      await app.selectTab('Files');
      for (const name of names) {
        await files.tapEntry(name);
      }
    });
  },

  async readFile({ project }, provide) {
    await provide(relativePath => readFileSync(path.join(project.directory, relativePath), 'utf8'));
  },
});

export { expect };

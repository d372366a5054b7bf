import { mergeTests } from '@playwright/test';

import type { AppDriver } from '../../e2e/support/AppDriver';
import { test as filesTest } from '../../e2e/support/FilesDriver';
import { expect, test as captureTest } from './capture';

const test = mergeTests(filesTest, captureTest);

/** On a wide window the tree stays beside the file. */
async function returnToTree(app: AppDriver) {
  if (!(await app.getField('Search names and text').isVisible())) {
    await app.tap('Back');
  }
}

test('files in the demo', async ({ app, files, capture }) => {
  await app.openDemoBoard();
  await app.selectTab('Files');
  await files.tapEntry('billing');
  await files.tapEntry('webhooks');
  await capture('files-tree');
  await files.tapEntry('delivery.py');
  await files.editor
    .getByText('TIMEOUT_SECONDS')
    .first()
    .dblclick({ position: { x: 20, y: 8 } });
  await capture('files-code');
  await returnToTree(app);
  await files.tapEntry('billing');
  await files.tapEntry('billing.db');
  await capture('files-binary');
  await returnToTree(app);
  await files.searchFiles('invoice');
  await capture('files-search');
  await files.searchFiles('nothing here');
  await capture('files-search-empty');
  const previews = {
    markdown: 'README.md',
    pdf: 'docs/sample-invoice.pdf',
    image: 'docs/paid-invoices.png',
    svg: 'docs/delivery.svg',
    notebook: 'notebooks/retries.ipynb',
  };
  for (const [name, path] of Object.entries(previews)) {
    await files.searchFiles(path);
    await app.getButton(path).first().click();
    await expect(files.preview.locator('img[src], canvas').first()).toBeVisible();
    await capture(`files-${name}`);
    if (name === 'markdown' || name === 'notebook') {
      await files.preview.locator('main').evaluate(main => main.scrollIntoView(false));
      await capture(`files-${name}-end`);
    }
    await returnToTree(app);
  }
});

test('files on a host', async ({ app, host, project, files, openFiles, capture }) => {
  const settings = 'import os\n\nTIMEOUT_SECONDS = 5\nPAYMENTS_KEY = os.environ["PAYMENTS_KEY"]\n';
  const longName = 'customers-exported-from-the-old-billing-system-2019.csv';
  project.writeFile('settings.py', settings);
  project.writeFile(longName, Buffer.from('name;city\nRenée;Orléans\n', 'latin1'));
  await openFiles(longName);
  await expect(files.editor).toContainText('name');
  await capture('files-read-only');
  await returnToTree(app);
  await files.tapEntry('settings.py');
  await files.prependText('# Read at start-up.\n');
  await capture('files-editing');
  project.writeFile('settings.py', settings.replace('5', '10'));
  await app.tap('Save');
  await capture('files-conflict');
  await app.tap('Keep editing');
  await host.stop();
  await app.tap('Back');
  await capture('files-leaving');
  await app.tap(/^Keep as a draft/);
  await app.page.reload();
  await app.openProject(project.name);
  await app.selectTab('Files');
  await capture('files-offline');
});

import type { Locator } from '@playwright/test';

import { CHART_PNG } from '../src/demo/files/chartImage';
import { createPdf, drawText } from '../src/demo/files/createPdf';
import { INVOICE_PDF } from '../src/demo/files/invoiceFixture';
import { RETRY_NOTEBOOK } from '../src/demo/files/notebookFixtures';
import { expect, test } from './support/FilesDriver';

const PNG = Buffer.from(CHART_PNG, 'base64');

const getWidth = async (locator: Locator) => (await locator.boundingBox())!.width;

function countDarkPixels(canvas: HTMLCanvasElement): number {
  const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 0 && value < 128).length;
}

test('Markdown shows the project’s images, follows its links and has a source toggle', async ({
  app,
  project,
  files,
  openFiles,
}) => {
  project.writeFile('README.md', '![Chart](img/a%20b.png)\n\n[Guide](docs/guide.md)');
  project.writeFile('img/a b.png', PNG);
  project.writeFile('docs/guide.md', '# The guide');
  await openFiles('README.md');
  await expect(files.preview.getByAltText('Chart')).toHaveJSProperty('naturalWidth', 960);

  await files.preview.getByRole('link', { name: 'Guide' }).click();
  await expect(files.preview.getByRole('heading')).toHaveText('The guide');
  await app.selectTab('Source');

  await expect(files.editor).toHaveText('# The guide');
});

test('a PDF draws Japanese text whose font is not embedded', async ({
  project,
  files,
  openFiles,
}) => {
  project.writeFile(
    'a.pdf',
    createPdf([[drawText('請求書', 50, 700, { font: 'Japanese', size: 90 })]]),
  );

  await openFiles('a.pdf');

  await expect(files.preview.getByText('請求書')).toBeAttached();
  expect(await files.preview.locator('.page canvas').evaluate(countDarkPixels)).toBeGreaterThan(
    500,
  );
});

test('a PDF shows in an engine whose streams are not iterable, as on iOS', async ({
  page,
  project,
  files,
  openFiles,
}) => {
  await page.addInitScript('delete ReadableStream.prototype[Symbol.asyncIterator]');
  project.writeFile('a.pdf', createPdf([[drawText('Invoice', 50, 700)]]));

  await openFiles('a.pdf');

  await expect(files.preview.getByText('Invoice')).toBeAttached();
});

test('a PDF renders only the pages near the viewport', async ({ project, files, openFiles }) => {
  const pages = Array.from({ length: 200 }, (_, index) => [
    drawText(`Sheet ${index + 1}`, 50, 700),
  ]);
  project.writeFile('a.pdf', createPdf(pages));
  await openFiles('a.pdf');
  await expect(files.preview.getByText('Sheet 1', { exact: true })).toBeAttached();

  await files.preview.getByLabel('Page 200').scrollIntoViewIfNeeded();

  await expect(files.preview.getByText('Sheet 200')).toBeAttached();
  await expect(files.preview.getByText('200 of 200')).toBeVisible();
  await expect(files.preview.getByLabel('Page 1', { exact: true })).toBeEmpty();
  expect(await files.preview.locator('.page canvas').count()).toBeLessThan(6);
});

test('zooming a PDF draws its page again at a higher resolution', async ({
  project,
  files,
  openFiles,
}) => {
  project.writeFile('a.pdf', INVOICE_PDF);
  await openFiles('a.pdf');
  const canvas = files.preview.locator('.page canvas').first();
  await expect(canvas).toHaveJSProperty('width', 358);

  await files.preview.getByRole('button', { name: 'Zoom in' }).click();

  await expect(canvas).toHaveJSProperty('width', 537);
});

test('a pinch zooms an image', async ({ page, project, files, openFiles }) => {
  project.writeFile('a.png', PNG);
  await openFiles('a.png');
  await expect(files.preview.getByText('960 × 580')).toBeVisible();
  const image = files.preview.getByRole('img');
  const initialWidth = await getWidth(image);

  const session = await page.context().newCDPSession(page);
  for (const [index, spread] of [20, 40, 60, 80, 100].entries()) {
    const touchPoints = [195 - spread, 195 + spread].map((x, id) => ({ x, y: 450, id }));
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }

  await expect.poll(() => getWidth(image)).toBeGreaterThan(initialWidth * 1.5);
});

test('a double tap zooms an SVG', async ({ project, files, openFiles }) => {
  project.writeFile(
    'a.svg',
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 2"><circle r="1"/></svg>',
  );
  await openFiles('a.svg');
  const image = files.preview.getByRole('img');

  await image.dblclick();

  expect(await getWidth(image)).toBe(358 * 2.5);
});

test('a notebook shows its text, code and each kind of output', async ({
  project,
  files,
  openFiles,
}) => {
  project.writeFile('a.ipynb', RETRY_NOTEBOOK);

  await openFiles('a.ipynb');

  const { preview } = files;
  await expect(preview.getByRole('heading')).toHaveText('How many retries?');
  await expect(preview.locator('.token.keyword').first()).toHaveText('print');
  await expect(preview.getByText('48,210 events')).toBeVisible();
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 590);
  await expect(preview.getByRole('cell', { name: '93.6%' })).toBeVisible();
  await expect(preview.locator('.output .katex .mfrac')).toBeVisible();
  await expect(preview.locator('.error')).toContainText("KeyError: 'region'");
  await expect(preview.getByText('KeyError', { exact: true })).toHaveAttribute(
    'style',
    /rgb\(187, 0, 0\)/,
  );
});

test('a file that cannot be shown says why', async ({ app, project, files, openFiles }) => {
  const key = `<${'ab'.repeat(32)}>`;
  const encryption = `/ID [${key} ${key}] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >>`;
  const cases = [
    ['locked.pdf', INVOICE_PDF.replace('/Root', `${encryption} /Root`), 'This file is encrypted'],
    ['cut.pdf', INVOICE_PDF.slice(0, 40), 'This file is damaged'],
    ['cut.png', PNG.subarray(0, 10), 'This file is damaged'],
    ['cut.ipynb', RETRY_NOTEBOOK.slice(0, 100), 'This file is damaged'],
    ['data.bin', Buffer.alloc(2048), /Not previewable/],
    ['latin.txt', Buffer.from('café', 'latin1'), /read-only: it isn’t UTF-8/],
  ] as const;
  cases.forEach(([name, content]) => project.writeFile(name, content));
  await openFiles();

  for (const [name, , expected] of cases) {
    await files.tapEntry(name);
    await expect(app.getText(expected), name).toBeVisible();
    await app.tap('Back');
  }
});

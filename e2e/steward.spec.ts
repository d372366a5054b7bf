import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { StewardDriver } from './support/StewardDriver';

// An EXIF segment that asks for a quarter turn and has a GPS directory with a latitude reference.
const EXIF_SEGMENT = Buffer.from(
  'ffe10040457869660000' +
    '4d4d002a00000008' +
    '0002011200030000000100060000882500040000000100000026' +
    '00000000' +
    '000100010002000000024e00000000000000',
  'hex',
);

async function createCameraPhoto(page: Page, size: { width: number; height: number }) {
  const dataUri = await page.evaluate(
    canvasSize =>
      Object.assign(document.createElement('canvas'), canvasSize).toDataURL('image/jpeg'),
    size,
  );
  const jpeg = Buffer.from(dataUri.split(',')[1]!, 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
}

function measureImage(page: Page, jpeg: Buffer) {
  return page.evaluate(
    async dataUri => {
      const { width, height } = await createImageBitmap(await (await fetch(dataUri)).blob());
      return { width, height };
    },
    `data:image/jpeg;base64,${jpeg.toString('base64')}`,
  );
}

test('acceptance 4: an answer appears in the thread and becomes a Proposed card', async ({
  app,
  host,
  client,
  project,
}) => {
  const steward = new StewardDriver(app);
  await client.applyAction(await client.createCard(project.id, 'Upgrade payments'), 'approve');
  await app.openBoard(host, project.name);
  await expect(app.getColumn('Blocked')).toContainText('Upgrade payments');

  await steward.open();
  await steward.ask('Why is this stuck?');
  await expect(steward.answers).toContainText('PAYMENTS_TEST_KEY, which is not set');
  await steward.getThreadButton('Make card').click();
  await expect(app.getField('Title')).toHaveValue('Upgrade payments is blocked');
  await expect(app.getField('Description')).toHaveValue(/PAYMENTS_TEST_KEY/);
  await app.tap('Add to board');

  await expect(app.getColumn('Proposed')).toContainText('Upgrade payments is blocked');
  await expect(app.getColumn('Proposed')).toContainText('Proposed by steward');
});

test('acceptance 6: \\underbrace in an answer is typeset', async ({ app, host, project }) => {
  const steward = new StewardDriver(app);
  await app.openBoard(host, project.name);
  await steward.open();

  await steward.ask('How long do the retries take?');

  await expect(steward.getThreadButton('Make card')).toBeVisible();
  await expect(steward.answers.locator('.katex-display .munder svg').first()).toBeVisible();
  await expect(steward.answers.locator('.katex-html').first()).not.toContainText('underbrace');
  await expect(steward.answers).not.toContainText('$');
});

test('an answer can be stopped and asked again', async ({ app, host, project }) => {
  const steward = new StewardDriver(app);
  await app.openBoard(host, project.name);
  await steward.open();
  await steward.ask('A slow question');
  await expect(steward.answers).toContainText('project first.');

  await app.tap('Stop');
  await expect(steward.answers).toContainText('project first.\nStopped', { useInnerText: true });
  await steward.getThreadButton('Retry').click();

  await expect(app.getButton('Stop')).toBeVisible();
  await expect(steward.questions).toHaveCount(1);
});

test('a failed agent is explained, with Retry', async ({ app, host, project }) => {
  const steward = new StewardDriver(app);
  await app.openBoard(host, project.name);
  await steward.open();

  await steward.ask('Please crash');

  await expect(steward.answers).toContainText('The scripted agent crashed.');
  await expect(steward.getThreadButton('Retry')).toBeVisible();
});

test('a photo reaches the host scaled, upright and without EXIF', async ({
  app,
  host,
  project,
}) => {
  const steward = new StewardDriver(app);
  await app.openBoard(host, project.name);
  await steward.open();
  await steward.choosePhoto(
    await createCameraPhoto(app.page, { width: 4000, height: 3000 }),
    'image/jpeg',
  );

  await steward.ask('What is this?');

  await expect(steward.answers).toContainText('Photos received: 1');
  await expect(steward.questions.getByRole('img', { name: 'Photo' })).toBeVisible();
  const directory = path.join(host.dataDirectory, 'attachments');
  const storedPhoto = readFileSync(path.join(directory, readdirSync(directory)[0]!));
  expect(await measureImage(app.page, storedPhoto)).toEqual({ width: 1536, height: 2048 });
  expect(storedPhoto.includes('Exif')).toBe(false);
});

test('quoted diff lines are sent with their location and link back', async ({
  app,
  host,
  project,
}) => {
  const steward = new StewardDriver(app);
  project.writeFile('README.md', '# billing-api\nUse <Invoice>\n');
  await app.openBoard(host, project.name);
  await app.selectTab('Git');
  await app.getText('README.md').click();
  await app.page.getByRole('checkbox', { name: /^Added line 2/ }).click();

  await app.tap('Quote to assistant');
  await app.tap('Explain this code');

  await expect(steward.questions.getByRole('figure')).toContainText(/README\.md:2.*Use <Invoice>/);
  await expect(steward.getThreadButton('README.md:2')).toBeVisible();
});

test('offline, the thread and an unsent question survive a restart', async ({
  app,
  host,
  project,
}) => {
  const steward = new StewardDriver(app);
  await app.openBoard(host, project.name);
  await steward.open();
  await steward.ask('Show a formula');
  await app.page.waitForFunction(() => localStorage['storage:persist:cache']?.includes('62 sec'));
  await host.stop('SIGKILL');
  await steward.ask('Sent <b>offline</b>');
  await expect(steward.questions.last()).toContainText('Not sent');

  await app.page.reload();
  await app.openProject(project.name);
  await steward.open();
  await expect(steward.answers).toContainText('62 seconds');
  await expect(steward.panel).toContainText(/Last updated \d+:\d\d/);
  await host.start();
  await steward.getThreadButton('Retry').click();

  await expect(steward.answers).toHaveCount(2);
  await expect(steward.questions).toHaveText(['Show a formula', 'Sent <b>offline</b>']);
});

test('a long thread opens at its end and loads earlier messages', async ({
  app,
  host,
  client,
  project,
}) => {
  const steward = new StewardDriver(app);
  for (let number = 1; number <= 16; number++) {
    const body = { id: String(number).padStart(32, '0'), text: `Question ${number}` };
    const options = { params: { projectId: project.id } };
    const { data } = await client.http.post('/assistant/messages', body, options);
    await client.http.post(`/assistant/answers/${data.answer.id}/stop`);
  }
  await app.openBoard(host, project.name);
  await steward.open();
  await expect(steward.questions).toHaveCount(15);
  await expect(steward.questions.last()).toBeInViewport();

  await steward.getThreadButton('Earlier messages').click();

  await expect(steward.questions).toHaveCount(16);
  await expect(steward.questions.nth(1)).toBeInViewport();
});

test('the demo has a typeset sample whose links open their records', async ({ app }) => {
  const steward = new StewardDriver(app);
  await app.openDemoBoard();
  await steward.open();
  await expect(steward.answers.locator('.katex-display')).toBeVisible();

  await steward.getThreadButton('Retry webhook delivery with backoff').click();

  await expect(steward.panel).toBeHidden();
  await expect(app.page.getByRole('heading', { name: 'Card', exact: true })).toBeVisible();
});

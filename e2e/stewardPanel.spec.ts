import { expect, test } from './support/fixtures';
import { StewardDriver } from './support/StewardDriver';

const PHONE_HEIGHT = 844;
const TABLET = { width: 1180, height: 820 };

test('the sheet stays between 30% and 95%, and its height survives a restart', async ({
  app,
  host,
  project,
}) => {
  const steward = new StewardDriver(app);
  const getRatio = async () => (await steward.getBox()).height / PHONE_HEIGHT;
  await app.openBoard(host, project.name);
  await steward.open();

  await steward.dragHeader({ x: 0, y: -260 });
  await expect.poll(getRatio).toBeCloseTo(0.945, 2);
  await steward.dragHeader({ x: 0, y: 620 });
  await expect.poll(getRatio).toBeCloseTo(0.3, 2);
  await steward.dragHeader({ x: 0, y: -180 });
  await expect.poll(getRatio).toBeCloseTo(0.5, 1);
  await steward.close();
  await app.page.reload();
  await steward.open();

  await expect.poll(getRatio).toBeCloseTo(0.5, 1);
});

test('a low sheet grows to fit a long question', async ({ app }) => {
  const steward = new StewardDriver(app);
  await app.openDemoBoard();
  await steward.open();
  await steward.dragHeader({ x: 0, y: 340 });

  await app.getField('Question').fill('One line\n'.repeat(10));

  await expect(app.getField('Question')).toBeInViewport({ ratio: 1 });
  await expect.poll(async () => (await steward.getBox()).height).toBeGreaterThan(235);
});

test('dragging the sheet to the bottom closes it', async ({ app }) => {
  const steward = new StewardDriver(app);
  await app.openDemoBoard();
  await steward.open();

  await steward.dragHeader({ x: 0, y: 500 });

  await expect(steward.panel).toBeHidden();
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('acceptance 5: the window moves and resizes over a usable board', async ({
    app,
    host,
    client,
    project,
  }) => {
    const steward = new StewardDriver(app);
    for (let number = 1; number <= 8; number++) {
      await client.createCard(project.id, `Proposal ${number}`);
    }
    await app.openBoard(host, project.name);
    await steward.open();
    const firstBox = await steward.getBox();

    await steward.dragHeader({ x: -300, y: -100 });
    await expect.poll(async () => (await steward.getBox()).x).toBeLessThan(firstBox.x - 250);
    await steward.dragCorner('bottom-right', { x: 200, y: 100 });
    await expect.poll(async () => (await steward.getBox()).width).toBeGreaterThan(550);
    await expect(app.getText('Proposal 1')).not.toBeInViewport();
    await app.getText('Proposal 8').hover();
    await app.page.mouse.wheel(0, 2000);
    await expect(app.getText('Proposal 1')).toBeInViewport();
    await app.getText('Proposal 1').click();

    await expect(app.page.getByRole('heading', { name: 'Card', exact: true })).toBeVisible();
    await expect(steward.panel).toContainText('billing-api · Proposal 1');
  });

  test('the window follows the pointer before it is released', async ({ app }) => {
    const steward = new StewardDriver(app);
    await app.openDemoBoard();
    await steward.open();
    await steward.panel.getByRole('heading', { name: 'Steward' }).hover();

    await app.page.mouse.down();
    await app.page.mouse.move(300, 200, { steps: 10 });

    await expect.poll(async () => (await steward.getBox()).x).toBeLessThan(300);
  });

  test('the window keeps its frame when reopened, and is at least 320 by 360', async ({ app }) => {
    const steward = new StewardDriver(app);
    await app.openDemoBoard();
    await steward.open();
    await steward.dragCorner('top-left', { x: 300, y: 300 });
    await expect.poll(() => steward.getBox()).toMatchObject({ width: 320, height: 360 });
    const box = await steward.getBox();

    await steward.close();
    await steward.open();

    await expect.poll(() => steward.getBox()).toEqual(box);
  });

  test('the window stays on screen after rotation', async ({ app }) => {
    const steward = new StewardDriver(app);
    await app.openDemoBoard();
    await steward.open();

    await app.page.setViewportSize({ width: TABLET.height, height: TABLET.width });

    await expect(steward.panel).toBeInViewport({ ratio: 1 });
  });
});

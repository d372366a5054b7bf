import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';

test('acceptance 2: an approved card moves to Approved, then to In progress', async ({
  app,
  host,
  client,
  project,
}) => {
  const runningCard = await client.createCard(project.id, 'A slow migration');
  await client.applyAction(runningCard, 'approve');
  await client.createCard(project.id, 'A slow refactoring');
  await app.openBoard(host, project.name);

  await app.tap('Approve');
  await expect(app.getColumn('Approved')).toContainText('A slow refactoring');
  await expect(app.getColumn('Approved')).toContainText('Next in line, after scripted-1');
  await client.applyAction(await client.getCard(runningCard.id), 'cancel');

  await expect(app.getColumn('In progress')).toContainText('A slow refactoring');
});

test('acceptance 3: a blocked card shows its reason, and Redispatch runs it again', async ({
  app,
  host,
  client,
  project,
}) => {
  await client.applyAction(await client.createCard(project.id, 'Upgrade payments'), 'approve');
  await app.openBoard(host, project.name);

  await app.getColumn('Blocked').getByText('Upgrade payments').click();
  await expect(app.getText(/The contract tests need PAYMENTS_TEST_KEY/)).toBeVisible();
  await expect(app.getText(/4 failed, 31 passed/)).toBeVisible();
  await app.tap('Redispatch');
  await app.tap('Back');

  await expect(app.getColumn('Done')).toContainText('Upgrade payments');
  await expect(app.getColumn('Blocked')).toContainText('Nothing is stuck.');
});

test('a card proposed in the app is carried out in the project directory', async ({
  app,
  host,
  project,
}) => {
  await app.openBoard(host, project.name);

  await app.tap('New proposal');
  await app.getField('Title').fill('Explain "$(refunds)" 🐈');
  await app.tap('Add to board');
  await app.tap('Approve');

  await expect(app.getColumn('Done')).toContainText('Explain "$(refunds)" 🐈');
  expect(readFileSync(`${project.directory}/CHANGELOG.md`, 'utf8')).toBe(
    '- Explain "$(refunds)" 🐈\n',
  );
});

test('a proposal from the command line appears live', async ({ app, host, project }) => {
  await app.openBoard(host, project.name);

  await host.runMoggy(
    ['card', 'propose', 'Add an index', '--description', 'It is slow.'],
    project.directory,
  );

  await expect(app.getColumn('Proposed')).toContainText(
    /Add an index.*Proposed by an agent.*It is slow/,
  );
});

test('an action on a card that changed meanwhile is refused', async ({
  app,
  host,
  client,
  project,
}) => {
  const card = await client.createCard(project.id, 'A slow migration');
  await app.openBoard(host, project.name);
  await app.tap('Reject');
  await client.applyAction(card, 'approve');

  await app.page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  await expect(app.getText('Card changed, review again')).toBeVisible();
  await expect(app.getColumn('In progress')).toContainText('A slow migration');
});

test('a cancelled card leaves the board and stays in the history', async ({
  app,
  host,
  client,
  project,
}) => {
  await client.applyAction(await client.createCard(project.id, 'A slow migration'), 'approve');
  await app.openBoard(host, project.name);
  await app.getColumn('In progress').getByText('A slow migration').click();

  await app.tap('Card actions');
  await app.tap('Cancel card');
  await app.tap('Cancel card');
  await app.tap('Back');
  await expect(app.getText('No cards yet')).toBeVisible();
  await app.tap('Rejected and cancelled');

  await expect(app.getButton(/^A slow migration Cancelled/)).toBeVisible();
});

test('a proposal draft survives a restart', async ({ app, host, project }) => {
  await app.openBoard(host, project.name);
  await app.tap('New proposal');
  await app.getField('Title').fill('Half a thought');
  await app.tap('Back');

  await app.page.reload();
  await app.openProject(project.name);
  await app.tap('New proposal');

  await expect(app.getField('Title')).toHaveValue('Half a thought');
});

import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, host, client, project }) => {
  await client.applyAction(await client.createCard(project.id, 'Upgrade payments'), 'approve');
  await app.openBoard(host, project.name);
  await app.getColumn('Blocked').getByText('Upgrade payments').click();
});

test('a follow-up is answered on the card, which stays blocked', async ({ app }) => {
  await app.tap('Ask follow-up');
  await app.getField('Your question').fill('Which key is missing?');

  await app.tap('Ask');

  await expect(app.getText(/scripted, from the card’s records/)).toBeVisible();
  await expect(app.getText('Which key is missing?').first()).toBeVisible();
  await app.tap('Back');
  await expect(app.getColumn('Blocked')).toContainText('Upgrade payments');
});

test('a redispatch note joins the history of the finished card', async ({ app }) => {
  await app.tap('Add a note for the redispatch');
  await app.getField('Note for the agent').fill('The key is set now');

  await app.tap('Redispatch with note');

  await expect(app.getText(/Made the change and added it/).first()).toBeVisible();
  await expect(app.getText('The key is set now')).toBeVisible();
});

test('the agent of a card opens its pane, and Back returns to the card', async ({ app }) => {
  await app.tap('Open the terminal of scripted-1');

  await expect(app.page.getByRole('tab', { name: /scripted-1/, selected: true })).toBeVisible();
  await app.tap('Back');
  await expect(app.getButton('Ask follow-up')).toBeVisible();
});

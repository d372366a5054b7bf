import { StewardDriver } from '../../e2e/support/StewardDriver';
import { expect, test } from './capture';

test('steward in the demo', async ({ app, capture }) => {
  const steward = new StewardDriver(app);
  await steward.open();
  await capture('steward-unpaired');
  await steward.panel.getByRole('button', { name: 'Try the demo' }).click();
  await expect(app.getButton('Exit demo')).toBeVisible();
  await steward.open();
  await capture('steward-picker');
  await steward.panel.getByRole('button', { name: /docs-site/ }).click();
  await capture('steward-empty');
  await steward.close();
  await app.openProject('billing-api');
  await steward.open();
  await expect(steward.answers).toHaveCount(1);
  await capture('steward-demo');
  await steward.ask('Why is this stuck?');
  await expect(steward.getThreadButton('Make card')).toHaveCount(2);
  await capture('steward-records');
  await steward.getThreadButton('Make card').last().click();
  await capture('steward-make-card');
});

test('steward with a quote', async ({ app, capture }) => {
  const steward = new StewardDriver(app);
  await app.openDemoBoard();
  await app.selectTab('Git');
  await app.getText(/^client\.py$/).click();
  const addedLines = app.page.getByRole('checkbox', { name: /Added line/ });
  await addedLines.nth(1).click();
  await addedLines.nth(2).click();
  await app.tap('Quote to assistant');
  await expect(steward.answers).toHaveCount(1);
  await capture('steward-quote-draft');
  await steward.ask('Why did this change?');
  await expect(steward.getThreadButton('Make card')).toHaveCount(2);
  await capture('steward-quote-sent');
});

test('steward with a host', async ({ app, capture, host, project }) => {
  const steward = new StewardDriver(app);
  await app.openBoard(host, project.name);
  await steward.open();
  await steward.choosePhoto(await app.page.screenshot(), 'image/png');
  await app
    .getField('Question')
    .fill('The checkout page shows this after a slow payment. Which card covers it?');
  await capture('steward-draft');
  await app.tap('Send');
  await expect(steward.answers).toContainText('first.');
  await capture('steward-answering');
  await app.tap('Stop');
  await steward.ask('Now crash');
  await expect(steward.answers.last()).toContainText('couldn’t answer');
  await capture('steward-failed');
  await host.stop();
  await steward.ask('Is anything blocked?');
  await expect(steward.questions.last()).toContainText('Not sent');
  await capture('steward-offline');
});

import { screen } from '@testing-library/react-native';

import { renderPairedApp } from '../../../dev/testing/renderApp';
import { createDemoError } from '../../../src/demo/DemoHost';

async function openForm() {
  const app = await renderPairedApp();
  await app.tap(/^billing-api,/);
  await app.tap('New proposal');
  return app;
}

test('a missing title is reported beside its field', async () => {
  const { tap } = await openForm();

  await tap('Add to board');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

test('the chosen agent is sent with the card', async () => {
  const { host, tap, user } = await openForm();
  await user.paste(screen.getByLabelText('Title'), 'Add a test');
  await tap('claude', 'radio');

  await tap('Add to board');

  const { cards } = await host.request({ url: '/cards', params: { projectId: 'billing-api' } });
  expect(cards.at(-1)).toMatchObject({ title: 'Add a test', agentName: 'claude' });
});

test('a refused save shows the cause and keeps the text', async () => {
  const { host, tap, user } = await openForm();
  host.addRoute('POST', '/cards', () => {
    throw createDemoError(503, 'database_unavailable', 'The disk is full.');
  });
  await user.paste(screen.getByLabelText('Title'), 'Add a test');

  await tap('Add to board');

  expect(await screen.findByText('The disk is full.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Add a test');
});

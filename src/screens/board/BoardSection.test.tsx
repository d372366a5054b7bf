import { screen, within } from '@testing-library/react-native';

import { renderPairedApp } from '../../../dev/testing/renderApp';
import { createDemoError } from '../../demo/DemoHost';

async function openBoard() {
  const app = await renderPairedApp();
  await app.tap(/^billing-api,/);
  await screen.findByText('Fix rounding in credit notes');
  return app;
}

test('a proposal shows its origin and the start of its description', async () => {
  await openBoard();

  const [firstCard] = within(screen.getByLabelText('Proposed')).getAllByTestId('card');

  expect(firstCard).toHaveTextContent(/Proposed by codex-1.*A timeout drops the event today/);
});

test('a stale action asks the user to review the card again', async () => {
  const { host, tap } = await openBoard();
  host.addRoute('POST', '/cards/:cardId/redispatch', () => {
    throw createDemoError(409, 'card_stale', 'Stale');
  });

  await tap('Redispatch');

  expect(await screen.findByText('Card changed, review again')).toBeOnTheScreen();
});

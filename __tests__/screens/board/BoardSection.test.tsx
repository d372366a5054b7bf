import { act, screen, within } from '@testing-library/react-native';

import { renderPairedApp } from '../../../dev/testing/renderApp';
import { createDemoError } from '../../../src/demo/DemoHost';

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

test('one card event renders only that card', async () => {
  const { host } = await openBoard();
  const card = await host.request({ url: '/cards/index-invoices' });
  const { projects } = await host.request({ url: '/projects' });
  // React gives a view a new props object exactly when its component renders.
  const getCardProps = () => screen.getAllByTestId('card').map(view => view.props);
  const propsBefore = getCardProps();

  act(() =>
    host.publish({ type: 'card.updated', card: { ...card, revision: 2 }, project: projects[0] }),
  );

  expect(getCardProps().filter(props => !propsBefore.includes(props))).toHaveLength(1);
});

test('a card that moves renders no other card', async () => {
  const { host } = await openBoard();
  const getCardProps = () => screen.getAllByTestId('card').map(view => view.props);
  const card = await host.request({ url: '/cards/retry-webhooks' });
  const propsBefore = getCardProps();

  const body = { updatedAt: card.updatedAt };
  await act(() => host.request({ url: `/cards/${card.id}/approve`, method: 'POST', body }));

  expect(getCardProps().filter(props => !propsBefore.includes(props))).toHaveLength(1);
});

test('the board opens on the first column that needs the user', async () => {
  const { host, tap } = await renderPairedApp();
  const card = await host.request({ url: '/cards/fix-links' });
  const { projects } = await host.request({ url: '/projects' });
  const project = { ...projects[1], counts: { ...projects[1].counts, blocked: 1 } };
  act(() => host.publish({ type: 'card.updated', card: { ...card, revision: 2 }, project }));

  await tap(/^docs-site,/);

  expect(screen.getByRole('tab', { name: 'Blocked, 1' })).toBeSelected();
});

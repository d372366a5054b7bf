import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openGitSection } from '../../../../dev/testing/openGitSection';

async function openHistory() {
  const app = await openGitSection();
  await app.tap('History', 'tab');
  return app;
}

test('a merge is marked, and carries its tag', async () => {
  await openHistory();

  const row = await screen.findByRole('button', { name: /Merge branch invoice-pdf/ });

  expect(row).toHaveTextContent(/Merge · You · .*v2\.4\.0/);
});

test('a search lists the commits of an author', async () => {
  const { tap } = await openHistory();

  await tap('Search history');
  fireEvent.changeText(screen.getByLabelText('Message or author'), 'codex');

  await waitFor(() => expect(screen.getAllByTestId('commit').length).toBe(2));
});

test('a commit shows its full message and its files', async () => {
  const { tap } = await openHistory();

  await tap(/Fix rounding in credit notes/);

  expect(await screen.findByText(/^Credit notes rounded half up/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^rounding.py/ })).toHaveTextContent(/\+2 −2/);
});

test('Copy hash copies all 40 digits', async () => {
  const { tap, services } = await openHistory();
  await tap(/Fix rounding in credit notes/);

  await tap(/Copy hash/);

  expect(await services.clipboard.readText()).toMatch(/^[0-9a-f]{40}$/);
});

test('Back from a parent returns to its child', async () => {
  const { tap } = await openHistory();
  await tap(/Fix rounding in credit notes/);

  await tap(/Parent/);
  await screen.findByRole('heading', { name: 'Validate currency codes on import' });
  await tap('Back');

  expect(
    await screen.findByRole('heading', { name: 'Fix rounding in credit notes' }),
  ).toBeOnTheScreen();
});

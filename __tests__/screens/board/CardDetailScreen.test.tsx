import { act, screen } from '@testing-library/react-native';

import { renderPairedApp } from '../../../dev/testing/renderApp';
import type { FollowUpList, FollowUpRead, RedispatchRequest } from '../../../src/api/generated';
import { createDemoTransport } from '../../../src/demo/createDemoTransport';
import { createDemoError } from '../../../src/demo/DemoHost';

const FAILED_FOLLOW_UP: FollowUpRead = {
  id: 'first',
  cardId: 'upgrade-payments',
  question: 'Which key?',
  status: 'failed',
  responderName: 'codex',
  isFromRecords: true,
  answer: null,
  failureReason: 'Codex could not answer: Overloaded',
  createdAt: '2027-01-01T10:00:00Z',
};

async function openBlockedCard(followUpList?: FollowUpList) {
  const host = createDemoTransport();
  if (followUpList) {
    host.addRoute('GET', '/cards/:cardId/follow-ups', () => followUpList);
  }
  const app = await renderPairedApp(host);
  await app.tap(/Upgrade the payments client/);
  await screen.findByText(/4 failed/);
  return app;
}

test('a follow-up shows its progress, then its answer, and the card stays blocked', async () => {
  const { tap, user } = await openBlockedCard();
  await tap('Ask follow-up');
  await user.paste(screen.getByLabelText('Your question'), 'Which tests fail?');

  await tap('Ask');

  expect(await screen.findByText('codex-2 is answering…')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  expect(screen.getByText(/The four failing tests/)).toBeOnTheScreen();
  expect(screen.getByText('Which tests fail?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redispatch' })).toBeEnabled();
});

test('a question that the host refuses stays in its field', async () => {
  const { host, tap, user } = await openBlockedCard();
  host.addRoute('POST', '/cards/:cardId/follow-up', () => {
    throw createDemoError(409, 'card_stale', 'Stale');
  });
  await tap('Ask follow-up');
  await user.paste(screen.getByLabelText('Your question'), 'Which tests fail?');

  await tap('Ask');

  expect(await screen.findByText('Card changed, review again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Which tests fail?');
});

test('Retry replaces a failure with the answer', async () => {
  const { host, tap } = await openBlockedCard({
    followUps: [FAILED_FOLLOW_UP],
    unavailableReason: null,
  });
  host.addRoute('POST', '/follow-ups/first/retry', () => {
    const followUp = { ...FAILED_FOLLOW_UP, status: 'answered', answer: 'The test key.' } as const;
    host.publish({ type: 'follow_up.updated', followUp });
    return followUp;
  });

  await tap('Retry');

  expect(await screen.findByText('The test key.')).toBeOnTheScreen();
  expect(screen.getByText(/codex, from the card’s records/)).toBeOnTheScreen();
  expect(screen.queryByText(/Overloaded/)).toBeNull();
});

test('an unavailable follow-up says why and offers a note', async () => {
  const { tap } = await openBlockedCard({ followUps: [], unavailableReason: 'No CLI.' });

  await tap('Ask follow-up');

  expect(screen.getByText('No CLI.')).toBeOnTheScreen();
  await tap('Write a note');
  expect(await screen.findByLabelText('Note for the agent')).toBeOnTheScreen();
});

test('Redispatch sends a note that was written on an earlier visit', async () => {
  const { host, tap, user } = await openBlockedCard();
  const notes: RedispatchRequest['note'][] = [];
  host.addRoute<{}, RedispatchRequest>('POST', '/cards/:cardId/redispatch', ({ body }) => {
    notes.push(body.note);
    return host.request({ url: '/cards/upgrade-payments' });
  });
  await tap('Add a note for the redispatch');
  await user.paste(screen.getByLabelText('Note for the agent'), 'Use the recordings ');
  await tap('Back');
  await tap(/Upgrade the payments client/);

  await tap('Redispatch');

  expect(notes).toEqual(['Use the recordings']);
});

test('a draft is still there after leaving the card', async () => {
  const { tap, user } = await openBlockedCard();
  await tap('Ask follow-up');
  await user.paste(screen.getByLabelText('Your question'), 'Half a question');

  await tap('Back');
  await tap(/Upgrade the payments client/);

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Half a question');
});

test('a waiting card opens its pane, and Back returns to the card', async () => {
  const { tap } = await renderPairedApp();
  await tap(/Move receipts/);

  await tap('Answer in the terminal');

  expect(await screen.findByRole('tab', { name: /claude-1/, selected: true })).toBeOnTheScreen();
  await tap('Back');
  expect(await screen.findByRole('button', { name: 'Answer in the terminal' })).toBeOnTheScreen();
});

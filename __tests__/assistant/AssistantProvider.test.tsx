import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { createFakeAssistantServices } from '../../dev/fakes/createFakeAssistantServices';
import { renderApp, renderPairedApp } from '../../dev/testing/renderApp';
import { UNREACHABLE_ERROR } from '../../src/api/HostError';
import type { Services } from '../../src/platform/services';

async function renderStewardOnBoard(overrides?: Partial<Services>) {
  const app = await renderPairedApp(undefined, overrides);
  await app.tap(/^billing-api,/);
  await app.tap('Ask the steward');
  return app;
}

/** Replaces the route with a spy that never delivers the question. */
function spyOnQuestions({ host }: Awaited<ReturnType<typeof renderPairedApp>>) {
  const handleRequest = jest.fn().mockRejectedValue(UNREACHABLE_ERROR);
  host.addRoute('POST', '/assistant/messages', handleRequest);
  return handleRequest;
}

test('before pairing, the steward leads to Pairing, which has no cat button', async () => {
  const { tap } = await renderApp();
  await tap('Ask the steward');

  fireEvent.press(within(screen.getByLabelText('Steward')).getByText('Pair a computer'));

  expect(await screen.findByLabelText('Pairing code')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ask the steward' })).toBeNull();
});

test('outside a project, the user picks one and gets suggestions', async () => {
  const app = await renderPairedApp();
  const handleRequest = spyOnQuestions(app);
  await app.tap('Ask the steward');
  fireEvent.press(within(screen.getByLabelText('Steward')).getByText('docs-site'));

  await app.tap('What is running now?');

  expect(handleRequest).toHaveBeenCalledWith({
    params: { projectId: 'docs-site' },
    body: expect.objectContaining({ text: 'What is running now?' }),
  });
});

test('a question carries the open card', async () => {
  const app = await renderPairedApp();
  const handleRequest = spyOnQuestions(app);
  await app.tap(/Upgrade the payments client/);
  await app.tap('Ask the steward');
  fireEvent.changeText(screen.getByLabelText('Question'), 'Why?');

  await app.tap('Send');

  expect(handleRequest.mock.calls[0][0].body.focus).toEqual({ cardId: 'upgrade-payments' });
});

test('typed text survives closing the steward', async () => {
  const { tap } = await renderStewardOnBoard();
  fireEvent.changeText(screen.getByLabelText('Question'), 'Half a thought');
  await tap('Close the steward');
  await waitFor(() => expect(screen.queryByLabelText('Question')).toBeNull());

  await tap('Ask the steward');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Half a thought');
});

test('text over the limit is explained and cannot be sent', async () => {
  await renderStewardOnBoard();

  fireEvent.changeText(screen.getByLabelText('Question'), 'a'.repeat(8003));

  expect(screen.getByRole('alert')).toHaveTextContent(/too long by 3/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a fifth photo is refused', async () => {
  const { tap } = await renderStewardOnBoard();
  await tap('Add a photo');
  await tap('Choose photos');
  await screen.findByLabelText('Remove photo 4');

  await tap('Add a photo');

  expect(await screen.findByText('A question can have 4 photos.')).toBeOnTheScreen();
});

test('a denied camera is explained and leaves text usable', async () => {
  const { photoStore } = createFakeAssistantServices();
  const { tap } = await renderStewardOnBoard({
    photoStore: { ...photoStore, pickPhotos: async () => ({ failure: 'denied' }) },
  });
  await tap('Add a photo');

  await tap('Take a photo');
  await screen.findByText('Moggy can’t use the camera');
  await tap('Not now');
  fireEvent.changeText(screen.getByLabelText('Question'), 'Why?');

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test.each([
  ['codex', /go wherever codex on your computer sends them/],
  [null, /Nothing leaves your computer/],
])('Settings says where questions go for agentName=%s', async (agentName, expectedText) => {
  const { host, tap } = await renderPairedApp();
  host.addRoute('GET', '/assistant', () => ({ agentName, problem: null }));

  await tap('Settings');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { renderPairedApp } from '../../../dev/testing/renderApp';
import type { ClientFrame, TerminalTabList } from '../../../src/api/generated';
import type { WebViewHostProps } from '../../../src/platform/webViewHost';
import { createDemoTransport } from '../../../src/demo/createDemoTransport';
import { navigationRef } from '../../../src/navigation/routes';
import type { FromPage } from '../../../src/screens/terminal/pageMessages';

/** Exposes `onMessage` to `fireEvent`, so that a test can speak for the page. */
function PageStub({ label, onMessage }: WebViewHostProps) {
  return <View aria-label={label} {...{ onMessage }} />;
}

async function sendFromPage(message: FromPage) {
  const page = await screen.findByLabelText('Terminal output');
  fireEvent(page, 'message', JSON.stringify({ kind: 'message', message }));
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function openTerminal(agentId?: string) {
  const host = createDemoTransport();
  const frames: ClientFrame[] = [];
  host.addFrameListener(frame => frames.push(frame));
  const app = await renderPairedApp(host, { WebViewHost: PageStub });
  await screen.findByRole('button', { name: /^billing-api,/ });
  act(() =>
    navigationRef.navigate('Project', { projectId: 'billing-api', section: 'terminal', agentId }),
  );
  await sendFromPage({ type: 'size', size: { columnCount: 48, rowCount: 30 } });
  return {
    ...app,
    listInputs: () => frames.flatMap(frame => (frame.type === 'terminal.input' ? frame.data : [])),
    listWatchedIds: () =>
      frames.flatMap(frame => (frame.type === 'terminal.watch' ? frame.tabId : [])),
  };
}

function changeField(text: string) {
  fireEvent.changeText(screen.getByLabelText('Terminal input'), text);
}

test('Ctrl applies to the next typed letter only', async () => {
  const { tap, listInputs } = await openTerminal();

  await tap('Ctrl');
  changeField(' a');
  changeField(' aa');

  expect(listInputs()).toEqual(['\x01', 'a']);
});

test('Backspace keeps working after the field has been emptied', async () => {
  const { listInputs } = await openTerminal();

  changeField('');
  changeField('');

  expect(listInputs()).toEqual(['\x7f', '\x7f']);
});

test('a held arrow repeats until it is released', async () => {
  const { listInputs } = await openTerminal();
  const arrow = screen.getByRole('button', { name: 'Arrow left' });

  fireEvent(arrow, 'longPress');
  await act(() => jest.advanceTimersByTimeAsync(130));
  fireEvent(arrow, 'pressOut');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(listInputs()).toEqual(['\x1b[D', '\x1b[D', '\x1b[D']);
});

test('a multi-line paste asks first unless the program is known to bracket it', async () => {
  const { services, tap, listInputs } = await openTerminal();
  services.clipboard.writeText('make\nmake deploy\n');

  await tap('Paste');

  expect(await screen.findByText('Paste 2 lines?')).toBeOnTheScreen();
  expect(listInputs()).toEqual([]);
});

test('a paste over the limit is refused with the limit', async () => {
  const { services, tap } = await openTerminal();
  services.clipboard.writeText('x'.repeat(40_001));

  await tap('Paste');

  expect(await screen.findByText(/up to 40,000 characters/)).toBeOnTheScreen();
});

test('the selected tab follows its agent to a new pane', async () => {
  const { host, listWatchedIds } = await openTerminal('codex-2');
  const params = { projectId: 'billing-api' };
  const { tabs } = await host.request<TerminalTabList>({ url: '/terminal/tabs', params });

  act(() =>
    host.publish({ type: 'terminal.tabs', ...params, tabs: [{ ...tabs[2]!, id: 'run-new' }] }),
  );

  expect(listWatchedIds()).toEqual([tabs[2]!.id, 'run-new']);
});

test('a failed watch disables the keys, gives its cause and can be retried', async () => {
  const { host, tap, listWatchedIds } = await openTerminal();
  const tabId = 'main-billing-api';
  act(() => host.publish({ type: 'terminal.detached', tabId, message: 'tmux is not installed.' }));
  expect(screen.getByText('tmux is not installed.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled();

  await tap('Try again');

  expect(listWatchedIds()).toEqual([tabId, tabId]);
  expect(screen.getByRole('button', { name: 'Enter' })).toBeEnabled();
});

test('a closed main terminal can be reopened', async () => {
  const { tap } = await openTerminal();
  await tap('Close Main');
  await tap('Close tab');

  await tap('Reopen main terminal');

  expect(await screen.findByRole('tab', { name: 'Main', selected: true })).toBeOnTheScreen();
});

test('the text size is remembered, and Back leads to the board', async () => {
  const { tap } = await openTerminal();
  await tap('Terminal options');
  await tap('Smaller text');

  await tap('Back');
  await tap('Terminal', 'tab');
  await tap('Terminal options');

  // Jest's system text scale is 2, so the size starts at 24.
  expect(await screen.findByText('Text size: 21')).toBeOnTheScreen();
});

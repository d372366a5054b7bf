import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FakeWebViewHost } from '../../../dev/fakes/FakeWebViewHost';
import { renderPairedApp } from '../../../dev/testing/renderApp';
import type { SavedFile, SearchResults } from '../../../src/api/generated';
import { createDemoError } from '../../../src/demo/DemoHost';
import type { WebViewHostProps } from '../../../src/platform/webViewHost';

const MANIFEST = {
  url: '/files/content',
  params: { projectId: 'billing-api', path: 'pyproject.toml' },
};

// Jest's default window is wide enough for the side-by-side layout.
beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

async function openFiles() {
  const page = {} as Pick<WebViewHostProps, 'onMessage'>;
  function WebViewHost(props: WebViewHostProps) {
    page.onMessage = props.onMessage;
    return <FakeWebViewHost {...props} />;
  }
  const app = await renderPairedApp(undefined, { WebViewHost });
  await app.tap(/^billing-api,/);
  await app.tap('Files', 'tab');
  /** Reports `text` as the editor page does after a keystroke. */
  const typeText = (text: string) =>
    act(async () =>
      page.onMessage(JSON.stringify({ kind: 'message', message: { type: 'changed', text } })),
    );
  return { ...app, typeText };
}

async function editManifest() {
  const app = await openFiles();
  await app.tap(/^pyproject\.toml/);
  await app.tap('Edit');
  await app.typeText('edited');
  return app;
}

const searchFiles = (query: string) =>
  fireEvent.changeText(screen.getByLabelText('Search names and text'), query);

test('a directory is requested only when it is expanded', async () => {
  const { host, tap } = await openFiles();
  const request = jest.spyOn(host, 'request');

  await tap(/^docs, folder/);

  expect(await screen.findByText('refunds.md')).toBeOnTheScreen();
  const listings = request.mock.calls.filter(([{ url }]) => url === '/files');
  expect(listings.map(([{ params }]) => params?.path)).toEqual(['docs']);
});

test('a directory that cannot be read says why in its place', async () => {
  const { host, tap } = await openFiles();
  host.addRoute('GET', '/files', () => {
    throw createDemoError(403, 'permission_denied', 'No permission for docs.');
  });

  await tap(/^docs, folder/);

  expect(await screen.findByText('No permission for docs.')).toBeOnTheScreen();
});

test('a newer query aborts the older request and ignores its results', async () => {
  const { host, services } = await openFiles();
  const request = jest.spyOn(services.http, 'request');
  const responders = new Map<string, (results: SearchResults) => void>();
  host.addRoute<{ query: string }>(
    'GET',
    '/files/search',
    ({ params }) => new Promise(resolve => responders.set(params.query, resolve)),
  );
  for (const query of ['old', 'new']) {
    searchFiles(query);
    await waitFor(() => expect(responders.has(query)).toBe(true));
  }

  for (const query of ['new', 'old']) {
    await act(async () =>
      responders.get(query)!({ paths: [`${query}.py`], matches: [], isTruncated: false }),
    );
  }

  const searches = request.mock.calls.filter(([{ url }]) => url === '/files/search');
  expect(searches.map(([{ signal }]) => signal?.aborted)).toEqual([true, false]);
  expect(screen.getByText('new.py')).toBeOnTheScreen();
});

test('a binary file shows its size and cannot be edited', async () => {
  const { tap } = await openFiles();

  await tap('billing.db, ignored');

  expect(await screen.findByText('Not previewable')).toBeOnTheScreen();
  expect(screen.getByText('Binary file · 2.3 MB')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('leaving asks first, and can keep the changes as a draft', async () => {
  const { tap } = await editManifest();

  await tap('Back');
  await tap(/^Keep as a draft/);

  expect(await screen.findByRole('button', { name: 'Draft of pyproject.toml' })).toBeOnTheScreen();
});

test('leaving can discard the changes', async () => {
  const { tap } = await editManifest();

  await tap('Back');
  await tap('Discard changes');

  expect(await screen.findByRole('button', { name: /^README\.md/ })).toBeOnTheScreen();
  expect(screen.queryByText('Draft')).toBeNull();
});

test('a failed save says why and keeps the changes', async () => {
  const { host, tap } = await editManifest();
  host.addRoute('PUT', '/files/content', () => {
    throw createDemoError(409, 'file_error', 'No space left on device.');
  });

  await tap('Save');

  expect(await screen.findByText(/^No space left on device/)).toBeOnTheScreen();
  expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
});

test('a refetch while editing does not move the base revision', async () => {
  const { host, tap, typeText } = await editManifest();
  const { revision } = await host.request<SavedFile>(MANIFEST);
  await act(() =>
    host.request({
      ...MANIFEST,
      method: 'PUT',
      body: { text: 'by agent', baseRevision: revision },
    }),
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
  await typeText('edited again');

  await tap('Save');

  expect(await screen.findByText('Changed on your computer')).toBeOnTheScreen();
});

test('text typed during a save is kept, and is saved on the new revision', async () => {
  const { host, tap, typeText } = await editManifest();
  const saves: { body: unknown; resolve(savedFile: SavedFile): void }[] = [];
  host.addRoute(
    'PUT',
    '/files/content',
    ({ body }) => new Promise(resolve => saves.push({ body, resolve })),
  );
  await tap('Save');
  await typeText('edited further');
  await act(async () => saves[0]!.resolve({ revision: 'second', size: 6 }));

  await tap('Save');

  expect(saves[1]?.body).toEqual({ text: 'edited further', baseRevision: 'second' });
});

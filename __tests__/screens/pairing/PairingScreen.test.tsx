import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

async function openScanner() {
  const app = await renderApp();
  await app.tap('Pair a computer');
  await app.tap('Scan the QR code');
  return app;
}

test('a denied camera is explained and the fields stay usable', async () => {
  const { tap } = await openScanner();

  await tap('Deny the camera');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toBeEnabled();
});

test('a foreign QR code is named and scanning goes on', async () => {
  await openScanner();

  fireEvent(screen.getByLabelText('QR code content'), 'submitEditing', {
    nativeEvent: { text: 'https://example.com' },
  });

  expect(screen.getByText(/isn’t a Moggy code/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Stop scanning' })).toBeOnTheScreen();
});

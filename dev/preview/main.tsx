import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { startApp } from '../../src/startApp';
import { createPreviewServices } from './createPreviewServices';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

// On a phone, tapping a toolbar's button leaves the focus, and so the keyboard, in the text field.
document.addEventListener('mousedown', event => {
  if ((event.target as Element).closest('[role="toolbar"]')) {
    event.preventDefault();
  }
});

const services = createPreviewServices();

createRoot(document.getElementById('root')!).render(
  <SafeAreaProvider>
    <SafeAreaInsetsContext.Provider value={PHONE_INSETS}>
      <App services={services} sessionManager={startApp(services)} />
    </SafeAreaInsetsContext.Provider>
  </SafeAreaProvider>,
);

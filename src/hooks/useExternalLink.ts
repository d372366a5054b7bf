import { Linking } from 'react-native';

import { useOverlays } from '../components/overlays/OverlayContext';

/** Returns a function that shows a URL before it opens it: a link's label may hide its target. */
export function useExternalLink(): (url: string) => Promise<void> {
  const { askConfirmation, showToast } = useOverlays();
  return async url => {
    const question = { title: 'Open this link?', message: url, confirmLabel: 'Open' };
    if (await askConfirmation({ ...question, isDestructive: false })) {
      Linking.openURL(url).catch(() => showToast('No app can open this link'));
    }
  };
}

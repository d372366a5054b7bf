import { KeyboardController } from 'react-native-keyboard-controller';

import { useOverlays } from '../../components/overlays/OverlayContext';
import { getFileName } from '../../utils/paths';
import { useFileDraft } from './useFileDraft';

/** Returns a function that calls `leave`, after asking the user if the file has unsaved changes. */
export function useLeaveConfirmation(projectId: string, path: string): (leave: () => void) => void {
  const { showMenu } = useOverlays();
  const [draft, storeDraft] = useFileDraft(projectId, path);
  return leave => {
    if (draft === undefined) {
      leave();
      return;
    }
    // React Native's own Keyboard.dismiss does not reach a WebView's keyboard.
    KeyboardController.dismiss();
    showMenu({
      title: `${getFileName(path)} has unsaved changes`,
      items: [
        { label: 'Keep editing', icon: 'create-outline', onPress: () => {} },
        {
          label: 'Keep as a draft',
          detail: 'It stays on this device until you save it',
          icon: 'bookmark-outline',
          onPress: leave,
        },
        {
          label: 'Discard changes',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => {
            storeDraft(undefined);
            leave();
          },
        },
      ],
    });
  };
}

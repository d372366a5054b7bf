import { type ReactNode, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { InertView } from '../InertView';
import { ConfirmationContent } from './ConfirmationContent';
import { MenuContent } from './MenuContent';
import { ModalPanel } from './ModalPanel';
import { OverlayContext, type Overlays } from './OverlayContext';
import { Toast } from './Toast';

type Panel = { content: ReactNode; onDismiss(): void };

/** Draws toasts, menus and confirmations above everything else. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ message: string }>();
  const [panel, setPanel] = useState<Panel>();

  const overlays = useMemo<Overlays>(() => {
    const closePanel = () => setPanel(undefined);
    function openPanel(content: ReactNode, onDismiss: () => void) {
      Keyboard.dismiss();
      setPanel({ content, onDismiss });
    }
    return {
      showToast(message) {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message });
      },
      showMenu: menu => openPanel(<MenuContent {...menu} onClose={closePanel} />, closePanel),
      askConfirmation: confirmation =>
        new Promise(resolve => {
          function handleAnswer(isConfirmed: boolean) {
            closePanel();
            resolve(isConfirmed);
          }
          openPanel(<ConfirmationContent {...confirmation} onAnswer={handleAnswer} />, () =>
            handleAnswer(false),
          );
        }),
    };
  }, []);

  return (
    <OverlayContext.Provider value={overlays}>
      <InertView isInert={panel !== undefined}>{children}</InertView>
      {panel && <ModalPanel onDismiss={panel.onDismiss}>{panel.content}</ModalPanel>}
      {toast && <Toast toast={toast} onExpire={() => setToast(undefined)} />}
    </OverlayContext.Provider>
  );
}

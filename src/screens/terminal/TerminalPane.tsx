import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, type TextInput, View } from 'react-native';

import { useOverlays } from '../../components/overlays/OverlayContext';
import { WebViewPage } from '../../components/WebViewPage';
import { HTML } from '../../generated/webviews/terminal';
import { useServices } from '../../platform/ServicesContext';
import { RADII } from '../../theme/measures';
import { createCardSurface } from '../../theme/surfaces';
import { createStyleHook } from '../../theme/useTheme';
import { KeyBar } from './KeyBar';
import { KeyboardField } from './KeyboardField';
import { KeyboardSpacer } from './KeyboardSpacer';
import { PaneStatus } from './PaneStatus';
import { SelectionMenu } from './SelectionMenu';
import { useTerminalInput } from './useTerminalInput';
import { useTerminalPage } from './useTerminalPage';

type TerminalPaneProps = { tabId: string; fontSize: number; footer: ReactNode };

/** One tab's output and input. The page stays loaded when `tabId` changes. */
export function TerminalPane({ tabId, fontSize, footer }: TerminalPaneProps) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { showToast } = useOverlays();
  const fieldRef = useRef<TextInput>(null);
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const { pageProps, state, selection, watch, sendToPage } = useTerminalPage(tabId, fontSize);
  const scrollToBottom = () => sendToPage({ type: 'scrollToBottom' });
  const input = useTerminalInput((data, isPaste) => {
    watch.sendInput(data, isPaste);
    scrollToBottom();
  }, state);

  useEffect(() => {
    if (!watch.isInputEnabled) {
      fieldRef.current?.blur();
    }
  }, [watch.isInputEnabled]);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    // The back action hides the keyboard but leaves the field focused.
    const subscription = Keyboard.addListener('keyboardDidHide', () => fieldRef.current?.blur());
    return () => subscription.remove();
  }, []);

  function copySelection(text: string) {
    clipboard.writeText(text);
    sendToPage({ type: 'clearSelection' });
    showToast('Copied');
  }

  return (
    <>
      <View style={styles.pane}>
        <View style={styles.page}>
          <WebViewPage
            {...pageProps}
            html={HTML}
            label="Terminal output"
            isScrollEnabled={false}
            style={styles.page}
          />
          <PaneStatus watch={watch} state={state} input={input} onScrollToBottom={scrollToBottom} />
          {selection && (
            <SelectionMenu
              selection={selection}
              onCopy={() => copySelection(selection.text)}
              onSelectAll={() => sendToPage({ type: 'selectAll' })}
            />
          )}
        </View>
        {footer}
      </View>
      <KeyboardField
        ref={fieldRef}
        input={input}
        isDisabled={!watch.isInputEnabled}
        onFocusChange={setIsKeyboardOpen}
      />
      <KeyBar
        input={input}
        isDisabled={!watch.isInputEnabled}
        isKeyboardOpen={isKeyboardOpen}
        onToggleKeyboard={() => fieldRef.current?.[isKeyboardOpen ? 'blur' : 'focus']()}
      />
      <KeyboardSpacer />
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  pane: {
    ...createCardSurface(palette, RADII.group),
    flex: 1,
    marginHorizontal: 6,
    marginTop: 8,
    overflow: 'hidden',
    backgroundColor: palette.codeBackground,
  },
  page: { flex: 1 },
}));

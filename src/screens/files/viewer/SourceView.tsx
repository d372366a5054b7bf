import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '../../../components/Button';
import { InertView } from '../../../components/InertView';
import type { PageHandle } from '../../../components/WebViewPage';
import { useFooterClearance } from '../../../hooks/useLayout';
import { createStyleHook } from '../../../theme/useTheme';
import { EditorPage } from '../pages/EditorPage';
import type { EditorCommand, EditorStatus, ToEditor } from '../pages/pageMessages';
import { EditToolbar } from './EditToolbar';
import { FileNotice } from './FileNotice';
import { useLineWrap } from './useLineWrap';
import type { TextFile } from './useTextFile';

const INITIAL_STATUS: EditorStatus = { canUndo: false, canRedo: false, hasSelection: false };

type SourceViewProps = {
  projectId: string;
  path: string;
  line?: number;
  text: string;
  file: TextFile;
};

/** The text with line numbers, for reading, quoting and editing. */
export function SourceView({ file, ...pageProps }: SourceViewProps) {
  const styles = useStyles();
  const pageRef = useRef<PageHandle<ToEditor>>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const { isWrapped } = useLineWrap();
  const bottomInset = useFooterClearance();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  // The offset is negative while the keyboard is open.
  const keyboardStyle = useAnimatedStyle(() => ({ marginBottom: -keyboardOffset.get() }));
  const sendCommand = (command: EditorCommand) =>
    pageRef.current?.send({ type: 'command', command });
  const isEditable = file.isEditing;

  return (
    <InertView isInert={file.conflict !== undefined}>
      {isEditable && <EditToolbar status={status} onCommand={sendCommand} />}
      <FileNotice file={file} />
      <Animated.View style={[styles.editor, keyboardStyle]}>
        <EditorPage
          {...pageProps}
          pageRef={pageRef}
          isEditable={isEditable}
          isWrapped={isWrapped}
          bottomInset={bottomInset}
          onChange={file.changeText}
          onStatus={setStatus}
        />
        {status.hasSelection && (
          <Button
            label="Quote to assistant"
            icon="chatbubble-outline"
            size="large"
            onPress={() => sendCommand('quote')}
            style={[styles.quote, { bottom: bottomInset }]}
          />
        )}
      </Animated.View>
    </InertView>
  );
}

const useStyles = createStyleHook(palette => ({
  editor: {
    flex: 1,
    marginTop: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.codeBackground,
  },
  quote: { position: 'absolute', alignSelf: 'center', paddingHorizontal: 22 },
}));

import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { TextDiffView } from '../../../components/diff/TextDiffView';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useFooterClearance } from '../../../hooks/useLayout';
import { useIsOnline } from '../../../store/hooks';
import { GUTTER } from '../../../theme/measures';
import { createStyleHook } from '../../../theme/useTheme';
import { FileNotice, READ_ONLY_CAUSES } from './FileNotice';
import type { Conflict, TextFile } from './useTextFile';

function describeConflict({ hostFile }: Conflict): { title: string; message: string } {
  if (hostFile === null) {
    return {
      title: 'Deleted on your computer',
      message: 'Overwrite creates the file again with your text. Reload drops your text.',
    };
  }
  return {
    title: 'Changed on your computer',
    message: hostFile.readOnlyReason
      ? `It can’t be overwritten now: ${READ_ONLY_CAUSES[hostFile.readOnlyReason]}.`
      : 'Overwrite removes the − lines from your computer and adds your + lines. Reload drops your changes.',
  };
}

type ConflictViewProps = { path: string; text: string; conflict: Conflict; file: TextFile };

/** Covers the editor, which keeps its undo history underneath. */
export function ConflictView({ path, text, conflict, file }: ConflictViewProps) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { askConfirmation } = useOverlays();
  const { hostFile } = conflict;
  useEffect(() => {
    KeyboardController.dismiss();
  }, []);

  async function reloadFile() {
    const question = {
      title: 'Drop your changes?',
      message: 'They weren’t saved, and can’t be brought back.',
      confirmLabel: 'Drop and reload',
    };
    if (await askConfirmation(question)) {
      file.discardEdits();
      file.refreshFile();
    }
  }

  const header = (
    <View style={styles.header}>
      <Callout color="waiting" icon="git-compare-outline" {...describeConflict(conflict)} />
      <View style={styles.buttons}>
        <Button label="Reload" variant="secondary" onPress={reloadFile} style={styles.button} />
        <Button
          label="Overwrite"
          variant="danger"
          isBusy={file.isSaving}
          isDisabled={!isOnline || hostFile?.readOnly}
          onPress={file.saveDraft}
          style={styles.button}
        />
      </View>
    </View>
  );
  return (
    <View style={styles.cover}>
      <FileNotice file={file} />
      <TextDiffView
        path={path}
        oldText={hostFile?.text ?? ''}
        newText={text}
        header={header}
        bottomInset={useFooterClearance()}
      />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.canvas },
  header: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 12,
    backgroundColor: palette.canvas,
  },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { CircleButton } from '../../../components/CircleButton';
import { type MenuItem, useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../platform/ServicesContext';
import { useIsOnline } from '../../../store/hooks';
import { HEADER_BUTTON_SIZE } from '../../../theme/measures';
import { useLineWrap } from './useLineWrap';
import type { TextFile } from './useTextFile';

/** The header's buttons while editing. */
export function EditActions({ file }: { file: TextFile }) {
  const isOnline = useIsOnline();
  const { askConfirmation } = useOverlays();

  async function stopEditing() {
    KeyboardController.dismiss();
    const question = {
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    };
    if (!file.hasChanges || (await askConfirmation(question))) {
      file.discardEdits();
    }
  }

  if (file.conflict) {
    return <CircleButton label="Keep editing" icon="pencil" onPress={file.closeConflict} />;
  }
  return (
    <>
      <CircleButton label="Stop editing" icon="close" onPress={stopEditing} />
      <Button
        label="Save"
        size="large"
        isBusy={file.isSaving}
        isDisabled={!isOnline || !file.hasChanges}
        onPress={file.saveDraft}
        style={styles.save}
      />
    </>
  );
}

type ReadActionsProps = {
  projectId: string;
  path: string;
  isSourceShown: boolean;
  /** Absent if the file cannot be edited. */
  onEdit?(): void;
  onRefresh(): void;
};

/** The header's buttons while reading. */
export function ReadActions({
  projectId,
  path,
  isSourceShown,
  onEdit,
  onRefresh,
}: ReadActionsProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { clipboard } = useServices();
  const { showMenu, showToast } = useOverlays();
  const { isWrapped, toggleWrap } = useLineWrap();

  function copyPath() {
    clipboard.writeText(path);
    showToast('Path copied');
  }

  const wrapItem: MenuItem = {
    label: isWrapped ? 'Don’t wrap lines' : 'Wrap lines',
    icon: 'return-down-back-outline',
    onPress: toggleWrap,
  };
  const items: MenuItem[] = [
    {
      label: 'History',
      icon: 'time-outline',
      onPress: () => navigation.navigate('FileHistory', { projectId, path }),
    },
    ...(isSourceShown ? [wrapItem] : []),
    { label: 'Copy path', icon: 'copy-outline', onPress: copyPath },
    { label: 'Refresh', icon: 'refresh-outline', onPress: onRefresh },
  ];
  return (
    <>
      {onEdit && (
        <CircleButton label="Edit" icon="pencil" isDisabled={!isOnline} onPress={onEdit} />
      )}
      <CircleButton
        label="File actions"
        icon="ellipsis-horizontal"
        onPress={() => showMenu({ title: path, items })}
      />
    </>
  );
}

const styles = StyleSheet.create({ save: { minWidth: 68, minHeight: HEADER_BUTTON_SIZE } });

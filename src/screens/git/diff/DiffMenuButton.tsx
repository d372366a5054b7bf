import { useNavigation } from '@react-navigation/native';

import { CircleButton } from '../../../components/CircleButton';
import { type MenuItem, useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../platform/ServicesContext';
import { useDiffPreferences } from './useDiffPreferences';

type DiffMenuButtonProps = {
  projectId: string;
  path: string;
  historyPath: string;
  isDeleted: boolean;
};

export function DiffMenuButton({ projectId, path, historyPath, isDeleted }: DiffMenuButtonProps) {
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const { showMenu, showToast } = useOverlays();
  const preferences = useDiffPreferences();

  const layoutItem: MenuItem = {
    label: preferences.isSideBySide ? 'Show in one column' : 'Show side by side',
    icon: preferences.isSideBySide ? 'reorder-four-outline' : 'book-outline',
    onPress: preferences.toggleSideBySide,
  };
  const items: MenuItem[] = [
    ...(preferences.canBeSideBySide ? [layoutItem] : []),
    {
      label: preferences.isWrapped ? 'Don’t wrap lines' : 'Wrap lines',
      detail: preferences.isSideBySide ? 'Side by side, lines always wrap' : undefined,
      icon: preferences.isWrapped ? 'swap-horizontal-outline' : 'return-down-back-outline',
      onPress: preferences.toggleWrapping,
    },
    {
      label: 'Open file',
      icon: 'document-text-outline',
      isDisabled: isDeleted,
      onPress: () => navigation.navigate('FileViewer', { projectId, path }),
    },
    {
      label: 'File history',
      icon: 'time-outline',
      onPress: () => navigation.navigate('FileHistory', { projectId, path: historyPath }),
    },
    {
      label: 'Copy path',
      icon: 'copy-outline',
      onPress() {
        clipboard.writeText(path);
        showToast('Copied');
      },
    },
  ];
  return (
    <CircleButton
      label="Diff options"
      icon="ellipsis-horizontal"
      onPress={() => showMenu({ title: path, items })}
    />
  );
}

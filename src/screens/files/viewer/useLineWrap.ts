import { useStoredValue } from '../../../store/hooks';

export function useLineWrap() {
  const [isWrapped, storeIsWrapped] = useStoredValue('device', 'isEditorWrapped', true);
  return { isWrapped, toggleWrap: () => storeIsWrapped(!isWrapped) };
}

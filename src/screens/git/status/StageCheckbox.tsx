import { StyleSheet } from 'react-native';

import type { GitStatusEntry } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

type StageCheckboxProps = { entry: GitStatusEntry; isDisabled: boolean; onPress(): void };

export function StageCheckbox({ entry, isDisabled, onPress }: StageCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={`Stage ${entry.path}`}
      aria-checked={entry.staged}
      disabled={isDisabled || entry.isOutsideProject}
      onPress={onPress}
      style={styles.checkbox}
    >
      <Icon
        name={entry.staged ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={entry.staged ? 'primary' : 'mutedText'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: 50, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';

import type { ReadOnlyReason } from '../../../api/generated';
import { describeError, getErrorCode } from '../../../api/HostError';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { Icon } from '../../../components/Icon';
import { GUTTER } from '../../../theme/measures';
import type { TextFile } from './useTextFile';

export const READ_ONLY_CAUSES: Record<ReadOnlyReason, string> = {
  binary: 'it isn’t text',
  not_utf8: 'it isn’t UTF-8, so saving would change its characters',
  too_large: 'it’s over 1 MB',
  not_writable: 'it’s write-protected on your computer',
};

const SAVE_ERROR_MESSAGES: Record<string, string> = {
  text_too_large: 'The text is over 1 MB.',
  file_read_only: 'The file is now write-protected on your computer.',
  permission_denied: 'Your account on the computer isn’t allowed to write here.',
};

/** Says why a save failed, or why the file cannot be edited. */
export function FileNotice({ file: { saveError, content, isEditing } }: { file: TextFile }) {
  if (saveError) {
    const cause = SAVE_ERROR_MESSAGES[getErrorCode(saveError) ?? ''] ?? describeError(saveError);
    return (
      <View style={styles.notice}>
        <Callout
          color="danger"
          icon="alert-circle"
          title="Not saved"
          message={`${cause} Your changes are kept on this device.`}
        />
      </View>
    );
  }
  if (isEditing || !content?.readOnlyReason) {
    return null;
  }
  return (
    <View style={[styles.notice, styles.row]}>
      <Icon name="lock-closed-outline" size={16} color="mutedText" />
      <AppText variant="detail" color="mutedText" style={styles.text}>
        This file is read-only: {READ_ONLY_CAUSES[content.readOnlyReason]}.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginTop: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flex: 1 },
});

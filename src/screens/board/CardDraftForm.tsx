import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { TextField } from '../../components/TextField';
import { useIsOnline } from '../../store/hooks';
import { ASSISTANT_BUTTON_SIZE } from '../../theme/measures';
import { checkLength, MAX_DESCRIPTION_LENGTH } from './proposalRules';
import type { CardDraft } from './useCardDraft';

type CardDraftFormProps = {
  draft: CardDraft;
  label: string;
  placeholder: string;
  submitLabel: string;
  isBusy: boolean;
  isDisabled?: boolean;
  /** Why the host refused the text. */
  error?: string;
  onSubmit(): void;
};

/** An inline form for text that an agent will read. */
export function CardDraftForm({ draft, error, ...props }: CardDraftFormProps) {
  const isOnline = useIsOnline();
  const { askConfirmation } = useOverlays();
  const isBlank = draft.text.trim() === '';
  const lengthError = checkLength(draft.text, MAX_DESCRIPTION_LENGTH);

  async function cancelDraft() {
    const confirmation = {
      title: 'Discard what you wrote?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    };
    if (isBlank || (await askConfirmation(confirmation))) {
      draft.discardDraft();
    }
  }

  return (
    <View style={styles.form}>
      <TextField
        ref={draft.inputRef}
        label={props.label}
        placeholder={props.placeholder}
        value={draft.text}
        error={lengthError ?? error}
        onChangeText={draft.updateDraft}
        autoFocus={draft.wasOpened}
        multiline
        style={styles.input}
      />
      <View style={styles.buttons}>
        <Button label="Cancel" variant="secondary" onPress={cancelDraft} />
        <Button
          label={props.submitLabel}
          isBusy={props.isBusy}
          isDisabled={!isOnline || isBlank || lengthError !== undefined || props.isDisabled}
          onPress={props.onSubmit}
          style={styles.submit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 10, marginTop: 16 },
  input: { minHeight: 76, maxHeight: 180 },
  // On a short window the form rests at the height of the cat button.
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: 8,
    marginRight: ASSISTANT_BUTTON_SIZE,
  },
  submit: { minWidth: 120, maxWidth: '100%' },
});

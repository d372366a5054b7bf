import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { TextButton } from '../../components/TextButton';
import { useIsOnline } from '../../store/hooks';
import { CardDraftForm } from './CardDraftForm';
import type { BlockedCard } from './useBlockedCard';

type ControlProps = { blockedCard: BlockedCard };

/** The main actions of a blocked card, as children of Card detail's footer. */
export function BlockedCardButtons({ blockedCard }: ControlProps) {
  const isOnline = useIsOnline();
  const buttonProps = { size: 'large', isDisabled: !isOnline, style: styles.button } as const;
  return (
    <>
      <Button
        label="Ask follow-up"
        variant="secondary"
        onPress={blockedCard.startQuestion}
        {...buttonProps}
      />
      <Button
        label="Redispatch"
        isBusy={blockedCard.isRedispatching}
        onPress={blockedCard.redispatchCard}
        {...buttonProps}
      />
    </>
  );
}

export function RedispatchNote({ blockedCard }: ControlProps) {
  const { noteDraft, isRedispatching, redispatchCard } = blockedCard;
  return noteDraft.isOpen ? (
    <CardDraftForm
      draft={noteDraft}
      label="Note for the agent"
      placeholder="What has changed, or what it should do instead"
      submitLabel="Redispatch with note"
      isBusy={isRedispatching}
      onSubmit={redispatchCard}
    />
  ) : (
    <View style={styles.noteLink}>
      <TextButton label="Add a note for the redispatch" onPress={noteDraft.openDraft} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  noteLink: { alignItems: 'flex-start', marginBottom: -10, paddingHorizontal: 4 },
});

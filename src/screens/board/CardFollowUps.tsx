import { StyleSheet, View } from 'react-native';

import { type CardRead, type FollowUpRead, useAskFollowUpMutation } from '../../api/generated';
import { describeError } from '../../api/HostError';
import { SectionLabel } from '../../components/SectionLabel';
import { CardDraftForm } from './CardDraftForm';
import { FollowUpExchange } from './FollowUpExchange';
import type { CardDraft } from './useCardDraft';

type CardFollowUpsProps = { card: CardRead; followUps: FollowUpRead[]; draft: CardDraft };

/** The questions that were asked about a card, and the form for the next one. */
export function CardFollowUps({ card, followUps, draft }: CardFollowUpsProps) {
  const [askFollowUp, { isLoading, error }] = useAskFollowUpMutation();
  const isBlocked = card.state === 'blocked';
  const isAnswering = followUps.some(followUp => followUp.status === 'answering');

  async function submitQuestion() {
    const followUpRequest = { question: draft.text.trim(), updatedAt: card.updatedAt };
    const { data } = await askFollowUp({ cardId: card.id, followUpRequest });
    if (data) {
      draft.discardDraft();
    }
  }

  return (
    <>
      {followUps.length > 0 && (
        <>
          <SectionLabel label="Follow-ups" />
          <View style={styles.exchanges}>
            {followUps.map(followUp => (
              <FollowUpExchange
                key={followUp.id}
                followUp={followUp}
                canRetry={isBlocked && !isAnswering}
              />
            ))}
          </View>
        </>
      )}
      {isBlocked && draft.isOpen && (
        <CardDraftForm
          draft={draft}
          label="Your question"
          placeholder="The agent answers without changing anything"
          submitLabel="Ask"
          isBusy={isLoading}
          isDisabled={isAnswering}
          error={error && describeError(error)}
          onSubmit={submitQuestion}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ exchanges: { gap: 14 } });

import type { CardRead } from '../../api/generated';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useCardActions } from './useCardActions';
import { useCardDraft } from './useCardDraft';
import { useFollowUps } from './useFollowUps';

export type BlockedCard = ReturnType<typeof useBlockedCard>;

/** The state that Card detail's footer shares with the forms of a blocked card. */
export function useBlockedCard(card: CardRead) {
  const { askConfirmation } = useOverlays();
  const { runAction, pendingAction } = useCardActions(card);
  const { followUps, unavailableReason } = useFollowUps(card.id);
  const questionDraft = useCardDraft('question', card.id);
  const noteDraft = useCardDraft('note', card.id);

  async function startQuestion() {
    if (unavailableReason === null) {
      questionDraft.openDraft();
      return;
    }
    const isNoteRequested = await askConfirmation({
      title: 'Follow-ups aren’t available',
      message: unavailableReason,
      confirmLabel: 'Write a note',
      cancelLabel: 'Close',
      isDestructive: false,
    });
    if (isNoteRequested) {
      noteDraft.openDraft();
    }
  }

  async function redispatchCard() {
    if (await runAction('redispatch', noteDraft.text.trim() || undefined)) {
      noteDraft.discardDraft();
    }
  }

  return {
    followUps,
    questionDraft,
    noteDraft,
    isEditing: questionDraft.wasOpened || noteDraft.wasOpened,
    isRedispatching: pendingAction === 'redispatch',
    startQuestion,
    redispatchCard,
  };
}

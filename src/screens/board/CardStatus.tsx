import type { CardRead, CardState } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Callout } from '../../components/Callout';
import { CommandSnippet } from '../../components/CommandSnippet';
import { getCardAppearance } from './cardAppearance';

const DEFAULT_MESSAGES: Partial<Record<CardState, string>> = {
  proposed: 'Approving sends this card’s text to an agent on your computer.',
  approved: 'An agent is about to start.',
  in_progress: 'The agent is working on it.',
  done: 'The agent finished without a summary.',
};

/** The card's state, with its reason or summary. */
export function CardStatus({ card }: { card: CardRead }) {
  const { label, icon, color } = getCardAppearance(card);
  const message = card.waitingReason ?? card.blockedReason ?? card.summary ?? card.queueReason;
  return (
    <Callout
      title={label}
      icon={icon}
      color={color}
      message={message ?? DEFAULT_MESSAGES[card.state]}
    >
      {card.waitingReason !== null && (
        <>
          <AppText variant="detail">Answer it on your computer:</AppText>
          <CommandSnippet command={`moggy attach ${card.agentId}`} />
        </>
      )}
    </Callout>
  );
}

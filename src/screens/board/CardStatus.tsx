import { StyleSheet } from 'react-native';

import type { CardRead, CardState } from '../../api/generated';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { getCardAppearance } from './cardAppearance';

const DEFAULT_MESSAGES: Partial<Record<CardState, string>> = {
  proposed: 'Approving sends this card’s text to an agent on your computer.',
  approved: 'An agent is about to start.',
  in_progress: 'The agent is working on it.',
  done: 'The agent finished without a summary.',
};

/** The card's state, with its reason or summary. */
export function CardStatus({ card, onOpenPane }: { card: CardRead; onOpenPane?(): void }) {
  const { label, icon, color } = getCardAppearance(card);
  const message = card.waitingReason ?? card.blockedReason ?? card.summary ?? card.queueReason;
  return (
    <Callout
      title={label}
      icon={icon}
      color={color}
      message={message ?? DEFAULT_MESSAGES[card.state]}
    >
      {card.waitingReason !== null && onOpenPane && (
        <Button
          label="Answer in the terminal"
          icon="terminal-outline"
          onPress={onOpenPane}
          style={styles.button}
        />
      )}
    </Callout>
  );
}

const styles = StyleSheet.create({ button: { marginTop: 6 } });

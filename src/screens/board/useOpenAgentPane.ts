import { useNavigation } from '@react-navigation/native';

import type { CardRead } from '../../api/generated';
import type { ScreenProps } from '../../navigation/routes';
import { useTerminalTabs } from '../terminal/useTerminalTabs';

/** Returns undefined if the card's pane is closed, or has passed to another card. */
export function useOpenAgentPane(card: CardRead): (() => void) | undefined {
  const navigation = useNavigation<ScreenProps<'CardDetail'>['navigation']>();
  const { projectId } = card;
  const agentId = useTerminalTabs(projectId).openTabs?.find(tab => tab.cardId === card.id)?.agentId;
  // A pushed screen, unlike the project screen below this one, leads back to the card.
  return agentId
    ? () => navigation.push('Project', { projectId, section: 'terminal', agentId })
    : undefined;
}

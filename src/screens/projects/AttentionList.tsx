import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { TextButton } from '../../components/TextButton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectAttentionCards } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { flattenText, joinMetadata } from '../../utils/text';
import { formatAge } from '../../utils/time';
import { getCardAppearance } from '../board/cardAppearance';

const COLLAPSED_CARD_COUNT = 3;

/** "Needs you": the blocked, waiting and proposed cards of all projects. */
export function AttentionList() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const cards = useAppSelector(selectAttentionCards, shallowEqual);
  const projects = useAppSelector(state => state.board.projects);
  const [isExpanded, setIsExpanded] = useState(false);
  if (cards.length === 0) {
    return null;
  }
  const toggle = cards.length > COLLAPSED_CARD_COUNT && (
    <TextButton
      label={isExpanded ? 'Show less' : `Show all ${cards.length}`}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <>
      <SectionLabel label="Needs you" action={toggle} />
      <Group>
        {(isExpanded ? cards : cards.slice(0, COLLAPSED_CARD_COUNT)).map(card => {
          const { id: cardId, projectId } = card;
          const { label, icon, color } = getCardAppearance(card);
          return (
            <Row
              key={cardId}
              icon={icon}
              iconColor={color}
              title={flattenText(card.title)}
              subtitle={joinMetadata(
                projects[projectId]?.name,
                label,
                formatAge(card.updatedAt, now),
              )}
              onPress={() => navigation.navigate('CardDetail', { projectId, cardId })}
            />
          );
        })}
      </Group>
    </>
  );
}

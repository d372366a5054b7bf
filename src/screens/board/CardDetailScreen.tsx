import { StyleSheet } from 'react-native';

import { type CardRead, useGetCardQuery } from '../../api/generated';
import { getErrorCode } from '../../api/HostError';
import { useAssistantFocus } from '../../assistant/useAssistantFocus';
import { AppText } from '../../components/AppText';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { selectCard, selectProject } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { CardChangedFiles } from '../git/CardChangedFiles';
import { BlockedCardButtons, RedispatchNote } from './BlockedCardControls';
import { CardButtons } from './CardButtons';
import { CardFollowUps } from './CardFollowUps';
import { CardHeading } from './CardHeading';
import { CardHistory } from './CardHistory';
import { CardLog } from './CardLog';
import { CardMenuButton } from './CardMenuButton';
import { CardStatus } from './CardStatus';
import { useBlockedCard } from './useBlockedCard';
import { useOpenAgentPane } from './useOpenAgentPane';

export function CardDetailScreen({ route, navigation }: ScreenProps<'CardDetail'>) {
  const { projectId, cardId } = route.params;
  const { error, isSuccess, isFetching, refetch } = useGetCardQuery({ cardId });
  const card = useAppSelector(state => selectCard(state, cardId));
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
  useAssistantFocus({ projectId, cardId });

  function renderPlaceholder() {
    if (getErrorCode(error) === 'card_not_found' || (isSuccess && !isFetching)) {
      return (
        <EmptyState
          icon="trash-outline"
          title="This card was deleted"
          message="It’s no longer on your computer."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton itemCount={3} lineWidths={['40%', '90%', '75%']} />
    );
  }

  return (
    <Screen
      title="Card"
      subtitle={projectName}
      actions={card && <CardMenuButton card={card} onDeleted={navigation.goBack} />}
      footer={card ? undefined : <ScreenFooter />}
    >
      {card ? (
        <CardContent key={card.id} card={card} />
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
}

function CardContent({ card }: { card: CardRead }) {
  const blockedCard = useBlockedCard(card);
  const openPane = useOpenAgentPane(card);
  const hasRun = card.attemptCount > 0;
  const isBlocked = card.state === 'blocked';

  function renderButtons() {
    if (isBlocked) {
      // A form that is being edited has its own buttons, which these would cover.
      return !blockedCard.isEditing && <BlockedCardButtons blockedCard={blockedCard} />;
    }
    return card.state === 'proposed' && <CardButtons card={card} size="large" />;
  }

  return (
    <>
      <ScrollContent>
        <CardHeading card={card} onOpenPane={openPane} />
        <CardStatus card={card} onOpenPane={openPane} />
        <CardFollowUps
          card={card}
          followUps={blockedCard.followUps}
          draft={blockedCard.questionDraft}
        />
        {isBlocked && <RedispatchNote blockedCard={blockedCard} />}
        {card.description !== '' && (
          <>
            <SectionLabel label="Description" />
            <AppText selectable style={styles.description}>
              {card.description}
            </AppText>
          </>
        )}
        {hasRun && <CardChangedFiles card={card} />}
        {hasRun && <CardLog card={card} />}
        <CardHistory card={card} />
      </ScrollContent>
      <ScreenFooter>{renderButtons()}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ description: { paddingHorizontal: 4 } });

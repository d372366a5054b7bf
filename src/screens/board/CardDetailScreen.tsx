import { StyleSheet, View } from 'react-native';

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
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { ScreenProps } from '../../navigation/routes';
import { selectCard, selectProject } from '../../store/boardSelectors';
import { useAppSelector } from '../../store/hooks';
import { joinMetadata } from '../../utils/text';
import { formatAge } from '../../utils/time';
import { CardChangedFiles } from '../git/CardChangedFiles';
import { describeOrigin } from './cardAppearance';
import { CardButtons, hasCardButtons } from './CardButtons';
import { CardHistory } from './CardHistory';
import { CardLog } from './CardLog';
import { CardMenuButton } from './CardMenuButton';
import { CardStatus } from './CardStatus';

export function CardDetailScreen({ route, navigation }: ScreenProps<'CardDetail'>) {
  const { projectId, cardId } = route.params;
  const { error, isSuccess, isFetching, refetch } = useGetCardQuery({ cardId });
  const card = useAppSelector(state => selectCard(state, cardId));
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
  useAssistantFocus({ projectId, cardId });

  function renderContent() {
    if (card) {
      return <CardContent card={card} />;
    }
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
      footer={
        <ScreenFooter>
          {card && hasCardButtons(card) && <CardButtons card={card} size="large" />}
        </ScreenFooter>
      }
    >
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}

function CardContent({ card }: { card: CardRead }) {
  const now = useCurrentTime();
  const hasRun = card.attemptCount > 0;
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" selectable>
          {card.title}
        </AppText>
        <AppText variant="detail" color="mutedText">
          {joinMetadata(
            hasRun ? card.agentId : describeOrigin(card),
            hasRun ? `attempt ${card.attemptCount}` : card.agentName && `for ${card.agentName}`,
            formatAge(card.updatedAt, now),
          )}
        </AppText>
      </View>
      <CardStatus card={card} />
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
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, marginTop: 4, marginBottom: 14 },
  description: { paddingHorizontal: 4 },
});

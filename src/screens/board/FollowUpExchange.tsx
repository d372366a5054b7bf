import { ActivityIndicator, View } from 'react-native';

import { type FollowUpRead, useRetryFollowUpMutation } from '../../api/generated';
import { describeError } from '../../api/HostError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../store/hooks';
import { RADII } from '../../theme/measures';
import { createCardSurface } from '../../theme/surfaces';
import { createStyleHook, usePalette } from '../../theme/useTheme';
import { joinMetadata } from '../../utils/text';
import { formatAge } from '../../utils/time';

type FollowUpExchangeProps = { followUp: FollowUpRead; canRetry: boolean };

/** One question, and its answer, progress or failure. */
export function FollowUpExchange({ followUp, canRetry }: FollowUpExchangeProps) {
  const styles = useStyles();
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <AppText selectable color="onUserBubble" style={styles.text}>
          {followUp.question}
        </AppText>
      </View>
      {followUp.status === 'failed' ? (
        <Callout
          color="danger"
          icon="alert-circle-outline"
          title="No answer"
          message={followUp.failureReason}
        >
          {canRetry && <RetryButton followUpId={followUp.id} />}
        </Callout>
      ) : (
        <FollowUpAnswer followUp={followUp} />
      )}
    </View>
  );
}

function FollowUpAnswer({ followUp }: { followUp: FollowUpRead }) {
  const styles = useStyles();
  const palette = usePalette();
  const now = useCurrentTime();
  const { responderName, isFromRecords, answer, createdAt } = followUp;
  return (
    <View aria-live="polite" style={styles.answer}>
      {answer === null ? (
        <View style={styles.progress}>
          <ActivityIndicator color={palette.mutedText} />
          <AppText variant="detail" color="mutedText" style={styles.progressText}>
            {responderName} is answering…
          </AppText>
        </View>
      ) : (
        <>
          <AppText selectable style={styles.text}>
            {answer}
          </AppText>
          <AppText variant="metadata" color="mutedText">
            {joinMetadata(
              isFromRecords ? `${responderName}, from the card’s records` : responderName,
              formatAge(createdAt, now),
            )}
          </AppText>
        </>
      )}
    </View>
  );
}

function RetryButton({ followUpId }: { followUpId: string }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { showToast } = useOverlays();
  const [retryFollowUp, { isLoading }] = useRetryFollowUpMutation();

  async function retryQuestion() {
    const { error } = await retryFollowUp({ followUpId });
    if (error) {
      showToast(describeError(error));
    }
  }

  return (
    <Button
      label="Retry"
      icon="refresh"
      isBusy={isLoading}
      isDisabled={!isOnline}
      onPress={retryQuestion}
      style={styles.retry}
    />
  );
}

const useStyles = createStyleHook(palette => ({
  exchange: { gap: 8 },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.group,
    backgroundColor: palette.userBubble,
  },
  answer: { ...createCardSurface(palette, RADII.group), gap: 6, padding: 14 },
  text: { fontSize: 15, lineHeight: 21 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  progressText: { flex: 1 },
  retry: { alignSelf: 'flex-start', marginTop: 4 },
}));

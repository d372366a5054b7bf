import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, Text, View } from 'react-native';

import { type CardRead, useGetCardLogQuery } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { SectionLabel } from '../../components/SectionLabel';
import { Skeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useIsOnline } from '../../store/hooks';
import { RADII } from '../../theme/measures';
import { DARK_PALETTE } from '../../theme/palette';
import { createStyleHook } from '../../theme/useTheme';

const POLL_INTERVAL_MS = 2_000;
const COLLAPSED_LINE_COUNT = 8;
// The log is plain text, so the usual prefixes of failures stand in for its colours.
const ERROR_LINE_PATTERN = /^\s*(E {2}|FAIL|error\b|fatal:|\w*(Error|Exception):)/;

export function CardLog({ card }: { card: CardRead }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isLive = useIsFocused() && isOnline && card.state === 'in_progress';
  const { data, isLoading, refetch } = useGetCardLogQuery(
    { cardId: card.id },
    { pollingInterval: isLive ? POLL_INTERVAL_MS : 0 },
  );
  useEffect(() => {
    refetch();
  }, [card.state, refetch]);
  const [isExpanded, setIsExpanded] = useState(false);

  const fallbackText = data ? 'No output yet.' : 'The log loads when your computer is reachable.';
  const lines = (data?.text || fallbackText).split('\n');
  const toggle = lines.length > COLLAPSED_LINE_COUNT && (
    <TextButton
      label={isExpanded ? 'Show less' : 'Show more'}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <>
      <SectionLabel label="Log" action={toggle} />
      {isLoading ? (
        <Skeleton itemCount={1} lineWidths={['70%', '85%', '50%']} />
      ) : (
        <View style={styles.log}>
          <ScrollView horizontal contentContainerStyle={styles.lines}>
            <AppText variant="code" selectable style={styles.text}>
              {lines.slice(isExpanded ? 0 : -COLLAPSED_LINE_COUNT).map((line, index) => (
                <Text key={index} style={ERROR_LINE_PATTERN.test(line) && styles.errorText}>
                  {index > 0 ? `\n${line}` : line}
                </Text>
              ))}
            </AppText>
          </ScrollView>
        </View>
      )}
    </>
  );
}

// Terminal output is dark in both themes.
const useStyles = createStyleHook(palette => ({
  log: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.group,
    backgroundColor: DARK_PALETTE.codeBackground,
  },
  lines: { padding: 12 },
  text: { color: DARK_PALETTE.text },
  errorText: { color: DARK_PALETTE.danger },
}));

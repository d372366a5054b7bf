import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { TerminalTab } from '../../api/generated';
import { AssistantButton } from '../../assistant/AssistantButton';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { BAR_FONT_SCALE_LIMIT, TOUCH_TARGET } from '../../theme/measures';
import { STATUS_APPEARANCE } from './tabAppearance';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

/** The agent's card and the cat button. It has a row of its own, so it covers no output. */
export function PaneFooter({ projectId, tab }: { projectId: string; tab: TerminalTab }) {
  const navigation = useNavigation();
  const { cardId, cardTitle } = tab;
  const status = STATUS_APPEARANCE[tab.status];
  return (
    <View style={styles.footer}>
      {cardId !== null && (
        <Touchable
          aria-label={`Show card: ${cardTitle}`}
          onPress={() => navigation.navigate('CardDetail', { projectId, cardId })}
          style={styles.card}
        >
          <AppText variant="label" color={status.color} {...TEXT_PROPS}>
            {status.label}
          </AppText>
          <View style={styles.titleRow}>
            <AppText variant="metadata" color="mutedText" style={styles.title} {...TEXT_PROPS}>
              {cardTitle}
            </AppText>
            <Icon name="chevron-forward" size={12} color="mutedText" />
          </View>
        </Touchable>
      )}
      <AssistantButton />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingLeft: 12,
    paddingRight: 8,
    paddingBottom: 8,
  },
  card: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
});

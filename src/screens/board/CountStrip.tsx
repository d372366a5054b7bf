import { View } from 'react-native';

import type { CardCounts } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { GUTTER, RADII, TOUCH_TARGET } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { COLUMN_STATES, getColumnCount, STATE_APPEARANCE } from './cardAppearance';

type CountStripProps = { counts: CardCounts; selectedIndex: number; onSelect(index: number): void };

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.15, adjustsFontSizeToFit: true };

/** Keeps all five states visible where only one column fits. */
export function CountStrip({ counts, selectedIndex, onSelect }: CountStripProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {COLUMN_STATES.map((state, index) => {
        const { label, icon, color } = STATE_APPEARANCE[state];
        const count = getColumnCount(counts, state);
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={state}
            role="tab"
            aria-label={`${label}, ${count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <View style={styles.countRow}>
              <Icon name={icon} color={color} size={16} />
              <AppText variant="bodyStrong" {...TEXT_PROPS}>
                {count > 999 ? `${Math.floor(count / 1000)}k` : count}
              </AppText>
            </View>
            <AppText
              variant="tab"
              color={isSelected ? 'text' : 'mutedText'}
              style={styles.label}
              {...TEXT_PROPS}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  strip: { flexDirection: 'row', marginHorizontal: GUTTER, marginTop: 8, marginBottom: 2 },
  tab: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
  selected: { backgroundColor: palette.selected },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { fontWeight: '500' },
}));

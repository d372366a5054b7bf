import { View } from 'react-native';

import { BAR_FONT_SCALE_LIMIT, GUTTER, TOUCH_TARGET } from '../theme/measures';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MAX_WIDTH = 440;

type SegmentedControlProps<Value> = {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

/** A row of tabs, with the margins of a `Screen` toolbar. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  track: {
    maxWidth: MAX_WIDTH,
    height: TOUCH_TARGET,
    flexDirection: 'row',
    marginHorizontal: GUTTER,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.selected,
  },
  segment: { flex: 1, padding: 3 },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 19 },
  selectedThumb: { backgroundColor: palette.primary },
}));

import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../../theme/measures';
import { formatCount } from '../../utils/text';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import type { GapRow, LineRange } from './buildRows';

const STEP_LINE_COUNT = 20;

type GapExpanderProps = { gap: GapRow; onExpand?(range: LineRange): void };

/** Stands for hidden unchanged lines. A long gap can also be expanded in steps from either edge. */
export function GapExpander({ gap, onExpand }: GapExpanderProps) {
  const { start, end } = gap;
  const countLabel = formatCount(end - start, 'unchanged line');
  const hasSteps = end - start > 2 * STEP_LINE_COUNT;
  if (onExpand === undefined) {
    return (
      <View style={styles.button}>
        <AppText variant="metadata" color="mutedText">
          {countLabel}
        </AppText>
      </View>
    );
  }

  function renderStep(isAvailable: boolean, label: string, icon: IconName, stepStart: number) {
    const expandStep = () => onExpand?.({ start: stepStart, end: stepStart + STEP_LINE_COUNT });
    return hasSteps && isAvailable ? (
      <Touchable aria-label={label} onPress={expandStep} style={[styles.button, styles.step]}>
        <Icon name={icon} size={14} color="link" />
        <AppText variant="metadata" color="link">
          {STEP_LINE_COUNT}
        </AppText>
      </Touchable>
    ) : (
      <View style={styles.step} />
    );
  }

  return (
    <View style={styles.row}>
      {renderStep(!gap.isAtStart, `Show the next ${STEP_LINE_COUNT} lines`, 'arrow-down', start)}
      <Touchable onPress={() => onExpand({ start, end })} style={[styles.button, styles.all]}>
        <Icon name="chevron-expand" size={14} color="link" />
        <AppText variant="metadata" color="link" style={styles.label}>
          Show {countLabel}
        </AppText>
      </Touchable>
      {renderStep(
        !gap.isAtEnd,
        `Show the previous ${STEP_LINE_COUNT} lines`,
        'arrow-up',
        end - STEP_LINE_COUNT,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  step: { minWidth: 60 },
  all: { flex: 1 },
  label: { flexShrink: 1 },
});

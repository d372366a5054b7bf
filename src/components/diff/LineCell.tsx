import { memo } from 'react';
import { Text, View } from 'react-native';

import { TEXT_STYLES } from '../../theme/measures';
import { applyOpacity } from '../../theme/palette';
import { createStyleHook, usePalette } from '../../theme/useTheme';
import { formatCount } from '../../utils/text';
import { getLineSegments, MAX_DISPLAYED_LENGTH } from './lineSegments';
import type { DiffLine } from './parseHunk';

const ROW_TINT_OPACITY = 0.12;
const WORD_TINT_OPACITY = 0.26;
const MARKERS = { context: ' ', added: '+', deleted: '−' };
const MARKER_COLORS = { context: 'mutedText', added: 'success', deleted: 'danger' } as const;

type LineCellProps = {
  line: DiffLine;
  lineNumber: number | undefined;
  digitCount: number;
  language: string | undefined;
};

/** One line with its number and marker. It is highlighted here, so only when it is on screen. */
export const LineCell = memo(function LineCellContent({
  line,
  lineNumber,
  digitCount,
  language,
}: LineCellProps) {
  const styles = useStyles();
  const palette = usePalette();
  const markerColor = palette[MARKER_COLORS[line.kind]];
  const changedWordStyle = { backgroundColor: applyOpacity(markerColor, WORD_TINT_OPACITY) };
  const omittedLength = line.text.length - MAX_DISPLAYED_LENGTH;
  return (
    <View style={[styles.cell, styles[line.kind]]}>
      <Text style={styles.gutter}>
        {String(lineNumber).padStart(digitCount, '\u00a0')}
        <Text style={{ color: markerColor }}>{`\u00a0${MARKERS[line.kind]}\u00a0`}</Text>
      </Text>
      <Text style={styles.code}>
        {getLineSegments(line, language).map(({ text, color, isChanged }, index) => (
          <Text key={index} style={[{ color: palette[color] }, isChanged && changedWordStyle]}>
            {text}
          </Text>
        ))}
        {omittedLength > 0 && (
          <Text style={styles.note}>{`\n… ${formatCount(omittedLength, 'more character')}`}</Text>
        )}
        {line.lacksFinalNewline && <Text style={styles.note}>{'\nNo newline at end of file'}</Text>}
      </Text>
    </View>
  );
});

const useStyles = createStyleHook(palette => ({
  cell: { flex: 1, flexDirection: 'row', paddingHorizontal: 8 },
  context: {},
  added: { backgroundColor: applyOpacity(palette.success, ROW_TINT_OPACITY) },
  deleted: { backgroundColor: applyOpacity(palette.danger, ROW_TINT_OPACITY) },
  gutter: { ...TEXT_STYLES.code, color: palette.mutedText },
  code: { ...TEXT_STYLES.code, flex: 1, color: palette.text },
  note: { color: palette.mutedText, fontStyle: 'italic' },
}));

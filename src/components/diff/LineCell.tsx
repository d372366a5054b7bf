import { memo } from 'react';
import { Text, View } from 'react-native';

import { formatCount } from '../../utils/text';
import { formatText, getLineSegments, MAX_DISPLAYED_LENGTH, type Segment } from './lineSegments';
import type { DiffLine } from './parseHunk';
import type { LineStyles } from './useLineStyles';

const MARKERS = { context: '\u00a0', added: '+', deleted: '−' };

type LineCellProps = {
  line: DiffLine;
  lineNumber: number | undefined;
  digitCount: number;
  language: string | undefined;
  isHighlighted: boolean;
  styles: LineStyles;
};

/** One line with its number and marker. It is highlighted here, so only when it is on screen. */
export const LineCell = memo(function LineCellContent({
  line,
  lineNumber,
  digitCount,
  language,
  isHighlighted,
  styles,
}: LineCellProps) {
  const { kind } = line;
  const omittedLength = line.text.length - MAX_DISPLAYED_LENGTH;

  function renderSegment({ text, style }: Segment, index: number) {
    return style === 'plain' ? (
      text
    ) : (
      <Text key={index} style={style === 'changed' ? styles[`${kind}Word`] : styles[style]}>
        {text}
      </Text>
    );
  }

  return (
    <View style={[styles.cell, styles[`${kind}Cell`]]}>
      <Text style={[styles.gutter, styles[`${kind}Gutter`]]}>
        {`${String(lineNumber).padStart(digitCount, '\u00a0')}\u00a0${MARKERS[kind]}\u00a0`}
      </Text>
      <Text style={styles.code}>
        {isHighlighted
          ? getLineSegments(line, language).map(renderSegment)
          : formatText(line.text, line.counterpartText)}
        {omittedLength > 0 && (
          <Text style={styles.note}>{`\n… ${formatCount(omittedLength, 'more character')}`}</Text>
        )}
        {line.lacksFinalNewline && <Text style={styles.note}>{'\nNo newline at end of file'}</Text>}
      </Text>
    </View>
  );
});

import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getRowLines, type LineRow, type PairRow } from './buildRows';
import { LineCell } from './LineCell';
import type { DiffLine } from './parseHunk';
import type { LineStyles } from './useLineStyles';

const KIND_LABELS = { context: 'Line', added: 'Added line', deleted: 'Deleted line' };
const MAX_SPOKEN_LENGTH = 300;

type CodeRowProps = {
  row: LineRow | PairRow;
  rowIndex: number;
  digitCount: number;
  language: string | undefined;
  isHighlighted: boolean;
  styles: LineStyles;
  isSelected: boolean;
  onPress(rowIndex: number): void;
};

function describeLine({ kind, newNumber, oldNumber, text }: DiffLine): string {
  return `${KIND_LABELS[kind]} ${newNumber ?? oldNumber}: ${text.slice(0, MAX_SPOKEN_LENGTH).trim()}`;
}

/** A unified line, or an old and a new line side by side. */
export const CodeRow = memo(function CodeRowContent({
  row,
  rowIndex,
  isSelected,
  onPress,
  ...cellProps
}: CodeRowProps) {
  const { styles } = cellProps;

  function renderSide(line: DiffLine | undefined, lineNumber: number | undefined) {
    return line ? (
      <LineCell line={line} lineNumber={lineNumber} {...cellProps} />
    ) : (
      <View style={[styles.cell, styles.emptyCell]} />
    );
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={getRowLines(row).map(describeLine).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(rowIndex)}
      style={styles.row}
    >
      {row.type === 'line' ? (
        <LineCell
          line={row.line}
          lineNumber={row.line.newNumber ?? row.line.oldNumber}
          {...cellProps}
        />
      ) : (
        <>
          {renderSide(row.oldLine, row.oldLine?.oldNumber)}
          <View style={styles.divider} />
          {renderSide(row.newLine, row.newLine?.newNumber)}
        </>
      )}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
    </Pressable>
  );
});

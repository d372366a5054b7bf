import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TEXT_STYLES } from '../../theme/measures';
import { createStyleHook } from '../../theme/useTheme';
import { buildRows, type DiffRow, getRowKey } from './buildRows';
import { CodeRow } from './CodeRow';
import { createExcerpt, type Excerpt } from './createExcerpt';
import { GapExpander } from './GapExpander';
import { HorizontalScroller, Pinned } from './HorizontalScroller';
import { HunkHeader } from './HunkHeader';
import { type Hunk, parseHunk } from './parseHunk';
import { SelectionBar } from './SelectionBar';
import { getLanguage } from './syntax';
import { type LineLoader, useExpandedLines } from './useExpandedLines';
import { useLineStyles } from './useLineStyles';
import { useRowSelection } from './useRowSelection';

const CHARACTER_WIDTH = TEXT_STYLES.code.fontSize * 0.61;
/** The line number, the marker and the padding, in characters. */
const GUTTER_LENGTH = 12;
/** Longer lines wrap even with wrapping off, which bounds the width of the native list. */
const MAX_UNWRAPPED_LENGTH = 400;
// By default the list fills its first screen two rows at a time, with a layout for each batch.
const FIRST_DRAW = { initialDrawBatchSize: 50 };
const DRAW_DISTANCE = 250;
/** Either count fills the tallest tablet. */
const FIRST_SCREEN_HUNK_COUNT = 12;
const FIRST_SCREEN_LINE_COUNT = 70;

export type DiffViewProps = {
  /** Selects the syntax colours. */
  path: string;
  /** Unified hunks, each from its "@@" line on. A new array collapses the expanded context. */
  hunks: readonly string[];
  /** Side-by-side lines always wrap. */
  isSideBySide?: boolean;
  isWrapped?: boolean;
  /** Without it, no context can be expanded after the last hunk. */
  oldLineCount?: number;
  /** Returns lines of the old side. Without it, the context cannot be expanded. */
  loadLines?: LineLoader;
  /** When `hunks` changes, the list scrolls to the hunk at this index, or to the last one. */
  resumeHunkIndex?: number;
  renderHunkAction?(hunkIndex: number): ReactNode;
  onQuote?(excerpt: Excerpt): void;
  header?: ReactElement;
  footer?: ReactElement;
  /** The height that floating controls cover. */
  bottomInset?: number;
};

function parseFirstScreen(patches: readonly string[]): Hunk[] {
  return patches
    .slice(0, FIRST_SCREEN_HUNK_COUNT)
    .map(patch => parseHunk(patch.split('\n', FIRST_SCREEN_LINE_COUNT).join('\n')));
}

/** One file's diff as virtualized native rows. It fills its parent. */
export function DiffView({
  path,
  hunks: patches,
  isSideBySide = false,
  isWrapped = true,
  oldLineCount,
  loadLines,
  resumeHunkIndex,
  renderHunkAction,
  onQuote,
  header,
  footer,
  bottomInset = 0,
}: DiffViewProps) {
  const styles = useStyles();
  const lineStyles = useLineStyles();
  const listRef = useRef<FlashListRef<DiffRow>>(null);
  const { fontScale } = useWindowDimensions();
  const language = useMemo(() => getLanguage(path), [path]);
  // The first frame has one screen of plain text, so its cost is the same for every diff.
  const isFirstFrame = useDeferredValue(false, true);
  const hunks = useMemo(
    () => (isFirstFrame ? parseFirstScreen(patches) : patches.map(parseHunk)),
    [patches, isFirstFrame],
  );
  const { expandedLines, expandRange } = useExpandedLines(patches, loadLines);
  const rows = useMemo(
    () => buildRows(hunks, { isSideBySide, expandedLines, oldLineCount }),
    [hunks, isSideBySide, expandedLines, oldLineCount],
  );
  const { selectedRange, toggleRow, clearSelection } = useRowSelection(rows);

  const lastHunk = hunks.at(-1);
  const maxLineNumber = Math.max(oldLineCount ?? 0, lastHunk?.oldEnd ?? 0, lastHunk?.newEnd ?? 0);
  const digitCount = String(maxLineNumber).length;
  const hunkRowIndexes = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'hunk' ? index : [])),
    [rows],
  );
  const maxLineLength = hunks.reduce((length, hunk) => Math.max(length, hunk.maxLineLength), 0);
  const columnCount = Math.min(maxLineLength, MAX_UNWRAPPED_LENGTH) + GUTTER_LENGTH;
  const contentWidth = isWrapped || isSideBySide ? 0 : columnCount * CHARACTER_WIDTH * fontScale;

  const resumeReview = useEffectEvent(() => {
    if (resumeHunkIndex !== undefined) {
      const index = hunkRowIndexes[resumeHunkIndex] ?? hunkRowIndexes.at(-1) ?? 0;
      listRef.current?.scrollToIndex({ index });
    }
  });
  useEffect(() => resumeReview(), [patches]);

  function renderRow({ item: row, index }: ListRenderItemInfo<DiffRow>) {
    if (row.type === 'gap') {
      return (
        <Pinned>
          <GapExpander gap={row} onExpand={expandRange} />
        </Pinned>
      );
    }
    if (row.type === 'hunk') {
      return (
        <Pinned>
          <HunkHeader hunk={row.hunk} action={renderHunkAction?.(row.hunkIndex)} />
        </Pinned>
      );
    }
    const { firstIndex = -1, lastIndex = -1 } = selectedRange ?? {};
    return (
      <CodeRow
        row={row}
        rowIndex={index}
        digitCount={digitCount}
        language={language}
        isHighlighted={!isFirstFrame}
        styles={lineStyles}
        isSelected={index >= firstIndex && index <= lastIndex}
        onPress={toggleRow}
      />
    );
  }

  return (
    <View style={styles.view}>
      <HorizontalScroller contentWidth={contentWidth}>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={row => row.type}
          overrideProps={FIRST_DRAW}
          drawDistance={DRAW_DISTANCE}
          stickyHeaderIndices={hunkRowIndexes}
          ListHeaderComponent={header && <Pinned>{header}</Pinned>}
          ListFooterComponent={footer && <Pinned>{footer}</Pinned>}
          contentContainerStyle={{ paddingBottom: bottomInset }}
        />
      </HorizontalScroller>
      {selectedRange && (
        <SelectionBar
          excerpt={createExcerpt(rows.slice(selectedRange.firstIndex, selectedRange.lastIndex + 1))}
          bottom={bottomInset}
          onQuote={onQuote}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  view: { flex: 1, backgroundColor: palette.codeBackground },
}));

import { useState } from 'react';

import { describeError } from '../../api/HostError';
import { useOverlays } from '../overlays/OverlayContext';
import type { LineRange } from './buildRows';

export type LineLoader = (range: LineRange) => Promise<string[]>;

const NO_LINES: ReadonlyMap<number, string> = new Map();

/** Holds the unchanged lines that the user has expanded, until `hunks` changes. */
export function useExpandedLines(hunks: readonly string[], loadLines: LineLoader | undefined) {
  const { showToast } = useOverlays();
  const [expansion, setExpansion] = useState({ hunks, lines: NO_LINES });

  async function expandRange(loader: LineLoader, range: LineRange) {
    try {
      const texts = await loader(range);
      setExpansion(current => {
        const lines = new Map(current.hunks === hunks ? current.lines : NO_LINES);
        texts.forEach((text, index) => lines.set(range.start + index, text));
        return { hunks, lines };
      });
    } catch (error) {
      showToast(describeError(error));
    }
  }

  return {
    expandedLines: expansion.hunks === hunks ? expansion.lines : NO_LINES,
    expandRange: loadLines && ((range: LineRange) => expandRange(loadLines, range)),
  };
}

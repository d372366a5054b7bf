import { TEXT_STYLES } from '../../theme/measures';
import { applyOpacity } from '../../theme/palette';
import { createStyleHook } from '../../theme/useTheme';

const ROW_TINT_OPACITY = 0.12;
const WORD_TINT_OPACITY = 0.26;
const SELECTION_OPACITY = 0.16;

export type LineStyles = ReturnType<typeof useLineStyles>;

/** The list calls this once and passes the result on, which spares each row a subscription. */
export const useLineStyles = createStyleHook(palette => ({
  row: { flexDirection: 'row' },
  emptyCell: { backgroundColor: palette.column },
  divider: { width: 1, backgroundColor: palette.border },
  selection: {
    borderLeftWidth: 3,
    borderLeftColor: palette.link,
    backgroundColor: applyOpacity(palette.link, SELECTION_OPACITY),
  },

  cell: { flex: 1, flexDirection: 'row', paddingHorizontal: 8 },
  contextCell: {},
  addedCell: { backgroundColor: applyOpacity(palette.success, ROW_TINT_OPACITY) },
  deletedCell: { backgroundColor: applyOpacity(palette.danger, ROW_TINT_OPACITY) },

  gutter: TEXT_STYLES.code,
  contextGutter: { color: palette.mutedText },
  addedGutter: { color: palette.success },
  deletedGutter: { color: palette.danger },

  code: { ...TEXT_STYLES.code, flex: 1, minWidth: 0, color: palette.text },
  note: { color: palette.mutedText, fontStyle: 'italic' },
  contextWord: {},
  addedWord: { backgroundColor: applyOpacity(palette.success, WORD_TINT_OPACITY) },
  deletedWord: { backgroundColor: applyOpacity(palette.danger, WORD_TINT_OPACITY) },

  comment: { color: palette.mutedText },
  keyword: { color: palette.proposed },
  string: { color: palette.syntaxString },
  number: { color: palette.syntaxNumber },
  name: { color: palette.link },
}));

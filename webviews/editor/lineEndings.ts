/** CodeMirror reads every line ending as "\n". This extension restores the file's own, and its BOM. */
import { invertedEffects } from '@codemirror/commands';
import {
  type ChangeDesc,
  EditorState,
  type Extension,
  MapMode,
  StateEffect,
  StateField,
} from '@codemirror/state';

const BOM = '\ufeff';

/** A line ending that differs from the file's usual one. `position` is that of its "\n". */
type IrregularEnding = { position: number; ending: string };

type TextFormat = { prefix: string; usualEnding: string; irregularEndings: IrregularEnding[] };

function mapPosition(position: number, changes: ChangeDesc): number | null {
  return changes.mapPos(position, 1, MapMode.TrackAfter);
}

/** Moves `endings` through `changes`, and drops the deleted ones. */
function mapEndings(endings: IrregularEnding[], changes: ChangeDesc): IrregularEnding[] {
  return endings.flatMap(({ position, ending }) => {
    const newPosition = mapPosition(position, changes);
    return newPosition === null ? [] : [{ position: newPosition, ending }];
  });
}

const restoreEndings = StateEffect.define<IrregularEnding[]>({ map: mapEndings });

const formatField = StateField.define<TextFormat>({
  create: () => ({ prefix: '', usualEnding: '\n', irregularEndings: [] }),
  update(format, { changes, effects }) {
    const restored = effects.flatMap(effect => (effect.is(restoreEndings) ? effect.value : []));
    const kept = mapEndings(format.irregularEndings, changes);
    return { ...format, irregularEndings: [...kept, ...restored] };
  },
});

const restoreOnUndo = invertedEffects.of(({ startState, changes }) => {
  const { irregularEndings } = startState.field(formatField);
  const deleted = irregularEndings.filter(
    ({ position }) => mapPosition(position, changes) === null,
  );
  return deleted.length > 0 ? [restoreEndings.of(deleted)] : [];
});

function readFormat(prefix: string, body: string): TextFormat {
  const endings: IrregularEnding[] = [];
  const counts = new Map([['\n', 0]]);
  let removedLength = 0;
  for (const { 0: ending, index } of body.matchAll(/\r\n?|\n/g)) {
    endings.push({ position: index - removedLength, ending });
    counts.set(ending, (counts.get(ending) ?? 0) + 1);
    removedLength += ending.length - 1;
  }
  const [usualEnding] = [...counts].reduce((best, entry) => (entry[1] > best[1] ? entry : best));
  const irregularEndings = endings.filter(({ ending }) => ending !== usualEnding);
  return { prefix, usualEnding, irregularEndings };
}

export function createFileState(fileText: string, extensions: Extension): EditorState {
  const prefix = fileText.startsWith(BOM) ? BOM : '';
  const body = fileText.slice(prefix.length);
  return EditorState.create({
    doc: body,
    extensions: [formatField.init(() => readFormat(prefix, body)), restoreOnUndo, extensions],
  });
}

/** Returns the text to save. New lines get the file's most frequent line ending. */
export function getFileText(state: EditorState): string {
  const { prefix, usualEnding, irregularEndings } = state.field(formatField);
  const endings = new Map(irregularEndings.map(({ position, ending }) => [position, ending]));
  const text = state.doc.toString();
  return prefix + text.replace(/\n/g, (_, position) => endings.get(position) ?? usualEnding);
}

import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';

const markLine = StateEffect.define<number>();
const lineDecoration = Decoration.line({ class: 'revealed-line' });

/** Highlights the line of the last `revealLine` until the next edit. */
export const revealedLineField = StateField.define<DecorationSet>({
  create: () => Decoration.none,
  update(decorations, { effects, docChanged }) {
    const mark = effects.find(effect => effect.is(markLine));
    if (mark) {
      return Decoration.set(lineDecoration.range(mark.value));
    }
    return docChanged ? Decoration.none : decorations;
  },
  provide: field => EditorView.decorations.from(field),
});

/** Scrolls to `lineNumber`, or to the nearest line if the file has no such line. */
export function revealLine(view: EditorView, lineNumber: number): void {
  const { doc } = view.state;
  const { from } = doc.line(Math.max(1, Math.min(lineNumber, doc.lines)));
  view.dispatch({
    selection: { anchor: from },
    effects: [markLine.of(from), EditorView.scrollIntoView(from, { y: 'center' })],
  });
}

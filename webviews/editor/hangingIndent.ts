import { Decoration, MatchDecorator, ViewPlugin, type ViewUpdate } from '@codemirror/view';

/** A deeper indent would leave too little room for the text on a phone. */
const MAX_INDENT_LENGTH = 16;

const decorator = new MatchDecorator({
  regexp: /^ +/g,
  decorate(add, from, _to, [spaces]) {
    const style = `--indent: ${Math.min(spaces.length, MAX_INDENT_LENGTH)}ch`;
    add(from, from, Decoration.line({ attributes: { style } }));
  },
});

/** Starts the wrapped part of a line at the line's own indent, which keeps code's shape readable. */
export const hangingIndent = ViewPlugin.define(
  view => ({
    decorations: decorator.createDeco(view),
    update(update: ViewUpdate) {
      if (update.docChanged || update.viewportChanged) {
        this.decorations = decorator.createDeco(update.view);
      }
    },
  }),
  { decorations: plugin => plugin.decorations },
);

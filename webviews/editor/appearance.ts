import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

const syntaxColors = HighlightStyle.define([
  { tag: [tags.comment, tags.meta, tags.processingInstruction], color: 'var(--mutedText)' },
  { tag: [tags.keyword, tags.tagName], color: 'var(--proposed)' },
  { tag: [tags.string, tags.regexp, tags.inserted, tags.monospace], color: 'var(--syntaxString)' },
  { tag: [tags.number, tags.bool, tags.atom, tags.attributeName], color: 'var(--syntaxNumber)' },
  {
    tag: [
      tags.function(tags.variableName),
      tags.function(tags.propertyName),
      tags.function(tags.definition(tags.variableName)),
      tags.typeName,
      tags.className,
      tags.link,
      tags.url,
    ],
    color: 'var(--link)',
  },
  { tag: [tags.deleted, tags.invalid], color: 'var(--danger)' },
  { tag: [tags.heading, tags.strong], fontWeight: '700' },
  { tag: tags.emphasis, fontStyle: 'italic' },
]);

const theme = EditorView.theme({
  '&': { height: '100%', fontSize: 'calc(12px * var(--fontScale))' },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': { fontFamily: 'Menlo, monospace', lineHeight: '1.67' },
  '.cm-content': { padding: '10px 0 var(--bottomInset)', caretColor: 'var(--link)' },
  '.cm-line': {
    padding: '0 12px 0 calc(4px + var(--indent, 0px))',
    textIndent: 'calc(-1 * var(--indent, 0px))',
  },
  '.cm-gutters': {
    border: 'none',
    background: 'var(--codeBackground)',
    color: 'var(--mutedText)',
    userSelect: 'none',
    WebkitUserSelect: 'none',
  },
  '.cm-lineNumbers .cm-gutterElement': { padding: '0 8px 0 12px' },
  '.cm-line::selection, .cm-line ::selection': {
    background: 'color-mix(in srgb, var(--link) 30%, transparent)',
  },
  '.cm-specialChar': { color: 'var(--danger)' },
  '.revealed-line': { background: 'var(--selected)' },
});

export const appearance = [theme, syntaxHighlighting(syntaxColors)];

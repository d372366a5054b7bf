import {
  history,
  historyKeymap,
  indentLess,
  indentMore,
  insertNewlineKeepIndent,
  redo,
  redoDepth,
  standardKeymap,
  undo,
  undoDepth,
} from '@codemirror/commands';
import { indentUnit, LanguageDescription } from '@codemirror/language';
import { languages } from '@codemirror/language-data';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import {
  EditorView,
  highlightSpecialChars,
  keymap,
  lineNumbers,
  type ViewUpdate,
} from '@codemirror/view';

import type {
  EditorCommand,
  EditorOptions,
  FromEditor,
  LineRange,
  ToEditor,
} from '../../src/screens/files/pages/pageMessages';
import { connectPage } from '../bridge';
import { appearance } from './appearance';
import { hangingIndent } from './hangingIndent';
import { createFileState, getFileText } from './lineEndings';
import { revealedLineField, revealLine } from './revealLine';

const optionCompartment = new Compartment();
const languageCompartment = new Compartment();
const view = new EditorView({ parent: document.body });
let optionExtensions: Extension = [];

function getSelectedLines({ doc, selection }: EditorState): LineRange {
  const { from, to } = selection.main;
  // A selection that ends with a line break does not include the next line.
  return { startLine: doc.lineAt(from).number, endLine: doc.lineAt(Math.max(from, to - 1)).number };
}

function sendStatus(state: EditorState): void {
  const hasSelection = !state.selection.main.empty;
  const status = { canUndo: undoDepth(state) > 0, canRedo: redoDepth(state) > 0, hasSelection };
  send({ type: 'status', status });
}

function sendUpdate({ state, docChanged, selectionSet }: ViewUpdate): void {
  if (docChanged) {
    send({ type: 'changed', text: getFileText(state) });
  }
  if (docChanged || selectionSet) {
    sendStatus(state);
  }
}

function sendQuote({ state }: EditorView): void {
  const { from, to } = state.selection.main;
  send({ type: 'quoted', quote: { ...getSelectedLines(state), text: state.sliceDoc(from, to) } });
  view.dispatch({ selection: { anchor: to } });
  view.contentDOM.blur();
}

const COMMANDS: Record<EditorCommand, (target: EditorView) => void> = {
  undo,
  redo,
  indent: indentMore,
  outdent: indentLess,
  blur: target => target.contentDOM.blur(),
  quote: sendQuote,
};

async function loadFile(fileName: string, text: string): Promise<void> {
  const { scrollTop } = view.scrollDOM;
  view.setState(
    createFileState(text, [
      appearance,
      lineNumbers(),
      highlightSpecialChars(),
      history(),
      revealedLineField,
      indentUnit.of(/^(\t| {4}| {2})\S/m.exec(text)?.[1] ?? '  '),
      // The standard Enter command also deletes the whitespace around the cursor.
      keymap.of([
        { key: 'Enter', run: insertNewlineKeepIndent },
        ...standardKeymap,
        ...historyKeymap,
      ]),
      EditorView.contentAttributes.of({ 'aria-label': 'File content' }),
      EditorView.updateListener.of(sendUpdate),
      optionCompartment.of(optionExtensions),
      languageCompartment.of([]),
    ]),
  );
  view.scrollDOM.scrollTop = scrollTop;
  sendStatus(view.state);
  const support = await LanguageDescription.matchFilename(languages, fileName)?.load();
  // Only the language, without its support extensions, which insert closing tags and list markers.
  view.dispatch({ effects: languageCompartment.reconfigure(support?.language ?? []) });
}

function configureEditor({ isEditable, isWrapped, bottomInset }: EditorOptions): void {
  document.body.style.setProperty('--bottomInset', `${bottomInset}px`);
  optionExtensions = [
    EditorView.editable.of(isEditable),
    EditorState.readOnly.of(!isEditable),
    EditorView.scrollMargins.of(() => ({ bottom: 48 })),
    isWrapped ? [EditorView.lineWrapping, hangingIndent] : [],
  ];
  view.dispatch({ effects: optionCompartment.reconfigure(optionExtensions) });
}

// The keyboard shrinks the page, which can hide the cursor.
window.addEventListener('resize', () => {
  if (view.hasFocus) {
    view.dispatch({ scrollIntoView: true });
  }
});

const send = connectPage<ToEditor, FromEditor>({
  onMessage(message) {
    switch (message.type) {
      case 'load':
        return loadFile(message.fileName, message.text);
      case 'configure':
        return configureEditor(message.options);
      case 'revealLine':
        return revealLine(view, message.line);
      case 'command':
        return COMMANDS[message.command](view);
    }
  },
});

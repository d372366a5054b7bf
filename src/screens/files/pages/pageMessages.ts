/** The messages between the file viewer and its pages in webviews/. */

export type LineRange = { startLine: number; endLine: number };

export type EditorCommand = 'undo' | 'redo' | 'indent' | 'outdent' | 'blur' | 'quote';

export type EditorOptions = { isEditable: boolean; isWrapped: boolean; bottomInset: number };

export type ToEditor =
  | { type: 'load'; fileName: string; text: string }
  | { type: 'configure'; options: EditorOptions }
  | { type: 'revealLine'; line: number }
  | { type: 'command'; command: EditorCommand };

export type EditorStatus = { canUndo: boolean; canRedo: boolean; hasSelection: boolean };

export type FromEditor =
  /** `text` has the file's own line endings and BOM. */
  | { type: 'changed'; text: string }
  | { type: 'status'; status: EditorStatus }
  | { type: 'quoted'; quote: LineRange & { text: string } };

export type PreviewContent =
  | { type: 'markdown'; text: string }
  | { type: 'notebook' | 'pdf'; base64: string }
  | { type: 'image'; dataUrl: string };

export type ToPreview =
  | (PreviewContent & { bottomInset: number })
  /** The answer to `imageRequested`. */
  | { type: 'linkedImage'; source: string; dataUrl: string };

export type PreviewFailure = 'damaged' | 'encrypted';

export type FromPreview =
  | { type: 'failed'; failure: PreviewFailure }
  | { type: 'linkTapped'; href: string }
  | { type: 'imageRequested'; source: string };

import { createElement } from '../dom';
import { highlightCode } from '../markdown/highlightCode';
import { renderMarkdown } from '../markdown/renderMarkdown';
import {
  getImageUrl,
  joinText,
  type MimeBundle,
  type MultilineText,
  type Output,
  renderOutput,
} from './renderOutput';

type Cell = {
  cell_type: 'markdown' | 'code' | 'raw';
  source: MultilineText;
  attachments?: Record<string, MimeBundle>;
  execution_count?: number | null;
  outputs?: Output[];
};

type Notebook = {
  cells: Cell[];
  metadata?: { language_info?: { name?: string }; kernelspec?: { language?: string } };
};

function renderMarkdownCell({ source, attachments = {} }: Cell): HTMLElement {
  let text = joinText(source);
  for (const [name, bundle] of Object.entries(attachments)) {
    const imageUrl = getImageUrl(bundle)?.replace(/\s/g, '') ?? '';
    for (const reference of [name, encodeURI(name)]) {
      text = text.replaceAll(`attachment:${reference}`, () => imageUrl);
    }
  }
  return renderMarkdown(text, { isHtmlEnabled: true });
}

function renderCodeCell(cell: Cell, language: string): HTMLElement {
  const code = createElement('code', '', joinText(cell.source));
  const element = createElement('div', 'markdown', createElement('pre', '', code));
  if (cell.cell_type === 'code') {
    highlightCode(code, language);
    element.prepend(createElement('div', 'prompt', `In [${cell.execution_count ?? ' '}]`));
    for (const output of cell.outputs ?? []) {
      element.append(createElement('div', 'output', renderOutput(output)));
    }
  }
  return element;
}

/** Renders nbformat 4. Throws if `json` has another structure. */
export function renderNotebook(json: string): HTMLElement {
  const { cells, metadata }: Notebook = JSON.parse(json);
  const language = metadata?.language_info?.name ?? metadata?.kernelspec?.language ?? 'python';
  const sections = cells.map(cell =>
    createElement(
      'section',
      'cell',
      cell.cell_type === 'markdown' ? renderMarkdownCell(cell) : renderCodeCell(cell, language),
    ),
  );
  return createElement(
    'div',
    'notebook',
    ...(sections.length > 0 ? sections : ['This notebook has no cells.']),
  );
}

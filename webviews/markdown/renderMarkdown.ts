/** The one Markdown renderer, for file previews, notebooks and the assistant. */
import './markdown.css';

import { tasklist } from '@mdit/plugin-tasklist';
import MarkdownIt from 'markdown-it';

import { extractFormulas, type Formula, insertFormulas, renderFormula } from './formulas';
import { highlightCode } from './highlightCode';
import { sanitizeHtml } from './sanitizeHtml';

export type MarkdownOptions = {
  /** Renders HTML tags, sanitized. Otherwise they stay text, as `List<Item>` in prose should. */
  isHtmlEnabled?: boolean;
};

const parser = new MarkdownIt({ linkify: true }).use(tasklist, { label: false });
// Otherwise file names such as README.md and setup.py become links to those domains.
parser.linkify.set({ fuzzyLink: false });
// The sanitizer removes the `style` attribute in which markdown-it puts a column's alignment.
parser.core.ruler.push('align_cells', ({ tokens }) => {
  for (const token of tokens) {
    const style = token.attrGet('style');
    if (style) {
      token.attrSet('align', style.replace('text-align:', ''));
    }
  }
});

/** Applies `extractFormulas` to the text between fenced code blocks. */
function extractFormulasOutsideCode(source: string, formulas: Formula[]): string {
  const lines = source.split(/\r\n?|\n/).map(line => `${line}\n`);
  const joinLines = (start: number, end?: number) => lines.slice(start, end).join('');
  let result = '';
  let lineIndex = 0;
  for (const { type, map } of parser.parse(source, {})) {
    if (type === 'fence' && map) {
      result += extractFormulas(joinLines(lineIndex, map[0]), formulas) + joinLines(...map);
      lineIndex = map[1];
    }
  }
  return result + extractFormulas(joinLines(lineIndex), formulas);
}

function renderCodeBlock(code: Element): void {
  const language = code.className.replace('language-', '');
  if (language === 'math') {
    const tex = code.textContent ?? '';
    code.parentElement?.replaceWith(renderFormula({ source: tex, tex, isDisplay: true }));
  } else {
    highlightCode(code, language);
  }
}

/**
 * Returns `source` as a sanitized `.markdown` element. An image that is not embedded has its URL
 * in `data-source` and no `src`, so it shows its alternative text until the page supplies one.
 */
export function renderMarkdown(source: string, options: MarkdownOptions = {}): HTMLElement {
  parser.set({ html: options.isHtmlEnabled ?? false });
  const formulas: Formula[] = [];
  const root = sanitizeHtml(parser.render(extractFormulasOutsideCode(source, formulas)));
  insertFormulas(root, formulas);
  root.querySelectorAll('pre > code').forEach(renderCodeBlock);
  return root;
}

/** Keeps the page from navigating, and passes the `href` of each tapped link to `onOpen`. */
export function interceptLinks(onOpen: (href: string) => void): void {
  document.addEventListener('click', event => {
    const href = (event.target as Element).closest('a')?.getAttribute('href');
    if (typeof href === 'string') {
      event.preventDefault();
      onOpen(href);
    }
  });
}

import { createElement } from '../dom';
import { renderFormula } from '../markdown/formulas';
import { renderMarkdown } from '../markdown/renderMarkdown';
import { sanitizeHtml } from '../markdown/sanitizeHtml';
import { renderAnsi } from './renderAnsi';

/** nbformat stores text as one string or as a list of lines. */
export type MultilineText = string | string[];
export type MimeBundle = Record<string, MultilineText | undefined>;

export type Output =
  | { output_type: 'stream'; name: string; text: MultilineText }
  | { output_type: 'error'; ename: string; evalue: string; traceback: string[] }
  | { output_type: 'execute_result' | 'display_data'; data: MimeBundle };

const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp', 'image/svg+xml'];
const OUTER_DELIMITERS = /^\s*(?:\$\$?|\\[[(])([^$]*?)(?:\$\$?|\\[\])])\s*$/;

export function joinText(text: MultilineText): string {
  return Array.isArray(text) ? text.join('') : text;
}

/** Returns the data URL of the image in `bundle`, if it has one. */
export function getImageUrl(bundle: MimeBundle): string | undefined {
  const type = IMAGE_TYPES.find(imageType => bundle[imageType]);
  if (type === undefined) {
    return undefined;
  }
  const content = joinText(bundle[type]!);
  return type === 'image/svg+xml'
    ? `data:${type},${encodeURIComponent(content)}`
    : `data:${type};base64,${content}`;
}

/** Kernels write one formula, with or without delimiters, or text that contains formulas. */
function renderLatex(source: string): HTMLElement {
  const tex = OUTER_DELIMITERS.exec(source)?.[1] ?? source;
  return tex.includes('$')
    ? renderMarkdown(source)
    : renderFormula({ source, tex, isDisplay: true });
}

/** Renders the richest representation in `bundle` that works without scripts. */
function renderBundle(bundle: MimeBundle): HTMLElement {
  const getText = (type: string) => joinText(bundle[type] ?? '');
  const html = sanitizeHtml(getText('text/html'));
  if (html.textContent?.trim() || html.querySelector('img')) {
    return html;
  }
  if (bundle['text/markdown']) {
    return renderMarkdown(getText('text/markdown'), { isHtmlEnabled: true });
  }
  if (bundle['text/latex']) {
    return renderLatex(getText('text/latex'));
  }
  const imageUrl = getImageUrl(bundle);
  if (imageUrl) {
    return Object.assign(createElement('img', 'figure'), {
      src: imageUrl,
      alt: getText('text/plain'),
    });
  }
  return renderAnsi(getText('text/plain') || 'This output only works in Jupyter.');
}

export function renderOutput(output: Output): HTMLElement {
  switch (output.output_type) {
    case 'stream':
      return renderAnsi(joinText(output.text), output.name === 'stderr' ? 'stderr' : '');
    case 'error':
      return renderAnsi(
        output.traceback.join('\n') || `${output.ename}: ${output.evalue}`,
        'error',
      );
    default:
      return renderBundle(output.data);
  }
}

/**
 * Formulas are replaced with placeholders before Markdown is parsed, and typeset after the HTML is
 * sanitized. A parser plugin runs too late: by then `|` has split a table cell and `- b` has
 * started a list.
 */
import 'katex/dist/katex.min.css';

import katex from 'katex';

import { createElement } from '../dom';

export type Formula = {
  /** The original text, with its delimiters. */
  source: string;
  tex: string;
  isDisplay: boolean;
};

/** A shorter formula always fits, and thousands of scroll containers would slow the page down. */
const MAX_SHORT_TEX_LENGTH = 16;

const ESCAPE = String.raw`\\[^]`;
const PARAGRAPH_CHARACTER = String.raw`(?:(?!\n[ \t>]*\n)[^\\])`;
const TEX = `(?:${ESCAPE}|${PARAGRAPH_CHARACTER})+?`;
const INLINE_TEX_END = `(?:${ESCAPE}|[^\\s(\\\\$\`])`;
const INLINE_TEX = `(?:${ESCAPE}|(?![$\`])${PARAGRAPH_CHARACTER})*${INLINE_TEX_END}`;
const CODE_SPAN = `(?<backticks>\`+)(?!\`)(?:\\\\|${PARAGRAPH_CHARACTER})*?\\k<backticks>(?!\`)`;
const URL_PATTERN = String.raw`https?://[^\s<>)]+`;

/** The last three alternatives only consume text in which a delimiter is literal. */
const FORMULA_PATTERN = new RegExp(
  [
    // Only a formula whose delimiters are on lines of their own may contain empty lines.
    String.raw`\$\$(?<fenced>[ \t]*\n(?:${ESCAPE}|[^\\$])+\n[ \t>]*)\$\$`,
    String.raw`\$\$(?<dollars>${TEX})\$\$`,
    String.raw`\\\[(?<brackets>${TEX})\\\]`,
    String.raw`\\\((?<parentheses>${TEX})\\\)`,
    String.raw`(?<environment>\\begin\{(?<name>[a-z]+\*?)\}${TEX}\\end\{\k<name>\})`,
    // The rules for both ends leave `$5 and $10`, `$5-$10` and `$HOME/$USER` as text.
    String.raw`\$(?!\s)(?<dollar>${INLINE_TEX})\$(?![\dA-Z])`,
    CODE_SPAN,
    URL_PATTERN,
    ESCAPE,
  ].join('|'),
  'g',
);

// Letters and digits pass through Markdown unchanged. The random part prevents a collision.
const PLACEHOLDER_PREFIX = `formula${Math.random().toString(36).slice(2)}x`;
const PLACEHOLDER_PATTERN = new RegExp(`${PLACEHOLDER_PREFIX}(\\d+)x`, 'g');

/** Removes the `>` markers that a block quote puts before each line of a formula at `offset`. */
function removeQuoteMarkers(tex: string, text: string, offset: number): string {
  const lineStart = text.lastIndexOf('\n', offset) + 1;
  const isQuoted = /^\s*>/.test(text.slice(lineStart, offset));
  return isQuoted ? tex.replace(/\n[ \t>]*/g, '\n') : tex;
}

/** Returns `text` with placeholders, and appends the formulas that they replace to `formulas`. */
export function extractFormulas(text: string, formulas: Formula[]): string {
  let result = '';
  let copiedLength = 0;
  for (const { 0: source, groups = {}, index } of text.matchAll(FORMULA_PATTERN)) {
    const displayTex = groups.fenced ?? groups.dollars ?? groups.brackets ?? groups.environment;
    const tex = displayTex ?? groups.parentheses ?? groups.dollar;
    if (tex !== undefined) {
      result += `${text.slice(copiedLength, index)}${PLACEHOLDER_PREFIX}${formulas.length}x`;
      copiedLength = index + source.length;
      formulas.push({
        source,
        tex: removeQuoteMarkers(tex, text, index),
        isDisplay: displayTex !== undefined,
      });
    }
  }
  return result + text.slice(copiedLength);
}

/** Returns the typeset formula, or its source if KaTeX rejects it. */
export function renderFormula({ source, tex, isDisplay }: Formula): HTMLElement {
  const element = createElement('span', isDisplay ? 'formula display' : 'formula');
  element.classList.toggle('scrollable', isDisplay || tex.length > MAX_SHORT_TEX_LENGTH);
  try {
    element.innerHTML = katex.renderToString(tex, {
      displayMode: isDisplay,
      strict: 'ignore',
      maxSize: 50,
    });
  } catch {
    element.classList.add('invalid');
    element.textContent = source;
  }
  return element;
}

/** Replaces the placeholders under `root`: with the source in code and attributes, else typeset. */
export function insertFormulas(root: Element, formulas: Formula[]): void {
  const restoreSource = (text: string) =>
    text.replace(PLACEHOLDER_PATTERN, (_, index) => formulas[index]!.source);

  for (const element of [root, ...root.querySelectorAll('*')]) {
    for (const name of ['href', 'alt', 'title', 'data-source']) {
      const attribute = element.getAttributeNode(name);
      if (attribute?.value.includes(PLACEHOLDER_PREFIX)) {
        attribute.value = restoreSource(attribute.value);
      }
    }
    for (const node of [...element.childNodes]) {
      if (!(node instanceof Text) || !node.data.includes(PLACEHOLDER_PREFIX)) {
        continue;
      }
      if (element.closest('code, pre')) {
        node.data = restoreSource(node.data);
      } else {
        // The captured index of each placeholder is at an odd position.
        const parts = node.data.split(PLACEHOLDER_PATTERN);
        node.replaceWith(
          ...parts.map((part, index) =>
            index % 2 ? renderFormula(formulas[Number(part)]!) : part,
          ),
        );
      }
    }
  }
}

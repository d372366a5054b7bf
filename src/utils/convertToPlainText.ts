import MarkdownIt, { type Token } from 'markdown-it';

import { flattenText } from './text';

const parser = new MarkdownIt();

const FORMULA_PATTERN = new RegExp(
  [
    /(`+)[^]*?\1/, // Code, in which a delimiter is literal.
    /\$\$([^]+?)\$\$/,
    /\\\[([^]+?)\\\]/,
    /\\\((.+?)\\\)/,
    /\$([^\s$](?:[^$\n]*[^\s$])?)\$(?![\dA-Z])/, // Not "$5 and $6" or "$HOME/$USER".
    /\\./, // An escaped delimiter.
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** Turns formulas into code spans, so that Markdown leaves their `*`, `_` and `\` alone. */
function protectFormulas(markdown: string): string {
  return markdown.replace(FORMULA_PATTERN, (match, _backticks, ...texGroups: string[]) => {
    const tex = texGroups.slice(0, 4).join('');
    return tex ? `\`${flattenText(tex)}\`` : match;
  });
}

function convertToken(token: Token): string {
  switch (token.type) {
    case 'inline':
    case 'image':
      return (token.children ?? []).map(convertToken).join('');
    case 'list_item_open':
      return token.info ? `${token.info}. ` : '• ';
    case 'paragraph_close':
      // The paragraphs of a tight list are hidden.
      return token.hidden ? '\n' : '\n\n';
    case 'heading_close':
    case 'softbreak':
    case 'hardbreak':
    case 'tr_close':
      return '\n';
    case 'th_close':
    case 'td_close':
      return ' · ';
    case 'bullet_list_close':
    case 'ordered_list_close':
    case 'table_close':
    case 'fence':
    case 'code_block':
      return `${token.content}\n`;
    default:
      return token.content;
  }
}

/** Removes the markup from `markdown`. A formula stays TeX source, without its delimiters. */
export function convertToPlainText(markdown: string): string {
  const text = parser.parse(protectFormulas(markdown), {}).map(convertToken).join('');
  return text
    .replace(/ · \n/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

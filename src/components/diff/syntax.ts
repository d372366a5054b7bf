import { refractor } from 'refractor';
import dart from 'refractor/dart';
import docker from 'refractor/docker';
import elixir from 'refractor/elixir';
import graphql from 'refractor/graphql';
import hcl from 'refractor/hcl';
import jsx from 'refractor/jsx';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';

[dart, docker, elixir, graphql, hcl, jsx, toml, tsx].forEach(syntax => refractor.register(syntax));
// Most extensions are already the name or an alias of their grammar.
refractor.alias({
  bash: ['zsh'],
  c: ['h'],
  cpp: ['cc', 'cxx', 'hpp'],
  elixir: ['ex', 'exs'],
  hcl: ['tf'],
  javascript: ['cjs', 'mjs'],
  json: ['ipynb', 'jsonc'],
  markup: ['plist', 'svelte', 'vue'],
  objectivec: ['m', 'mm'],
  python: ['pyi'],
  ruby: ['gemfile', 'podfile'],
  rust: ['rs'],
  typescript: ['cts', 'mts'],
});

export type TokenStyle = 'plain' | 'comment' | 'keyword' | 'string' | 'number' | 'name';
type SyntaxToken = { text: string; style: TokenStyle };
type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

const PRISM_TYPES: [TokenStyle, string[]][] = [
  ['comment', ['comment', 'prolog', 'doctype']],
  ['keyword', ['keyword', 'tag', 'selector', 'atrule', 'title', 'table', 'instruction']],
  ['string', ['string', 'char', 'regex', 'attr-value', 'url']],
  ['number', ['number', 'boolean', 'symbol']],
  ['name', ['class-name', 'property', 'key', 'attr-name', 'decorator', 'annotation']],
];
const TOKEN_STYLES = new Map<unknown, TokenStyle>(
  PRISM_TYPES.flatMap(([style, types]) => types.map(type => [type, style] as const)),
);

// Lines are highlighted one at a time, so no grammar sees the opening of a block comment.
const BLOCK_COMMENT_CONTINUATION = /^\s+\*(\s|\/|$)/;

/** Returns the grammar for the extension of `path`, or for a name such as "Dockerfile". */
export function getLanguage(path: string): string | undefined {
  const suffix = path.split(/[/.]/).at(-1)?.toLowerCase() ?? '';
  return refractor.listLanguages().includes(suffix) ? suffix : undefined;
}

function flattenNode(node: SyntaxNode, style: TokenStyle): SyntaxToken[] {
  if (node.type !== 'element') {
    return node.type === 'text' ? [{ text: node.value, style }] : [];
  }
  const types = [node.properties.className].flat();
  const ownStyle = types.map(type => TOKEN_STYLES.get(type)).find(Boolean) ?? style;
  return node.children.flatMap(child => flattenNode(child, ownStyle));
}

export function tokenizeLine(text: string, language: string | undefined): SyntaxToken[] {
  if (language === undefined) {
    return [{ text, style: 'plain' }];
  }
  if (language !== 'md' && BLOCK_COMMENT_CONTINUATION.test(text)) {
    return [{ text, style: 'comment' }];
  }
  return refractor.highlight(text, language).children.flatMap(node => flattenNode(node, 'plain'));
}

import { refractor } from 'refractor';
import dart from 'refractor/dart';
import docker from 'refractor/docker';
import elixir from 'refractor/elixir';
import graphql from 'refractor/graphql';
import hcl from 'refractor/hcl';
import jsx from 'refractor/jsx';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';

import type { ColorName } from '../../theme/palette';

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

export type SyntaxToken = { text: string; color: ColorName };
type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

const TOKEN_COLORS = new Map<unknown, ColorName>(
  Object.entries({
    mutedText: ['comment', 'prolog', 'doctype'],
    proposed: ['keyword', 'tag', 'selector', 'atrule', 'title', 'table', 'instruction'],
    syntaxString: ['string', 'char', 'regex', 'attr-value', 'url'],
    syntaxNumber: ['number', 'boolean', 'symbol'],
    link: ['class-name', 'property', 'key', 'attr-name', 'decorator', 'annotation'],
  }).flatMap(([color, types]) => types.map(type => [type, color as ColorName] as const)),
);

// Lines are highlighted one at a time, so no grammar sees the opening of a block comment.
const BLOCK_COMMENT_CONTINUATION = /^\s+\*(\s|\/|$)/;

/** Returns the grammar for the extension of `path`, or for a name such as "Dockerfile". */
export function getLanguage(path: string): string | undefined {
  const suffix = path.split(/[/.]/).at(-1)?.toLowerCase() ?? '';
  return refractor.listLanguages().includes(suffix) ? suffix : undefined;
}

function flattenNode(node: SyntaxNode, color: ColorName): SyntaxToken[] {
  if (node.type !== 'element') {
    return node.type === 'text' ? [{ text: node.value, color }] : [];
  }
  const types = [node.properties.className].flat();
  const ownColor = types.map(type => TOKEN_COLORS.get(type)).find(Boolean) ?? color;
  return node.children.flatMap(child => flattenNode(child, ownColor));
}

export function tokenizeLine(text: string, language: string | undefined): SyntaxToken[] {
  if (language === undefined) {
    return [{ text, color: 'text' }];
  }
  if (language !== 'md' && BLOCK_COMMENT_CONTINUATION.test(text)) {
    return [{ text, color: 'mutedText' }];
  }
  return refractor.highlight(text, language).children.flatMap(node => flattenNode(node, 'text'));
}

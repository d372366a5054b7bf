import { refractor } from 'refractor';
import docker from 'refractor/docker';
import jsx from 'refractor/jsx';
import toml from 'refractor/toml';
import tsx from 'refractor/tsx';

import { createElement } from '../dom';

type SyntaxNode = ReturnType<typeof refractor.highlight>['children'][number];

/** Longer code stays plain, because highlighting blocks the page. */
const MAX_HIGHLIGHTED_LENGTH = 100_000;

[docker, jsx, toml, tsx].forEach(refractor.register);

function createNode(node: SyntaxNode): Node {
  if (node.type !== 'element') {
    return new Text(node.type === 'text' ? node.value : '');
  }
  const className = (node.properties.className as string[]).join(' ');
  return createElement('span', className, ...node.children.map(createNode));
}

/** Colours the text of `element`. It stays plain when `language` is not registered. */
export function highlightCode(element: Element, language: string): void {
  const code = element.textContent ?? '';
  const name = language.toLowerCase();
  if (refractor.registered(name) && code.length <= MAX_HIGHLIGHTED_LENGTH) {
    element.replaceChildren(...refractor.highlight(code, name).children.map(createNode));
  }
}

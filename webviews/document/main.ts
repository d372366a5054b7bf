/** The preview of Markdown files and notebooks. */
import type { FromPreview, ToPreview } from '../../src/screens/files/pages/pageMessages';
import { connectPage } from '../bridge';
import { decodeBase64 } from '../decodeBase64';
import { createElement } from '../dom';
import { interceptLinks, renderMarkdown } from '../markdown/renderMarkdown';
import { renderNotebook } from './renderNotebook';
// Last, because it overrides rules of markdown.css.
import './document.css';

const container = document.body.appendChild(createElement('main', ''));

/** Requests each of the project's images when it nears the viewport. */
const imageObserver = new IntersectionObserver(
  entries => {
    for (const { target } of entries.filter(entry => entry.isIntersecting)) {
      imageObserver.unobserve(target);
      send({ type: 'imageRequested', source: (target as HTMLElement).dataset.source! });
    }
  },
  { root: document, rootMargin: '100%' },
);

function getLinkedImages(): HTMLImageElement[] {
  return [...container.querySelectorAll<HTMLImageElement>('img[data-source]')];
}

function showDocument(render: () => HTMLElement, bottomInset: number): void {
  container.style.paddingBottom = `${bottomInset}px`;
  imageObserver.disconnect();
  try {
    container.replaceChildren(render());
  } catch {
    send({ type: 'failed', failure: 'damaged' });
  }
  getLinkedImages().forEach(image => imageObserver.observe(image));
}

function showLinkedImage(source: string, dataUrl: string): void {
  for (const image of getLinkedImages().filter(({ dataset }) => dataset.source === source)) {
    image.src = dataUrl;
  }
}

/** Reduces a heading and the fragments that GitHub and Jupyter derive from it to the same key. */
function createAnchorKey(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function scrollToAnchor(href: string): void {
  const key = createAnchorKey(new URLSearchParams(`anchor=${href}`).get('anchor')!);
  const targets = container.querySelectorAll('h1, h2, h3, h4, h5, h6, a[id], a[name]');
  const getName = (target: Element) =>
    target.id || target.getAttribute('name') || target.textContent!;
  [...targets].find(target => createAnchorKey(getName(target)) === key)?.scrollIntoView();
}

interceptLinks(href =>
  href.startsWith('#') ? scrollToAnchor(href) : send({ type: 'linkTapped', href }),
);

const FRONT_MATTER = /^---\r?\n(\w[\w-]*:[^]*?)\r?\n---(?=\r?\n|$)/;

function renderMarkdownFile(text: string): HTMLElement {
  // Unfenced, YAML front matter would be parsed as a rule and a heading.
  const source = text.replace(/^\ufeff/, '').replace(FRONT_MATTER, '~~~~yaml\n$1\n~~~~');
  return renderMarkdown(source, { isHtmlEnabled: true });
}

const send = connectPage<ToPreview, FromPreview>({
  onMessage(message) {
    if (message.type === 'markdown') {
      showDocument(() => renderMarkdownFile(message.text), message.bottomInset);
    } else if (message.type === 'notebook') {
      const json = new TextDecoder().decode(decodeBase64(message.base64));
      showDocument(() => renderNotebook(json), message.bottomInset);
    } else if (message.type === 'linkedImage') {
      showLinkedImage(message.source, message.dataUrl);
    }
  },
});

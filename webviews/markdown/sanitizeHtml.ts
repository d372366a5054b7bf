import DOMPurify from 'dompurify';

import { createElement } from '../dom';

const FORBIDDEN_TAGS = ['style', 'form', 'button', 'select', 'textarea', 'dialog'];
const MEDIA_TAGS = ['audio', 'video', 'source', 'track', 'map', 'area'];

/** Moves every URL but an embedded image's from `src` to `data-source`, so that nothing loads. */
function deferImage(image: HTMLImageElement): void {
  const source = image.getAttribute('src') ?? '';
  if (!source.startsWith('data:image/')) {
    image.removeAttribute('src');
    image.dataset.source = source;
    image.after(createElement('span', 'image-label', image.alt || 'Image'));
  }
}

function wrapTable(table: HTMLTableElement): void {
  const scroller = createElement('div', 'table-scroller');
  table.replaceWith(scroller);
  scroller.append(table);
}

/** Returns a `.markdown` element with `html`, without scripts, styles and network references. */
export function sanitizeHtml(html: string): HTMLElement {
  const fragment =
    DOMPurify.sanitize(html, {
      USE_PROFILES: { html: true },
      FORBID_TAGS: [...FORBIDDEN_TAGS, ...MEDIA_TAGS],
      FORBID_ATTR: ['style', 'srcset', 'background', 'popover'],
      ALLOW_DATA_ATTR: false,
      RETURN_DOM_FRAGMENT: true,
    }) ?? new DocumentFragment();
  fragment.querySelectorAll('img').forEach(deferImage);
  fragment.querySelectorAll('input:not([type=checkbox])').forEach(input => input.remove());
  const root = createElement('div', 'markdown', fragment);
  root.querySelectorAll('table').forEach(wrapTable);
  return root;
}

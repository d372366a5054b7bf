/** The steward's whole thread. The app owns the state and sends what changed. */
import type { ThreadEvent, ThreadUpdate } from '../../src/assistant/thread/threadProtocol';
import { connectPage } from '../bridge';
import { interceptLinks } from '../markdown/renderMarkdown';
import { createElement } from '../dom';
import { createButton } from './createButton';
import { renderItem } from './renderItem';
import { ThreadScroller } from './ThreadScroller';
import './thread.css';

const olderButton = createButton({
  className: 'pill older',
  label: 'Earlier messages',
  onPress: () => send({ type: 'loadOlder' }),
});
olderButton.hidden = true;
const list = createElement('div', 'list');
list.setAttribute('role', 'log');
const viewport = createElement('main', 'viewport', olderButton, list);
document.body.append(viewport);

const scroller = new ThreadScroller(viewport, list);
const elementsById = new Map<string, HTMLElement>();
let shownIds: string[] = [];

function updateElements({ itemIds, changedItems, hasOlder }: ThreadUpdate): void {
  olderButton.hidden = !hasOlder;
  for (const staleId of shownIds.filter(id => !itemIds.includes(id))) {
    elementsById.get(staleId)?.remove();
    elementsById.delete(staleId);
  }
  for (const item of changedItems) {
    elementsById.get(item.id)?.remove();
    elementsById.set(item.id, renderItem(item, send));
  }
  // Unchanged elements are not moved, which would clear the user's text selection.
  itemIds.forEach((id, index) => {
    const element = elementsById.get(id)!;
    if (list.children[index] !== element) {
      list.insertBefore(element, list.children[index] ?? null);
    }
  });
  shownIds = itemIds;
}

function applyUpdate(update: ThreadUpdate): void {
  const { itemIds } = update;
  if (itemIds[itemIds.length - 1] !== shownIds[shownIds.length - 1]) {
    updateElements(update);
    scroller.followLastItem();
  } else if (itemIds[0] !== shownIds[0]) {
    scroller.preservePosition(() => updateElements(update));
  } else {
    updateElements(update);
  }
}

const send = connectPage<ThreadUpdate, ThreadEvent>({ onMessage: applyUpdate });
interceptLinks(href => send({ type: 'openLink', href }));
// iOS applies :active only on a page that listens for touches.
viewport.addEventListener('touchstart', () => {}, { passive: true });
viewport.addEventListener('click', () => send({ type: 'tapBackground' }));

import './pdf.css';

import type { FromPreview, ToPreview } from '../../src/screens/files/pages/pageMessages';
import { connectPage } from '../bridge';
import { ZoomView } from '../zoom/ZoomView';
import { openDocument } from './openDocument';
import { PageView } from './PageView';

const pageViews = new Map<Element, PageView>();
const nearbyPageViews = new Set<PageView>();
const renderNearbyPages = () => nearbyPageViews.forEach(pageView => pageView.render());
const zoomView = new ZoomView(renderNearbyPages);
let opening: Promise<void> | undefined;

/** Only pages within half a screen of the viewport hold a canvas. */
const nearbyObserver = new IntersectionObserver(
  entries => {
    for (const { target, isIntersecting } of entries) {
      const pageView = pageViews.get(target)!;
      if (isIntersecting) {
        nearbyPageViews.add(pageView);
        pageView.render();
      } else if (nearbyPageViews.delete(pageView)) {
        pageView.release();
      }
    }
    showPageNumber();
  },
  { root: zoomView.scroller, rootMargin: '50%' },
);

function showPageNumber(): void {
  const passedPageNumbers = [...nearbyPageViews]
    .filter(({ element }) => element.getBoundingClientRect().top < window.innerHeight / 2)
    .map(({ pageNumber }) => pageNumber);
  zoomView.caption.textContent = `${Math.max(1, ...passedPageNumbers)} of ${pageViews.size}`;
}

async function showDocument(base64: string): Promise<void> {
  const pdf = await openDocument(base64);
  // Each page is assumed to have the first one's shape until it is rendered.
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  zoomView.content.style.setProperty('--aspectRatio', `${width} / ${height}`);
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const pageView = new PageView(pdf, pageNumber);
    pageViews.set(pageView.element, pageView);
    nearbyObserver.observe(zoomView.content.appendChild(pageView.element));
  }
}

zoomView.scroller.addEventListener('scroll', showPageNumber);
window.addEventListener('resize', renderNearbyPages);

const send = connectPage<ToPreview, FromPreview>({
  onMessage(message) {
    if (message.type !== 'pdf') {
      return;
    }
    zoomView.setBottomInset(message.bottomInset);
    // The app loads a new page for other content, so a later message only changes the inset.
    opening ??= showDocument(message.base64).catch((error: Error) =>
      send({
        type: 'failed',
        failure: error.name === 'PasswordException' ? 'encrypted' : 'damaged',
      }),
    );
  },
});

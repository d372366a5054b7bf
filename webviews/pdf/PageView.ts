import {
  type PDFDocumentProxy,
  type PDFPageProxy,
  TextLayer,
} from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createElement } from '../dom';

/** iOS refuses a canvas above 16.7 million pixels, and several pages are in memory at once. */
const MAX_CANVAS_PIXELS = 8_000_000;

/** One page. It is an empty box of the right size until `render` is called. */
export class PageView {
  readonly element = createElement('div', 'page');
  private page?: PDFPageProxy;
  private abortController?: AbortController;

  constructor(
    private readonly pdf: PDFDocumentProxy,
    readonly pageNumber: number,
  ) {
    this.element.setAttribute('role', 'region');
    this.element.setAttribute('aria-label', `Page ${pageNumber}`);
  }

  /** Draws the page at its current width. The previous drawing stays until the new one is ready. */
  async render(): Promise<void> {
    this.abortController?.abort();
    const { signal } = (this.abortController = new AbortController());
    const layers = await this.createLayers(signal).catch(() => [
      createElement('p', 'page-error', 'This page is damaged.'),
    ]);
    if (!signal.aborted) {
      this.element.replaceChildren(...layers);
    }
  }

  /** Frees the canvas and the decoded images. */
  release(): void {
    this.abortController?.abort();
    this.element.replaceChildren();
    this.page?.cleanup();
  }

  private async createLayers(signal: AbortSignal): Promise<HTMLElement[]> {
    const page = (this.page = await this.pdf.getPage(this.pageNumber));
    if (signal.aborted) {
      return [];
    }
    const { width, height } = page.getViewport({ scale: 1 });
    this.element.style.aspectRatio = `${width} / ${height}`;
    const scale = this.element.clientWidth / width;
    const maxScale = Math.sqrt(MAX_CANVAS_PIXELS / (width * height));
    const viewport = page.getViewport({ scale: Math.min(scale * devicePixelRatio, maxScale) });
    const canvas = createElement('canvas', '');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const task = page.render({ canvas, viewport });
    signal.addEventListener('abort', () => task.cancel());
    await task.promise;

    const container = createElement('div', 'text-layer');
    container.style.setProperty('--total-scale-factor', String(scale));
    // `getTextContent` iterates over this stream with `for await`, which WebKit does not support.
    const textContentSource = page.streamTextContent();
    await new TextLayer({
      container,
      textContentSource,
      viewport: page.getViewport({ scale }),
    }).render();
    return [canvas, container];
  }
}

import './zoom.css';

import { createElement } from '../dom';

const MAX_ZOOM = 8;
const ZOOM_STEP = 1.5;
const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_INTERVAL_MS = 300;

type Point = { x: number; y: number };

function measurePinch({ 0: first, 1: second }: TouchList): { center: Point; distance: number } {
  const [x, y] = [first!.clientX, first!.clientY];
  const [width, height] = [second!.clientX - x, second!.clientY - y];
  return { center: { x: x + width / 2, y: y + height / 2 }, distance: Math.hypot(width, height) };
}

/**
 * A scrolling view with pinch, double-tap and button zoom. The page sizes `content` from the CSS
 * variable `--zoom`. The WebView's own zoom would blur a canvas and enlarge the controls.
 */
export class ZoomView {
  readonly content = createElement('div', 'zoom-content');
  readonly scroller = createElement('div', 'zoom-scroller', this.content);
  /** The text between the zoom buttons. */
  readonly caption = createElement('span', 'zoom-caption');
  private readonly zoomOutButton = this.createButton('Zoom out', '−', 1 / ZOOM_STEP);
  private readonly zoomInButton = this.createButton('Zoom in', '+', ZOOM_STEP);
  private zoom = 1;
  private pinchDistance = 0;
  private lastTapTime = -Infinity;

  /** `onZoomEnd` is called when a gesture or a button has set a new zoom. */
  constructor(private readonly onZoomEnd: () => void = () => {}) {
    const controls = createElement(
      'div',
      'zoom-controls',
      this.zoomOutButton,
      this.caption,
      this.zoomInButton,
    );
    document.body.append(this.scroller, controls);
    this.scroller.addEventListener('touchmove', event => this.handleTouchMove(event), {
      passive: false,
    });
    this.scroller.addEventListener('touchend', () => this.endPinch());
    this.scroller.addEventListener('touchcancel', () => this.endPinch());
    this.content.addEventListener('click', event => this.handleTap(event));
    this.setZoom(1, { x: 0, y: 0 });
  }

  setBottomInset(bottomInset: number): void {
    this.scroller.style.setProperty('--bottomInset', `${bottomInset}px`);
  }

  private createButton(label: string, symbol: string, factor: number): HTMLButtonElement {
    const button = createElement('button', '', symbol);
    button.setAttribute('aria-label', label);
    button.addEventListener('click', () => {
      this.setZoom(this.zoom * factor, { x: window.innerWidth / 2, y: window.innerHeight / 2 });
      this.onZoomEnd();
    });
    return button;
  }

  /** Keeps the content under `anchor`, a point of the viewport, where it is. */
  private setZoom(zoom: number, anchor: Point): void {
    const before = this.content.getBoundingClientRect();
    this.zoom = Math.min(Math.max(zoom, 1), MAX_ZOOM);
    this.scroller.style.setProperty('--zoom', String(this.zoom));
    this.zoomOutButton.disabled = this.zoom === 1;
    this.zoomInButton.disabled = this.zoom === MAX_ZOOM;
    const after = this.content.getBoundingClientRect();
    this.scroller.scrollBy(
      after.left + ((anchor.x - before.left) * after.width) / before.width - anchor.x,
      after.top + ((anchor.y - before.top) * after.height) / before.height - anchor.y,
    );
  }

  private handleTouchMove(event: TouchEvent): void {
    if (event.touches.length === 2) {
      event.preventDefault();
      const { center, distance } = measurePinch(event.touches);
      this.setZoom((this.zoom * distance) / (this.pinchDistance || distance), center);
      this.pinchDistance = distance;
    }
  }

  private endPinch(): void {
    if (this.pinchDistance > 0) {
      this.pinchDistance = 0;
      this.onZoomEnd();
    }
  }

  private handleTap({ timeStamp, clientX, clientY }: MouseEvent): void {
    if (timeStamp - this.lastTapTime < DOUBLE_TAP_INTERVAL_MS) {
      this.setZoom(this.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, { x: clientX, y: clientY });
      this.onZoomEnd();
    }
    this.lastTapTime = timeStamp;
  }
}

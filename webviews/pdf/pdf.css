body .zoom-content {
  width: calc(min(100vw - 32px, 900px) * var(--zoom));
  margin-top: 0;
}
.page {
  position: relative;
  overflow: hidden;
  aspect-ratio: var(--aspectRatio);
  background: var(--paper);
  box-shadow:
    0 0 0 1px var(--border),
    0 2px 14px var(--shadow);
}
.page + .page {
  margin-top: calc(12px * var(--zoom));
}
.page > * {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}
.page-error {
  display: grid;
  margin: 0;
  background: var(--surface);
  place-content: center;
}

/* Invisible text over the canvas, for selection and screen readers. pdf.js sets the variables. */
.text-layer {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  line-height: 1;
  transform-origin: 0 0;
}
.text-layer[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}
.text-layer[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}
.text-layer[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}
.text-layer :is(span, br) {
  position: absolute;
  color: transparent;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
  white-space: pre;
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}

/* pdf.js appends this canvas to the body to measure text. */
.hiddenCanvasElement {
  display: none;
}

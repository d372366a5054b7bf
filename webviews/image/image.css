img:not([hidden]) {
  --heightLimit: calc((100vh - 64px - var(--bottomInset)) * var(--aspectRatio));

  display: block;
  box-shadow: 0 0 0 1px var(--border);
  width: calc(min(100vw - 32px, var(--heightLimit), var(--maxWidth)) * var(--zoom));
  /* The chequerboard shows transparency. It is light in both themes, as dark artwork needs. */
  background: repeating-conic-gradient(var(--paperShade) 0 25%, transparent 0 50%) 0 0 / 16px 16px
    var(--paper);
}

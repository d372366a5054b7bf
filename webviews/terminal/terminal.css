body {
  overflow: hidden;
  background: var(--codeBackground);
  touch-action: none;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

#terminal {
  position: absolute;
  inset: 10px 8px 4px 12px;
}

/* The page handles every gesture, so xterm.js can neither take the focus nor activate a link. */
.xterm,
.xterm * {
  pointer-events: none !important;
}

.xterm {
  width: max-content;
  transform-origin: top left;
}

.xterm .xterm-viewport {
  display: none;
}

/* The default scroll bar is made for a mouse, and would cover two columns. */
.xterm .scrollbar.vertical .slider {
  left: auto !important;
  right: 0;
  width: 3px !important;
  border-radius: 2px;
}

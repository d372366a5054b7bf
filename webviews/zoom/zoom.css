.zoom-scroller {
  display: grid;
  box-sizing: border-box;
  height: 100%;
  overflow: auto;
  overflow-anchor: none;
  touch-action: pan-x pan-y;
}
/* A border, because WebKit leaves a scroll container's end padding out of its scrollable area. */
.zoom-content {
  margin: auto;
  border: solid transparent;
  border-width: 64px 16px var(--bottomInset, 0);
}
.zoom-controls {
  position: fixed;
  z-index: 1;
  top: 10px;
  left: 50%;
  display: flex;
  align-items: center;
  border: 1px solid var(--border);
  border-radius: 23px;
  background: var(--surface);
  box-shadow: 0 2px 14px var(--shadow);
  transform: translateX(-50%);
}
.zoom-controls button {
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 22px;
}
.zoom-controls button:active {
  opacity: 0.7;
}
.zoom-controls button:disabled {
  opacity: 0.4;
}
.zoom-caption {
  font-size: calc(13px * min(var(--fontScale), 1.3));
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

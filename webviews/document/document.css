main {
  box-sizing: border-box;
  max-width: 720px;
  margin: 0 auto;
  padding: 16px 16px 0;
}
main :is(h1, h2, h3, h4, h5, h6) {
  scroll-margin-top: 16px;
}
.cell + .cell {
  margin-top: 20px;
}
.cell .prompt {
  color: var(--mutedText);
  font:
    0.6875em Menlo,
    monospace;
}
.cell .prompt + pre {
  margin: 6px 0 0;
}
.cell .output {
  margin-top: 8px;
}
.cell .ansi {
  max-height: 32em;
  margin: 0;
  padding: 2px 13px;
  overflow: auto;
  border: 0;
  background: none;
}
.cell .ansi:is(.error, .stderr) {
  padding: 10px 13px;
  background: var(--column);
}
.cell .ansi.error {
  background: color-mix(in srgb, var(--danger) 10%, transparent);
}
.ansi .bold {
  font-weight: 700;
}
.ansi .italic {
  font-style: italic;
}
.ansi .underline {
  text-decoration: underline;
}
/* Plotting libraries draw dark axes on a transparent background. */
.cell .figure {
  display: block;
  border-radius: 12px;
  background: var(--paper);
}

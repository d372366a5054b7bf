.markdown {
  font-size: calc(16px * var(--fontScale, 1));
  line-height: 1.55;
  overflow-wrap: break-word;
}
.markdown > :first-child {
  margin-top: 0;
}
.markdown > :last-child {
  margin-bottom: 0;
}
.markdown :is(p, ul, ol, pre, blockquote, details, .table-scroller) {
  margin: 0.75em 0;
}
.markdown :is(h1, h2, h3, h4, h5, h6) {
  margin: 1.4em 0 0.5em;
  font-size: 1em;
  line-height: 1.25;
  letter-spacing: -0.015em;
}
.markdown > :is(h1, h2, h3, h4, h5, h6):first-child {
  margin-top: 0;
}
.markdown h1 {
  font-size: 1.625em;
}
.markdown h2 {
  font-size: 1.25em;
}
.markdown h3 {
  font-size: 1.0625em;
}
.markdown a {
  color: var(--link);
  text-underline-offset: 0.15em;
  text-decoration-thickness: 1px;
}
.markdown :is(ul, ol) {
  padding-left: 1.5em;
}
.markdown :is(li, li > ul, li > ol, li > p) {
  margin: 0.25em 0;
}
.markdown .task-list-item {
  list-style: none;
}
.markdown input {
  appearance: none;
  box-sizing: border-box;
  width: 1.1em;
  height: 1.1em;
  margin: 0 0.15em 0 -1.5em;
  border: 1.5px solid var(--mutedText);
  border-radius: 0.3em;
  font-size: inherit;
  vertical-align: -0.18em;
  opacity: 1;
}
.markdown input:checked {
  border-color: var(--success);
  background: var(--success);
}
.markdown input:checked::after {
  content: '';
  display: block;
  width: 0.25em;
  height: 0.5em;
  margin: 0.1em auto 0;
  border: solid var(--surface);
  border-width: 0 2px 2px 0;
  transform: rotate(45deg);
}
.markdown blockquote {
  padding-left: 0.9em;
  border-left: 3px solid var(--selected);
  color: var(--mutedText);
}
.markdown hr {
  margin: 1.5em 0;
  border: 0;
  border-top: 1px solid var(--border);
}
.markdown img {
  max-width: 100%;
  height: auto;
  border-radius: 6px;
}
/* It keeps a box, so that a page can observe when it nears the viewport. */
.markdown img:not([src]) {
  display: inline-block;
  width: 0;
  height: 0;
  visibility: hidden;
}
.markdown .image-label {
  padding: 0.15em 0.5em;
  border: 1px solid var(--border);
  border-radius: 6px;
  color: var(--mutedText);
  font-size: 0.8125em;
}
.markdown a .image-label {
  color: inherit;
}
.markdown img[src] + .image-label {
  display: none;
}
.markdown :is(code, kbd, pre, .formula.invalid) {
  font-family: Menlo, monospace;
}
.markdown :is(code, kbd) {
  padding: 0.12em 0.35em;
  border-radius: 6px;
  background: var(--selected);
  font-size: 0.84em;
}
.markdown pre {
  padding: 10px 12px;
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--codeBackground);
  font-size: 0.75em;
  line-height: 1.67;
  tab-size: 4;
}
.markdown pre code {
  padding: 0;
  background: none;
  font-size: inherit;
}
.markdown .table-scroller {
  width: fit-content;
  max-width: 100%;
  box-sizing: border-box;
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.markdown table {
  border: 0;
  border-collapse: collapse;
  color: inherit;
  font-size: 0.875em;
  font-variant-numeric: tabular-nums;
}
.markdown :is(th, td) {
  padding: 0.5em 0.85em;
  border: 0;
  border-bottom: 1px solid var(--border);
}
.markdown tbody tr:last-child > * {
  border-bottom: 0;
}
.markdown th {
  background: var(--column);
  font-weight: 600;
}
.markdown th:not([align]) {
  text-align: left;
}

.formula {
  white-space: nowrap;
}
/* The padding keeps the scroll container from clipping accents and descenders. */
.formula.scrollable {
  display: inline-flex;
  max-width: 100%;
  margin: -0.2em -2px -0.2em 0;
  padding: 0.2em 2px 0.2em 0;
  overflow: auto hidden;
}
.formula.display {
  display: block;
  margin: 0.6em 0;
}
.formula .katex {
  font-size: 1.1em;
}
.formula .katex-display {
  min-width: max-content;
  margin: 0;
}
.formula.invalid {
  color: var(--danger);
  font-size: 0.84em;
  white-space: pre-wrap;
}

.token:is(.comment, .prolog, .doctype) {
  color: var(--mutedText);
}
.token:is(.keyword, .tag, .selector, .atrule, .important) {
  color: var(--proposed);
}
.token:is(.string, .char, .attr-value, .regex, .inserted) {
  color: var(--syntaxString);
}
.token:is(.number, .boolean, .constant, .attr-name) {
  color: var(--syntaxNumber);
}
.token:is(.function, .class-name, .property, .builtin) {
  color: var(--link);
}
.token.deleted {
  color: var(--danger);
}

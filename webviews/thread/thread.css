html {
  font-size: calc(16px * var(--fontScale, 1));
}
p,
figure {
  margin: 0;
}

.viewport {
  position: relative;
  height: 100%;
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  mask-image: linear-gradient(
    transparent,
    var(--text) 8px,
    var(--text) calc(100% - 8px),
    transparent
  );
}
.list {
  display: flex;
  flex-direction: column;
  gap: 14px;
  max-width: 720px;
  margin: 0 auto;
  padding: 8px 16px;
}

.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
}
.icon svg {
  display: block;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon.proposed {
  color: var(--proposed);
}
.icon.in_progress {
  color: var(--link);
}
.icon.blocked {
  color: var(--danger);
}
.icon.done {
  color: var(--success);
}

button {
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  user-select: none;
}
button:active {
  opacity: 0.7;
}
.face {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
}
.label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.pill .face {
  min-height: 34px;
  padding: 0 14px;
  border: 1px solid var(--selected);
  border-radius: 2em;
  font-size: 0.8125rem;
  font-weight: 600;
}
.icon-only {
  color: var(--mutedText);
}
.icon-only .label {
  display: none;
}
.older:not([hidden]) {
  display: block;
  margin: 4px auto 0;
}
.actions,
.sources {
  display: flex;
  flex-wrap: wrap;
  column-gap: 6px;
}

.question {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: 6px;
  margin-left: 14%;
}
.question.sending {
  opacity: 0.6;
}
.bubble {
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--userBubble);
  color: var(--onUserBubble);
  line-height: 1.375;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.photos {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 6px;
}
.photo {
  width: 72px;
  height: 72px;
  border-radius: 12px;
  outline: 1px solid var(--border);
  outline-offset: -1px;
  object-fit: cover;
}
.quote {
  box-sizing: border-box;
  max-width: 100%;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--codeBackground);
  font-size: 0.75rem;
}
.quote figcaption {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 7px 12px;
  background: var(--column);
  color: var(--mutedText);
  overflow-wrap: anywhere;
}
.quote pre {
  max-height: 10em;
  margin: 0;
  padding: 8px 12px;
  overflow: auto;
  font:
    1em/1.67 Menlo,
    monospace;
  tab-size: 4;
}

.answer .markdown {
  line-height: 1.5;
}
.answer > * + * {
  margin-top: 6px;
}
.answer > .sources + .actions {
  margin-top: 0;
}
.source {
  max-width: min(100%, 13.5rem);
  color: var(--mutedText);
  font-size: 0.75rem;
}
.source .face {
  min-height: 30px;
  padding: 0 10px;
  border-radius: 10px;
  background: var(--column);
}
.note {
  color: var(--mutedText);
  font-size: 0.8125rem;
}
.progress::before {
  content: '';
  display: inline-block;
  width: 0.65em;
  height: 0.65em;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--text);
  animation: pulse 0.7s ease-in-out infinite alternate;
}
@keyframes pulse {
  to {
    opacity: 0.25;
  }
}
@media (prefers-reduced-motion) {
  .progress::before {
    animation: none;
  }
}

.failure {
  font-size: 0.875rem;
  line-height: 1.43;
  overflow-wrap: anywhere;
}
.failure strong {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--danger);
  font-weight: 600;
}
.answer .failure {
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--column);
}
.answer .failure p {
  margin-top: 4px;
  white-space: pre-wrap;
}
.question .failure {
  color: var(--mutedText);
  font-size: 0.8125rem;
  text-align: right;
}
.question .failure strong {
  justify-content: flex-end;
}
.question .actions {
  margin-top: -6px;
}

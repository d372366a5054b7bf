import Anser from 'anser';

import { createElement } from '../dom';

const MAX_OUTPUT_LENGTH = 100_000;

/** A progress bar redraws its line after each carriage return, so only the last state remains. */
function removeOverwrittenText(text: string): string {
  const lines = text.split('\n').map(line => line.split('\r').filter(Boolean).pop() ?? '');
  return lines.join('\n');
}

function createSpan({ content, fg, bg, decorations }: Anser.AnserJsonEntry): HTMLElement {
  const span = createElement('span', decorations.join(' '), content);
  // Mixing in the text colour keeps each ANSI colour readable in both themes.
  span.style.color = fg ? `color-mix(in srgb, rgb(${fg}) 55%, var(--text))` : '';
  span.style.background = bg ? `rgba(${bg}, 0.2)` : '';
  return span;
}

/** Returns terminal output as a `pre` element with its colours. */
export function renderAnsi(text: string, className = ''): HTMLElement {
  const visibleText = removeOverwrittenText(text).trimEnd();
  const entries = Anser.ansiToJson(visibleText.slice(0, MAX_OUTPUT_LENGTH), { remove_empty: true });
  const element = createElement('pre', `ansi ${className}`, ...entries.map(createSpan));
  if (visibleText.length > MAX_OUTPUT_LENGTH) {
    element.append(createElement('em', '', '\nThe rest of this output is too long to show.'));
  }
  return element;
}

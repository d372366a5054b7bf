export const ESCAPE = '\x1b';
export const ENTER = '\r';
export const BACKSPACE = '\x7f';

/** The last character of an arrow key's escape sequence. */
export const ARROW_CODES = { up: 'A', down: 'B', right: 'C', left: 'D' };
export type ArrowDirection = keyof typeof ARROW_CODES;

const SPECIAL_CONTROL_CHARACTERS: Record<string, string> = {
  ' ': '\x00',
  '/': '\x1f',
  '?': BACKSPACE,
  '|': '\x1c',
  '~': '\x1e',
  [BACKSPACE]: '\b',
};

export function encodeArrow(
  direction: ArrowDirection,
  modes: { isControlActive: boolean; hasApplicationCursorKeys: boolean },
): string {
  const plainPrefix = modes.hasApplicationCursorKeys ? 'O' : '[';
  return ESCAPE + (modes.isControlActive ? '[1;5' : plainPrefix) + ARROW_CODES[direction];
}

/** Returns what `text` sends with Ctrl held for its first character. */
export function applyControl(text: string): string {
  return text.replace(/^./, character =>
    /[@-_a-z]/.test(character)
      ? String.fromCharCode(character.charCodeAt(0) % 32)
      : (SPECIAL_CONTROL_CHARACTERS[character] ?? character),
  );
}

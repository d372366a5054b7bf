import { BACKSPACE } from './keyEncoding';

// Hangul, kana, Han, Bopomofo and full-width forms, which an input method rewrites as it composes.
const COMPOSED_CHARACTERS =
  '\u1100-\u11ff\u3040-\u31ff\u3400-\u9fff\uac00-\ud7af\uff10-\uff19\uff21-\uff5a';
// A romanized syllable stays in Latin letters until it is complete.
const COMPOSITION = new RegExp(`[${COMPOSED_CHARACTERS}][${COMPOSED_CHARACTERS}a-zA-Z]*$`);

/** Undoes iOS's smart punctuation, which turning off autocorrection leaves on. */
function restorePunctuation(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/—/g, '--');
}

/**
 * Turns the successive values of a text field into terminal input. React Native does not report
 * composition, so text that may still change is held back until something ends it.
 */
export class TypedTextTracker {
  composingText = '';
  private sentCharacters: string[];

  constructor(initialText: string) {
    this.sentCharacters = [...initialText];
  }

  /** Returns the input that makes the terminal's line end like `fieldText`. */
  applyChange(fieldText: string): string {
    const characters = [...restorePunctuation(fieldText)];
    const changedIndex = this.sentCharacters.findIndex((sent, index) => sent !== characters[index]);
    const deletedCount = changedIndex < 0 ? 0 : this.sentCharacters.splice(changedIndex).length;
    const newText = characters.slice(this.sentCharacters.length).join('');
    this.composingText = COMPOSITION.exec(newText)?.[0] ?? '';
    const finalText = newText.slice(0, newText.length - this.composingText.length);
    this.sentCharacters = this.sentCharacters.concat([...finalText]);
    return BACKSPACE.repeat(deletedCount) + finalText;
  }

  /** Returns the text that was held back, which now counts as sent. */
  commitComposition(): string {
    const text = this.composingText;
    this.sentCharacters = this.sentCharacters.concat([...text]);
    this.composingText = '';
    return text;
  }
}

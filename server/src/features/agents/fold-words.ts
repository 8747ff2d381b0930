import { tokenizeText } from '#infrastructure/full-text/tokenizer';

/** Removes letter case, accents and punctuation. The outer spaces make a search match whole words only. */
export function foldWords(text: string): string {
  const lexemes = tokenizeText(text).map(({ lexeme }) => lexeme);
  return ` ${lexemes.join(' ')} `;
}

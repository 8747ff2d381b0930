// PostgreSQL's own parser depends on the database's locale and does not segment CJK, so lexemes are made here.

const MAX_LEXEME_LENGTH = 64;

/** Scripts that put no space between words, or between a word and its particle. */
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ーｰﾞﾟ\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}`;
const UNSPACED_RUN = String.raw`(?:(?=[\p{L}\p{N}])[${UNSPACED_SCRIPTS}]\p{M}*)+`;
const WORD = String.raw`(?:(?![${UNSPACED_SCRIPTS}])[\p{L}\p{N}]\p{M}*)+`;
const SEGMENT_PATTERN = new RegExp(`(${UNSPACED_RUN})|${WORD}`, 'gu');

/** A base character with its combining marks, half-width voicing marks, or decomposed Hangul vowel and final. */
const CHARACTER_PATTERN = /.[\p{M}\u1160-\u11FFﾞﾟ]*/gu;
/** Accents of Latin, Greek and Cyrillic, and the vowel points of Hebrew and Arabic. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]/g;
const ASCII_WORD_PATTERN = /^[A-Za-z0-9]+$/;
const NON_WORD_PATTERN = /[^\p{L}\p{N}\p{M}]/gu;

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

export interface Token {
  lexeme: string;
  /** The source of `lexeme`, which begins at the UTF-16 offset `start`. */
  sourceText: string;
  start: number;
}

/** Removes letter case, accents and width. */
export function foldText(text: string): string {
  const baseText = text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARK_PATTERN, '').normalize('NFC');
  return baseText.replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** The result has only letters, digits and marks, so it needs no escaping. */
export function convertToLexeme(word: string): string {
  // Most words are ASCII, for which normalization changes nothing and is most of the cost.
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase().slice(0, MAX_LEXEME_LENGTH);
  return [...foldText(word).replace(NON_WORD_PATTERN, '')].slice(0, MAX_LEXEME_LENGTH).join('');
}

export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** Returns a token per word. In an unspaced script, each character starts a token that includes the next one. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  // Every message passes through here, and flatMap with a named group takes three times as long.
  for (const { 0: segment, 1: unspacedRun, index } of text.matchAll(SEGMENT_PATTERN)) {
    if (unspacedRun) createBigramTokens(segment, index).forEach((token) => tokens.push(token));
    else tokens.push(createToken(segment, index));
  }
  return tokens.filter(({ lexeme }) => lexeme !== '');
}

export function extractLexemes(text: string): string[] {
  return [...new Set(tokenizeText(text).map(({ lexeme }) => lexeme))];
}

function createToken(sourceText: string, start: number): Token {
  return { lexeme: convertToLexeme(sourceText), sourceText, start };
}

function createBigramTokens(run: string, runStart: number): Token[] {
  const characters = [...run.matchAll(CHARACTER_PATTERN)];
  return characters.map(({ 0: character, index: offset }, characterIndex) => {
    const nextCharacter = characters[characterIndex + 1]?.[0] ?? '';
    return createToken(character + nextCharacter, runStart + offset);
  });
}

import { readFileSync } from 'node:fs';

import calculateEditDistance from 'damerau-levenshtein';
import wordListPath from 'word-list';

import { KEYWORDS } from './vocabulary';

const CORRECTABLE_WORD = /^[a-z]{3,15}$/;
const MAX_SHORT_WORD_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** One word per line. Few words are looked up, so the list stays one string of 3 MB instead of a much larger Set. */
const DICTIONARY = readFileSync(wordListPath, 'utf8');

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function isTypoOf(word: string, keyword: string, editCount: number): boolean {
  if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > editCount) return false;
  // A short word with another letter is usually a name ("lisa", "finn"), so only omissions and swaps count.
  const isOmissionOrSwap = word.length < keyword.length || sortLetters(word) === sortLetters(keyword);
  if (word.length <= MAX_SHORT_WORD_LENGTH && !isOmissionOrSwap) return false;
  return calculateEditDistance(word, keyword).steps === editCount;
}

/** Returns the keyword that the lower-case `word` misspells. A dictionary word, such as "contact", is unchanged. */
export function correctSpelling(word: string): string {
  if (!CORRECTABLE_WORD.test(word) || KEYWORDS.includes(word)) return word;
  const editCounts = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? [1, 2] : [1];
  const [correction] = editCounts.flatMap((count) => KEYWORDS.filter((keyword) => isTypoOf(word, keyword, count)));
  return correction && !DICTIONARY.includes(`\n${word}\n`) ? correction : word;
}

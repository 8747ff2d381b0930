import { POSITION_WORDS } from '../fragments/records';
import { LAST_RESULT_POSITION } from '../request';
import type { Token } from '../text/tokens';

/** `tokens` contain a RESULT_REFERENCE. A pronoun such as "it" names no position. */
export function parseResultPosition(tokens: Token[]): number | null {
  for (const { word } of tokens) {
    if (word === 'top') return 1;
    if (word === 'last' || word === 'bottom') return LAST_RESULT_POSITION;
    if (POSITION_WORDS.includes(word)) return POSITION_WORDS.indexOf(word) + 1;
    if (/^\d/.test(word)) return parseInt(word, 10);
  }
  return null;
}

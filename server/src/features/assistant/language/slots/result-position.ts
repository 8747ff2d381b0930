import { POSITION_WORDS } from '../fragments/records';
import { LAST_RESULT_POSITION } from '../request';
import type { Token } from '../text/tokens';

/** `tokens` contain a RESULT_REFERENCE. One without a number, such as "it" or "the top one", is position 1. */
export function parseResultPosition(tokens: Token[]): number {
  for (const { word } of tokens) {
    if (word === 'last' || word === 'bottom') return LAST_RESULT_POSITION;
    if (POSITION_WORDS.includes(word)) return POSITION_WORDS.indexOf(word) + 1;
    if (/^\d/.test(word)) return parseInt(word, 10);
  }
  return 1;
}

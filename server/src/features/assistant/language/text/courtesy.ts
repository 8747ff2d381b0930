import { buildAlternation, compilePattern } from './pattern';
import { removeMatch, type Token } from './tokens';

const OPENING = buildAlternation(
  '(hi|hello|hey|yo)( there)?|good (morning|afternoon|evening)|assistant|paraph|(thanks|thank you)( a lot| so much| very much)?|sorry',
  'ok|okay|so|well|um|oh|alright|and|also|then|now|plus|just|quickly|quick question|by the way|actually',
  'please|kindly|(can|could|would|will) you( be able to| mind| possibly)?|you can|go ahead and|be sure to',
  'i (need|want|would like) you to|help me( to)?|(is it|would it be) possible to|are you able to',
);
const CLOSING = buildAlternation('please|thanks|thank you|cheers|asap|real quick|quickly|if you can|when you can');

const OPENING_PATTERN = compilePattern(`^${OPENING}( ${OPENING})*`);
const CLOSING_PATTERN = compilePattern(`${CLOSING}( ${CLOSING}){0,3}$`);

/** A message that is nothing but courtesy, such as "thanks", is returned unchanged. */
function removeCourtesy(tokens: Token[], pattern: RegExp): Token[] {
  const remainder = removeMatch(tokens, pattern);
  return remainder.length > 0 ? remainder : tokens;
}

export function removeOpeningCourtesy(tokens: Token[]): Token[] {
  return removeCourtesy(tokens, OPENING_PATTERN);
}

export function removeClosingCourtesy(tokens: Token[]): Token[] {
  return removeCourtesy(tokens, CLOSING_PATTERN);
}

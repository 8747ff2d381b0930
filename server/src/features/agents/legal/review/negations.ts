import type { ClauseCategory } from '@paraph/api-schema';

import { compilePhrases, removeMatches } from '../values/phrases';

/** Tells a clause that has an effect from one that only mentions or denies it. */
interface Effect {
  /** States the effect, unless it is negated. */
  phrase: RegExp;
  /** The sentence has no effect without `phrase`. Otherwise other wording also counts. */
  needsPhrase?: boolean;
  /** Removed from the sentence first, like a negated `phrase`. */
  exclusion?: RegExp;
  /** "shall not exceed" and "shall not apply" state the effect with a negation. */
  isStatedNegatively?: boolean;
}

const NEGATION = /(?:not|never|no|neither|nor|nothing|without|cannot)(?! (?:less|more|later|fewer|limited|only)\b)/;
/** A negation does not reach past these words, or past punctuation. */
const NEGATED_WORD = /(?!(?:and|but|unless|except|then|it|than)\b)[a-z']+/;
const MAX_NEGATED_WORD_COUNT = 9;

/** No law lets a party limit its liability for these, so a contract that says so adds no risk. */
const STATUTORY_LIABILITY =
  /death|(?:personal|bodily) injury|fraud|gross(?:ly)? negligen|wil+ful|intent|(?:by|under) (?:applicable )?law/i;
const NEGOTIATED_LIABILITY =
  /indemni|confidential|infring|intellectual property|data|\b(?:section|clause|article)s? \d/i;

const EFFECTS: Partial<Record<ClauseCategory, Effect>> = {
  renewal_term: {
    phrase: compilePhrases(
      /(?:automatic(?:ally)? |auto-|tacit(?:ly)? )(?:[a-z-]+ )?(?:renew|exten|continu|roll)[a-z]*|automatically|evergreen/,
      /renews|(?:shall|will)(?: [a-z]+){0,2}? (?:renew(?:ed)?|extend(?:ed)?|continue)|is (?:renewed|extended)|continues|rolls over/,
    ),
    needsPhrase: true,
    exclusion:
      /^(?!.*automatic).*\b(?:only|by|upon|on|subject to) (?:the |a )?(?:mutual(?: written)?|written) (?:agreement|consent).*$|\b(?:shall|will) not\b[^,;]*/,
  },
  liability_cap: {
    phrase: compilePhrases(
      /(?<!not (?:be )?)limited(?: [a-z,]+){0,6} to|capped|exceeds?|in excess of|(?:greater|more) than|up to|maximum (?!extent)[a-z]+/,
    ),
    needsPhrase: true,
    isStatedNegatively: true,
  },
  uncapped_liability: { phrase: compilePhrases(/unlimited|uncapped/) },
  exclusivity: { phrase: compilePhrases(/exclusiv(?:e|ely|ity)/), exclusion: /non-? ?exclusiv[a-z]+/ },
  non_compete: { phrase: compilePhrases(/non-?compet[a-z]+|(?:restrict|prevent|prohibit|preclude)(?:s|ed)?/) },
  termination_for_convenience: { phrase: compilePhrases(/terminated?|cancel(?:led)?/) },
  liquidated_damages: { phrase: compilePhrases(/liquidated damages|termination (?:fee|charge)s?/) },
  indemnity: { phrase: compilePhrases(/indemni[a-z]+/) },
  insurance: { phrase: compilePhrases(/insurance/) },
  minimum_commitment: { phrase: compilePhrases(/minimum/) },
  most_favored_nation: { phrase: compilePhrases(/most[- ]favou?red/) },
  audit_rights: { phrase: compilePhrases(/audits?|inspect/) },
  ip_assignment: { phrase: compilePhrases(/(?:assign|transfer)[a-z]*/) },
};

/** False for "shall not renew automatically", "non-exclusive", or an exclusion of indirect loss that sets no cap. */
export function hasEffect(category: ClauseCategory, sentence: string): boolean {
  if (category === 'uncapped_liability' && STATUTORY_LIABILITY.test(sentence) && !NEGOTIATED_LIABILITY.test(sentence)) {
    return false;
  }
  const effect = EFFECTS[category];
  if (!effect) return true;
  const { phrase, needsPhrase, exclusion, isStatedNegatively } = effect;
  const includedText = exclusion ? removeMatches(sentence, exclusion) : sentence;
  const affirmedText = isStatedNegatively ? includedText : removeMatches(includedText, compileNegation(phrase));
  return phrase.test(affirmedText) || (!needsPhrase && affirmedText === sentence);
}

function compileNegation(phrase: RegExp): RegExp {
  return new RegExp(
    String.raw`(?<!\b(?:if|unless) (?:\w+ ){0,4})\b${NEGATION.source}(?: ${NEGATED_WORD.source}){0,${MAX_NEGATED_WORD_COUNT}} ${phrase.source}`,
  );
}

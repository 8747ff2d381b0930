import { ANY_DOCUMENT } from '../fragments/documents';
import { CHAT, MAIL, MEETING, TASK } from '../fragments/records';
import { STOP_WORD } from '../fragments/stop-words';
import { buildAlternation, compilePattern } from '../text/pattern';
import { type Extraction, formatSlotText, hasMatch, matchTokens, type Token } from '../text/tokens';

/** The name that a request holds for the manager of the user, however they put it. */
export const OWN_MANAGER_NAME = 'your manager';

const MAX_NAME_WORDS = 3;
const NOT_A_NAME = compilePattern(`^${buildAlternation(STOP_WORD, ANY_DOCUMENT, CHAT, MAIL, MEETING, TASK)}$`);
const POSSESSIVE_ENDING = /['’]s\b/;
const AUTHOR_VERB = compilePattern('^(sent|send|shared|uploaded|submitted|wrote|emailed|reply|replied|email me)');
/** Times are in no name or address. */
const NOT_A_DESCRIPTION = buildAlternation('other day|morning|afternoon|evening|night');
const OWN_MANAGER = compilePattern('^((my|our) (line )?(manager|supervisor|boss)|the boss)');
const DESCRIPTION_START = compilePattern(`^(the|my|our)(?! ${NOT_A_DESCRIPTION}\\b)`);
/** Punctuation after a word ends a name. */
const UNPUNCTUATED_ENDING = /[\p{L}\p{N}] $/u;

function isNameWord(token: Token): boolean {
  return !NOT_A_NAME.test(token.word) || /^(Will|Bill)\b/.test(token.source);
}

/** Extracts the name that `tokens` start with. Only capitalized words continue it, and punctuation ends it. */
export function extractLeadingName(tokens: Token[]): Extraction<string> {
  const manager = matchTokens(tokens, OWN_MANAGER);
  if (manager) return { value: OWN_MANAGER_NAME, remainder: manager.after };

  const nameTokens: Token[] = [];
  for (const token of tokens.slice(0, MAX_NAME_WORDS)) {
    if (!isNameWord(token) || (nameTokens.length > 0 && !/^\p{Lu}[\p{Ll}'’]/u.test(token.source))) break;
    nameTokens.push(token);
    if (!UNPUNCTUATED_ENDING.test(token.source) || POSSESSIVE_ENDING.test(token.source)) break;
  }
  return {
    value: formatSlotText(nameTokens)?.replace(POSSESSIVE_ENDING, '') ?? null,
    remainder: tokens.slice(nameTokens.length),
  };
}

/** Extracts the first name that follows a match of `preposition`. */
export function extractNameAfter(tokens: Token[], preposition: RegExp): Extraction<string> {
  const match = matchTokens(tokens, preposition);
  if (!match) return { value: null, remainder: tokens };
  const name = extractLeadingName(match.after);
  if (name.value) return { value: name.value, remainder: [...match.before, ...name.remainder] };

  const laterName = extractNameAfter(match.after, preposition);
  const skippedTokens = tokens.slice(0, tokens.length - match.after.length);
  return { value: laterName.value, remainder: [...skippedTokens, ...laterName.remainder] };
}

/** Extracts a description such as "the fire department" that follows `preposition`, up to a match of `stopWords`. */
export function extractDescriptionAfter(tokens: Token[], preposition: RegExp, stopWords: RegExp): Extraction<string> {
  const match = matchTokens(tokens, preposition);
  const nounTokens = match && matchTokens(match.after, DESCRIPTION_START)?.after;
  if (!nounTokens) return { value: null, remainder: tokens };

  const nameTokens: Token[] = [];
  for (const token of (matchTokens(nounTokens, stopWords)?.before ?? nounTokens).slice(0, MAX_NAME_WORDS)) {
    nameTokens.push(token);
    if (!UNPUNCTUATED_ENDING.test(token.source)) break;
  }
  const name = formatSlotText(nameTokens);
  if (!name) return { value: null, remainder: tokens };
  return { value: `the ${name}`, remainder: [...match.before, ...nounTokens.slice(nameTokens.length)] };
}

/** Extracts the name in "Mira's contract" and "the contract Mira sent". */
export function extractAuthorName(tokens: Token[]): Extraction<string> {
  const author = tokens.find(
    (token, index) =>
      isNameWord(token) &&
      (POSSESSIVE_ENDING.test(token.source) || hasMatch(tokens.slice(index + 1, index + 3), AUTHOR_VERB)),
  );
  return {
    value: author ? extractLeadingName([author]).value : null,
    remainder: tokens.filter((token) => token !== author),
  };
}

import { AUXILIARY, QUESTION_WORD } from '../fragments/grammar';
import { compilePattern } from '../text/pattern';
import { capitalizeText, hasMatch, joinSource, matchTokens, type Token } from '../text/tokens';

const CONNECTOR = compilePattern(
  '^(?<connector>((and|to) )?(say|saying|(tell|telling|ask|asking) (him|her|them)|asking|ask|(let|letting) (him|her|them) know)( that)?|that(?! (is|was|will|would|works|sounds)\\b)|with)',
);
const ASK_VERB = compilePattern('ask|asking');
const THANK_VERB = compilePattern('^thank');
const DIRECT_QUESTION = compilePattern(`^(${QUESTION_WORD} ${AUXILIARY}|${AUXILIARY} (you|we|i))`);
const INDIRECT_QUESTION = compilePattern(`^(if|whether|${QUESTION_WORD})`);
const QUOTATION = /^["“'‘](?<content>.+)["”'’][.!?]?$/s;

/** The verbs that the regular endings do not cover. `isn` is the start of "isn't". */
const SECOND_PERSON_VERBS = new Map(
  Object.entries({
    is: 'are',
    isn: 'aren',
    was: 'were',
    wasn: 'weren',
    has: 'have',
    hasn: 'haven',
    does: 'do',
    doesn: 'don',
    goes: 'go',
  }),
);

function conjugateVerb(verb: string): string {
  return SECOND_PERSON_VERBS.get(verb) ?? verb.replace(/(?<=\w{2})ies$/, 'y').replace(/(?<=ss|sh|ch|x)es$|s$/, '');
}

/** "if she has time" becomes "if you have time". */
function convertToSecondPerson(text: string): string {
  return text
    .replace(/\bs?he['’]s\b/i, "you're")
    .replace(/\bs?he (\w+)/i, (_match, verb: string) => `you ${conjugateVerb(verb)}`);
}

function formatSentence(text: string, punctuation: string): string {
  return capitalizeText(text) + (/[\p{L}\p{N}]$/u.test(text) ? punctuation : '');
}

function formatQuestion(text: string): string {
  return formatSentence(text.replace(/[.!]$/, ''), '?');
}

/** Turns reported speech ("ask Mira to call me") into the words that the recipient reads. A quotation is verbatim. */
export function composeReplyText(instruction: Token[], dictation: Token[]): string | null {
  const connectorMatch = QUOTATION.test(joinSource(dictation)) ? null : matchTokens(dictation, CONNECTOR);
  const content = connectorMatch?.after ?? dictation;
  const text = joinSource(content).replace(/[,;]$/, '');
  const quotation = QUOTATION.exec(text)?.groups?.content;
  if (quotation) return quotation;
  if (hasMatch(instruction, THANK_VERB)) return formatSentence(`thank you ${text}`.trim(), '.');
  if (!text) return null;

  const isQuestion = hasMatch([...instruction, ...(connectorMatch?.groups.connector ?? [])], ASK_VERB);
  const firstWord = content[0]?.word;
  const remainingText = joinSource(content.slice(1));
  if (firstWord === 'to')
    return isQuestion ? formatQuestion(`could you ${remainingText}`) : formatSentence(`please ${remainingText}`, '.');
  if (firstWord === 'about') {
    return isQuestion
      ? formatQuestion(`could you update me on ${remainingText}`)
      : formatSentence(`I'm writing ${text}`, '.');
  }
  if (isQuestion && firstWord === 'for') return formatQuestion(`could you send me ${remainingText}`);
  if (hasMatch(content, DIRECT_QUESTION)) return formatQuestion(text);
  if (isQuestion && hasMatch(content, INDIRECT_QUESTION)) {
    return formatQuestion(`could you let me know ${convertToSecondPerson(text)}`);
  }
  return formatSentence(/^s?he\b/i.test(text) ? convertToSecondPerson(text) : text, '.');
}

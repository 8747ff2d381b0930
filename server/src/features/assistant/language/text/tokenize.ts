import { correctSpelling } from './spelling';
import { MAX_ANALYZED_WORDS, type Token } from './tokens';
import { WORD_VARIANTS } from './vocabulary';

const EMAIL_ADDRESS = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)*/;
const NUMERIC_DATE = /\d{4}-\d\d-\d\d|\d\d?\/\d\d?(?:\/\d{4})?\b|\d\d?\.\d\d?\.20\d\d\b/;
const PLAIN_WORD = /[\p{L}\p{M}\p{N}&]+(?:['’‘`´]\p{L}+)*/u;
const TYPED_WORD = new RegExp(`${EMAIL_ADDRESS.source}|${NUMERIC_DATE.source}|${PLAIN_WORD.source}`, 'gu');

const CONTRACTIONS: [RegExp, string][] = [
  [/^(what|where|when|who|how|that|there|here|it|he|she|anything|something|everything)'s$/, '$1 is'],
  [/'s$/, ''],
  [/n't$/, ' not'],
  [/'m$/, ' am'],
  [/'re$/, ' are'],
  [/'ve$/, ' have'],
  [/'ll$/, ' will'],
  [/'d$/, ' would'],
];

const NORMALIZED_FORMS = new Map(
  Object.entries(WORD_VARIANTS).flatMap(([form, variants]) => variants.split(' ').map((variant) => [variant, form])),
);

function expandContraction(word: string): string {
  const contraction = CONTRACTIONS.find(([pattern]) => pattern.test(word));
  return contraction ? word.replace(...contraction).trim() : word;
}

function normalizeWord(typedWord: string, wordIndex: number): string[] {
  const word = typedWord.toLowerCase().replace(/[’‘`´]/g, "'");
  const words = (NORMALIZED_FORMS.get(word) ?? expandContraction(word)).split(' ');
  const isProperName = wordIndex > 0 && /^\p{Lu}\p{Ll}/u.test(typedWord);
  return isProperName || wordIndex >= MAX_ANALYZED_WORDS ? words : words.map(correctSpelling);
}

export function tokenizeMessage(message: string): Token[] {
  const matches = [...message.matchAll(TYPED_WORD)];
  // An opening quote, bracket or currency sign belongs to the word after it.
  const startIndexes = matches.map(({ index }) =>
    /^\s?["'“‘(@#$€£]$/.test(message.slice(Math.max(index - 2, 0), index)) ? index - 1 : index,
  );
  return matches.flatMap(([typedWord], matchIndex) => {
    const source = message.slice(startIndexes[matchIndex], startIndexes[matchIndex + 1]);
    return normalizeWord(typedWord, matchIndex).map((word, wordIndex) => ({
      word,
      source: wordIndex === 0 ? source : '',
    }));
  });
}

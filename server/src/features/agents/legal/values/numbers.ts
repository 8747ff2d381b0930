const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const WORD_VALUES = new Map([
  ...SMALL_NUMBERS.split(' ').map((word, index) => [word, index] as const),
  ...TENS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
]);
const SCALE_VALUES: Record<string, number> = { thousand: 1e3, million: 1e6, billion: 1e9 };

const FIRST_WORD = [...WORD_VALUES.keys()].join('|');
const SCALE_WORD = ['hundred', ...Object.keys(SCALE_VALUES)].join('|');

/** The source of a pattern for "forty-five" or "one hundred and twenty". */
export const NUMBER_IN_WORDS = String.raw`\b(?:${FIRST_WORD})\b(?:(?:(?<=${SCALE_WORD}) and)?[- ](?:${FIRST_WORD}|${SCALE_WORD})\b){0,12}`;

/** `text` matches `NUMBER_IN_WORDS`. */
function parseNumberWords(text: string): number {
  let total = 0;
  let group = 0;
  for (const word of text.toLowerCase().split(/[- ]/)) {
    const scale = SCALE_VALUES[word];
    if (scale) {
      total += group * scale;
      group = 0;
    } else {
      group = word === 'hundred' ? group * 100 : group + (WORD_VALUES.get(word) ?? 0);
    }
  }
  return total + group;
}

/** Reads number words, or digits with a decimal point or comma. */
export function parseNumber(text: string): number {
  return /^\d/.test(text) ? Number(text.replace(',', '.')) : parseNumberWords(text);
}

export const MONTH_NAMES = [
  'jan(?:uary)?',
  'feb(?:ruary)?',
  'mar(?:ch)?',
  'apr(?:il)?',
  'may',
  'june?',
  'july?',
  'aug(?:ust)?',
  'sep(?:t|tember)?',
  'oct(?:ober)?',
  'nov(?:ember)?',
  'dec(?:ember)?',
];

/** "sat" and "sun" are ordinary words. */
export const WEEKDAY_NAMES = [
  'mon(?:day)?',
  'tue(?:s|sday)?',
  'wed(?:s|nesday)?',
  'thu(?:r|rs|rsday)?',
  'fri(?:day)?',
  'saturday',
  'sunday',
];

export const NUMBER_WORDS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty twenty-one twenty-two twenty-three twenty-four twenty-five twenty-six
  twenty-seven twenty-eight twenty-nine thirty thirty-one`.split(/\s+/);

export const ORDINAL_WORDS =
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth twenty-first twenty-second twenty-third
  twenty-fourth twenty-fifth twenty-sixth twenty-seventh twenty-eighth twenty-ninth thirtieth thirty-first`.split(
    /\s+/,
  );

export const ANY_MONTH = `(?:${MONTH_NAMES.join('|')})`;
export const ANY_WEEKDAY = `(?:${WEEKDAY_NAMES.join('|')})`;
export const TODAY = '(?:today|tonight|this (?:morning|afternoon|evening))';

const VAGUE_COUNTS: Record<string, number> = { a: 1, 'couple of': 2, few: 3 };

export const COUNT = String.raw`(?:a )?(?<count>\d{1,3}|${[...NUMBER_WORDS, ...Object.keys(VAGUE_COUNTS)].join('|')})`;
export const UNIT = '(?<unit>day|week|month|quarter|year)';
export const RELATION_OFFSETS: Record<string, number> = { last: -1, previous: -1, next: 1, coming: 1 };

/** `text` is the `count` group of COUNT. */
export function parseCount(text = 'a'): number {
  return VAGUE_COUNTS[text] ?? (NUMBER_WORDS.includes(text) ? NUMBER_WORDS.indexOf(text) + 1 : Number(text));
}

/** `names` is MONTH_NAMES or WEEKDAY_NAMES. The result starts at 1. */
export function findNameNumber(names: string[], name: string): number {
  return names.findIndex((source) => source.startsWith(name.slice(0, 3))) + 1;
}

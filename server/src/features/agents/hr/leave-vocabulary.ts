import type { LeaveType } from '@paraph/api-schema';

// Every pattern is applied to lower-case text with single spaces and plain hyphens.

/** The first match wins, so that "unpaid holiday" is unpaid leave. */
export const LEAVE_TYPE_PATTERNS: [LeaveType, RegExp][] = [
  ['unpaid', /\b(unpaid|without pay|sabbatical)\b/],
  ['parental', /\b(parental|maternity|paternity|adoption|newborn)\b/],
  [
    'sick',
    /(?<!\bnot )\b(sick|ill(?! (be|take|need)\b)|illness|unwell|flu|fever|covid|migraine|a cold|doctor|dentist|hospital|surgery|medical|injured|not feeling well)\b/,
  ],
  [
    'other',
    /\b(funeral|bereavement|compassionate|jury|military|moving house|exams?|(study|special|personal|other) leave|in lieu)\b/,
  ],
  ['annual', /\b(annual|vacation|holidays?|pto|paid (leave|time off))\b/],
];

export const PAST_TENSE_PATTERN =
  /\b((was|been) (off|out|away|sick|ill|unwell|absent|on|(at )?home)|took|(sick|ill|off|out|away|leave) since)\b/;
export const SUBSTITUTE_PATTERN = /\b(cover(s|ing|ed)?|substitute|deputy|stands? in|standing in|back-?up)\b/i;

/** What the words before a date make of it. The first match wins. */
export const DATE_ROLE_PATTERNS = [
  ['return', /\b(back|return|returning)( (at|to|in) (work|the office))?( on| by)? $/],
  ['last', /(\b(until|till|til|through|thru|to|including|(ending|ends)( on)?|last day( is|:)?) |- ?)$/],
  ['last', /\bbetween .{1,30} and $/],
  ['since', /\bsince $/],
  ['first', /\b(from|between|as of|(start|starts|starting|beginning)( on)?|1(st|th) day( is|:)?) $/],
] as const;

/** After a date, these words start an end that may not be a date: "2 Dec until Christmas". */
export const PERIOD_END_PATTERN = /^ (until|till|through|thru|to (the )?(new year|christmas|easter|beginning|middle))/;

export const DURATION_REWRITES: [RegExp, string][] = [
  [/\b(a )?fortnight\b/g, '2 weeks'],
  [/\b(a )?couple( of)? (?=days|weeks|months)/g, '2 '],
  [/\bhalf a year\b/g, '6 months'],
  [/\ba (whole |full )?(?=(day|week|month|year)\b)/g, '1 '],
  [/\bthe next(?= \d+ )/g, 'tomorrow'],
];

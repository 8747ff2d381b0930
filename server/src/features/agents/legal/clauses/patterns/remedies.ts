import { AMOUNT, DEFINITION_CUE, OBLIGATION, PERCENTAGE } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, LONG_GAP } from '../clause-pattern';

const AGREED_DAMAGES = /liquidated damages?|contractual penalt(?:y|ies)|not (?:as )?a penalty|genuine pre-estimate/;
const EXIT_FEE = /(?:termination|cancell?ation|break-?up|exit|kill) (?:fee|charge|payment|penalt(?:y|ie))s?/;
const PAY = /pays?|payable|owes?|forfeits?|charged?|incurs?/;

export const LIQUIDATED_DAMAGES: ClausePattern = {
  topic: /liquidated|penalt(?:y|ies)|pre-estimate|terminat[a-z]+|cancel[a-z]*|fees?|delay/,
  headingCues: [{ weight: 4, phrases: [buildAlternation(AGREED_DAMAGES, EXIT_FEE, /penalt(?:y|ies)/)] }],
  cues: [
    { weight: 11, phrases: [AGREED_DAMAGES] },
    { weight: 8, phrases: [EXIT_FEE] },
    { weight: 8, phrases: [/(?:a|as) (?:[a-z]+ )?penalty/, buildAlternation(AMOUNT, PERCENTAGE, /equal to/)] },
    {
      weight: 7,
      phrases: [
        /terminat(?:es|ed|ion)|cancels/,
        PAY,
        buildAlternation(PERCENTAGE, /equal to/),
        /remaining|remainder|unexpired/,
      ],
      maxGap: LONG_GAP,
    },
    { weight: 7, phrases: [/(?:each|every|per) (?:[a-z]+ )?(?:day|week) of (?:the )?delay/] },
    { weight: 2, phrases: [PAY] },
    // Interest on late payment is a payment term.
    { weight: -4, phrases: [/overdue|late payment|past due/] },
    { weight: 2, phrases: [buildAlternation(AMOUNT, PERCENTAGE, /equal to/)] },
    {
      weight: -10,
      phrases: [/no|without/, buildAlternation(EXIT_FEE, /penalt(?:y|ies)|liquidated/)],
      maxGap: MIN_GAP,
    },
    DEFINITION_CUE,
  ],
};

export const INDEMNITY: ClausePattern = {
  topic: /indemnif(?:y|ies|ied)|harmless|defends?|compensate|reimburse/,
  headingCues: [{ weight: 3, phrases: [/indemni[a-z]+/] }],
  cues: [
    { weight: 10, phrases: [OBLIGATION, /indemnify/], maxGap: LONG_GAP },
    { weight: 10, phrases: [/indemnifies|be indemnified/] },
    { weight: 10, phrases: [/holds?|keeps?|saves?/, /harmless|indemnified against/], maxGap: LONG_GAP },
    { weight: 7, phrases: [OBLIGATION, /defend/, /against/] },
    {
      weight: 10,
      phrases: [OBLIGATION, /compensate|reimburse/, /third[- ]party claims?|claims? (?:by|of|from) third parties/],
    },
    DEFINITION_CUE,
  ],
};

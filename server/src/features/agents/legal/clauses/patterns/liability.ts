import { AMOUNT, DEFINITION_CUE, DURATION, EXCEPTION, OBLIGATION, PERCENTAGE, PROHIBITION } from './common';
import { ADJACENT, anyOf, type ClausePattern, CLOSE, FAR, VERY_FAR } from '../clause-pattern';

const LIABILITY = /liab(?:le|ility|ilities)/;
const DENIAL = anyOf(PROHIBITION, /(?:is|are) not|no|waives?|disclaims?|excludes?/);
const INDIRECT_LOSS = /consequential|indirect|incidental(?! t)|punitive|exemplary|los[st] (?:of )?profits?/;
/** "including but not limited to" limits nothing. */
const LIMITED_TO = /(?<!not (?:be )?)(?:(?:limited|restricted)(?: [a-z]+){0,4} to|capped)/;
const EXCEED = /exceed(?:s|ing)?|in excess of|greater than/;
const SOLE_REMEDY = /(?:sole|exclusive|only) (?:remed(?:y|ies)|liability)/;
const LIMIT_HEADING =
  /(?:limit(?:ation|ed)?s?|exclusions?|cap|waiver)(?: o[fn])? (?:liabilit(?:y|ies)|damages|remed(?:y|ies))|consequential|liability|damages/;

export const LIABILITY_CAP: ClausePattern = {
  topic: anyOf(LIABILITY, /damages|loss(?:es)?|remed(?:y|ies)|actions?|claims?|recovery?|responsibility/),
  headingCues: [{ weight: 4, phrases: [LIMIT_HEADING] }],
  cues: [
    // A maximum amount.
    {
      weight: 10,
      phrases: [anyOf(LIABILITY, /damages|recovery|remed(?:y|ies)|responsibility/), LIMITED_TO],
      maxGap: VERY_FAR,
    },
    {
      weight: 10,
      phrases: [anyOf(LIABILITY, /damages/), /(?:not|never|no event|no case|circumstances)(?: [a-z]+){0,3} exceed/],
      maxGap: VERY_FAR,
    },
    { weight: 10, phrases: [PROHIBITION, anyOf(LIABILITY, /damages/), EXCEED], maxGap: VERY_FAR },
    { weight: 10, phrases: [PROHIBITION, /liable/, /more than/] },
    { weight: 10, phrases: [/liable/, /up to|maximum|no more than|only for direct/] },
    { weight: 6, phrases: [/aggregate|total|maximum|cumulative|entire/, /liability/], maxGap: ADJACENT },
    // Excluded kinds of loss.
    {
      weight: 10,
      phrases: [DENIAL, anyOf(LIABILITY, /responsible|entitled|recovery?|claim/), INDIRECT_LOSS],
      maxGap: VERY_FAR,
    },
    { weight: 10, phrases: [INDIRECT_LOSS, /(?:is|are|be) (?:expressly |hereby )?excluded/] },
    // A time bar on claims.
    { weight: 10, phrases: [/no (?:action|claim|suit)/, /brought|commenced|bring/, DURATION], maxGap: FAR },
    {
      weight: 10,
      phrases: [/actions?|claims?/, /(?:must|shall) be (?:brought|commenced|filed) within|time-barred/],
      maxGap: FAR,
    },
    { weight: 10, phrases: [PROHIBITION, /bring|commence/, /action|claim|suit/, /(?:more|later) than/, DURATION] },
    // A single remedy.
    { weight: 6, phrases: [SOLE_REMEDY] },
    { weight: 4, phrases: [SOLE_REMEDY, /refund|credits?|repair|replace(?:ment)?|re-?perform/], maxGap: FAR },
    { weight: 2, phrases: [AMOUNT] },
    { weight: -6, phrases: [/insurance|per occurrence|force majeure|causes? beyond|counsel/] },
  ],
};

/** What a limitation of liability usually leaves out. */
const CARVE_OUT = anyOf(
  /gross(?:ly)? negligen(?:ce|t)|wil+ful(?:ly)?|intent(?:ional)?|fraud(?:ulent)?|death|(?:personal|bodily) injury/,
  /indemni[a-z]+|confidential(?:ity)?|infring[a-z]+|misappropriation|third[- ]party claims?/,
);
const LIMITATION = /limitations?|limits?|exclusions?|cap/;

export const UNCAPPED_LIABILITY: ClausePattern = {
  topic: anyOf(LIABILITY, LIMITATION, /damages|apply/),
  headingCues: [{ weight: 4, phrases: [LIMIT_HEADING] }],
  cues: [
    // Liability that is expressly unlimited ranks above a carve-out.
    {
      weight: 20,
      phrases: [/unlimited|uncapped|no (?:limit|cap|limitation) (?:on|to|of)/, LIABILITY],
      maxGap: ADJACENT,
    },
    {
      weight: 20,
      phrases: [/liability/, /(?:is|be|remains?) (?:unlimited|uncapped)|(?:is not|not be) (?:limited|capped)(?!,? to)/],
      maxGap: FAR,
    },
    { weight: 20, phrases: [/liable/, /(?<!including,? \(?)without (?:any )?(?:limit|limitation|cap)/], maxGap: CLOSE },
    // Carve-outs from a limitation.
    {
      weight: 7,
      phrases: [
        /nothing|neither party (?:excludes|limits)/,
        /(?:limit|exclude|restrict)s?|excluding|limiting/,
        LIABILITY,
      ],
      maxGap: FAR,
    },
    { weight: 4, phrases: [/nothing|not/, /(?:limit|exclude|restrict)s?/, CARVE_OUT], maxGap: FAR },
    { weight: 7, phrases: [anyOf(LIMITATION, INDIRECT_LOSS), /not (?:apply|be applicable|limit)/], maxGap: FAR },
    { weight: 3, phrases: [/not apply/, CARVE_OUT], maxGap: FAR },
    { weight: 7, phrases: [EXCEPTION, DENIAL, LIABILITY, anyOf(INDIRECT_LOSS, EXCEED)], maxGap: VERY_FAR },
    { weight: 7, phrases: [EXCEPTION, /liability/, anyOf(LIMITED_TO, /not exceed/)], maxGap: FAR },
    { weight: 5, phrases: [LIABILITY, anyOf(INDIRECT_LOSS, EXCEED, LIMITED_TO), EXCEPTION], maxGap: VERY_FAR },
    { weight: 3, phrases: [CARVE_OUT] },
    { weight: -6, phrases: [/insurance/] },
  ],
};

const AGREED_DAMAGES = /liquidated damages?|contractual penalt(?:y|ies)|not (?:as )?a penalty|genuine pre-estimate/;
const EXIT_FEE = /(?:termination|cancell?ation|break-?up|exit|kill) (?:fee|charge|payment|penalt(?:y|ie))s?/;
const PAY = /pays?|payable|owes?|forfeits?|charged?|incurs?/;

export const LIQUIDATED_DAMAGES: ClausePattern = {
  topic: /liquidated|penalt(?:y|ies)|pre-estimate|terminat[a-z]+|cancel[a-z]*|fees?|delay/,
  headingCues: [{ weight: 4, phrases: [anyOf(AGREED_DAMAGES, EXIT_FEE, /penalt(?:y|ies)/)] }],
  cues: [
    { weight: 11, phrases: [AGREED_DAMAGES] },
    { weight: 8, phrases: [EXIT_FEE] },
    { weight: 8, phrases: [/(?:a|as) (?:[a-z]+ )?penalty/, anyOf(AMOUNT, PERCENTAGE, /equal to/)] },
    {
      weight: 7,
      phrases: [/terminat(?:es|ed|ion)|cancels/, PAY, anyOf(PERCENTAGE, /equal to/), /remaining|remainder|unexpired/],
      maxGap: FAR,
    },
    { weight: 7, phrases: [/(?:each|every|per) (?:[a-z]+ )?(?:day|week) of (?:the )?delay/] },
    { weight: 2, phrases: [PAY] },
    // Interest on late payment is a payment term.
    { weight: -4, phrases: [/overdue|late payment|past due/] },
    { weight: 2, phrases: [anyOf(AMOUNT, PERCENTAGE, /equal to/)] },
    { weight: -10, phrases: [/no|without/, anyOf(EXIT_FEE, /penalt(?:y|ies)|liquidated/)], maxGap: ADJACENT },
    DEFINITION_CUE,
  ],
};

export const INDEMNITY: ClausePattern = {
  topic: /indemnif(?:y|ies|ied)|harmless|defends?/,
  headingCues: [{ weight: 3, phrases: [/indemni[a-z]+/] }],
  cues: [
    { weight: 10, phrases: [OBLIGATION, /indemnify/], maxGap: FAR },
    { weight: 10, phrases: [/indemnifies|be indemnified/] },
    { weight: 10, phrases: [/holds?|keeps?|saves?/, /harmless|indemnified against/], maxGap: FAR },
    { weight: 7, phrases: [OBLIGATION, /defend/, /against/] },
    DEFINITION_CUE,
  ],
};

import { AMOUNT, DURATION, EXCEPTION, PROHIBITION } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, SHORT_GAP, LONG_GAP, MAX_GAP } from '../clause-pattern';

const LIABILITY = /liab(?:le|ility|ilities)/;
const DENIAL = buildAlternation(PROHIBITION, /(?:is|are) not|no|waives?|disclaims?|excludes?/);
const INDIRECT_LOSS = /consequential|indirect|incidental(?! t)|punitive|exemplary|los[st] (?:of )?profits?/;
/** "including but not limited to" limits nothing. */
const LIMITED_TO = /(?<!not (?:be )?)(?:(?:limited|restricted)(?: [a-z]+){0,4} to|capped)/;
const EXCEED = /exceed(?:s|ing)?|in excess of|greater than|for more than/;
const SOLE_REMEDY = /(?:sole|exclusive|only) (?:remed(?:y|ies)|liability)/;
const LIMIT_HEADING =
  /(?:limit(?:ation|ed)?s?|exclusions?|cap|waiver)(?: o[fn])? (?:liabilit(?:y|ies)|damages|remed(?:y|ies))|consequential|liability|damages/;
const RECOVERY = buildAlternation(LIABILITY, /damages|recovery|remed(?:y|ies)/);
const NOT_EXCEED = /(?:not|never|no event|no case|circumstances)(?: [a-z]+){0,3} (?:exceed|greater than)/;
const LIABLE_OR_ENTITLED = buildAlternation(LIABILITY, /responsible|entitled|recovery?|claim/);
const TIME_BAR = /(?:must|shall) be (?:brought|commenced|filed) within|time-barred/;

export const LIABILITY_CAP: ClausePattern = {
  topic: buildAlternation(LIABILITY, /damages|loss(?:es)?|remed(?:y|ies)|actions?|claims?|recovery?/),
  headingCues: [{ weight: 4, phrases: [LIMIT_HEADING] }],
  cues: [
    // A maximum amount.
    { weight: 10, phrases: [RECOVERY, LIMITED_TO], maxGap: MAX_GAP },
    { weight: 10, phrases: [buildAlternation(LIABILITY, /damages/), NOT_EXCEED], maxGap: MAX_GAP },
    { weight: 10, phrases: [PROHIBITION, buildAlternation(LIABILITY, /damages/), EXCEED], maxGap: MAX_GAP },
    { weight: 10, phrases: [/liable/, /up to|maximum|only for direct/] },
    { weight: 6, phrases: [/aggregate|total|maximum|cumulative|entire/, /liability/], maxGap: MIN_GAP },
    { weight: 2, phrases: [/liability/, /is|shall be|amounts to/, AMOUNT] },
    // Excluded kinds of loss.
    { weight: 10, phrases: [DENIAL, LIABLE_OR_ENTITLED, INDIRECT_LOSS], maxGap: MAX_GAP },
    { weight: 10, phrases: [INDIRECT_LOSS, /(?:is|are|be) (?:expressly |hereby )?excluded/] },
    // A time bar on claims.
    { weight: 10, phrases: [/no (?:action|claim|suit)/, /brought|commenced|bring/, DURATION], maxGap: LONG_GAP },
    { weight: 10, phrases: [/actions?|claims?/, TIME_BAR], maxGap: LONG_GAP },
    // A single remedy.
    { weight: 6, phrases: [SOLE_REMEDY] },
    { weight: 4, phrases: [SOLE_REMEDY, /refund|credits?|repair|replace(?:ment)?|re-?perform/], maxGap: LONG_GAP },
    { weight: 2, phrases: [AMOUNT] },
    { weight: -6, phrases: [/liability insurance|per occurrence|beyond (?:[a-z']+ ){1,3}control|defen[cs]e of/] },
    { weight: -10, phrases: [/no (?:limit|cap)|(?:is not|not be) (?:limited|capped)(?!,? to)/] },
  ],
};

/** What a limitation of liability usually leaves out. */
const CARVE_OUT = buildAlternation(
  /gross(?:ly)? negligen(?:ce|t)|wil+ful(?:ly)?|intent(?:ional)?|fraud(?:ulent)?|death|(?:personal|bodily) injury/,
  /indemni[a-z]+|confidential(?:ity)?|infring[a-z]+|misappropriation|third[- ]party claims?/,
);
const LIMITATION = /limitations?|limits?|exclusions?|cap/;
const UNLIMITED = /unlimited|uncapped|no (?:limit|cap|limitation) (?:on|to|of)/;
const IS_UNLIMITED =
  /(?:is|be|remains?) (?:unlimited|uncapped)|(?:is not|not be) (?:(?:limited|capped)(?!,? to)|subject to any? (?:cap|limit))/;
const LIMITS = /(?:limit|exclude|restrict)s?|excluding|limiting/;

export const UNCAPPED_LIABILITY: ClausePattern = {
  topic: buildAlternation(LIABILITY, LIMITATION, /damages|apply/),
  headingCues: [{ weight: 4, phrases: [LIMIT_HEADING] }],
  cues: [
    // Liability that is expressly unlimited ranks above a carve-out.
    { weight: 20, phrases: [UNLIMITED, LIABILITY], maxGap: MIN_GAP },
    { weight: 20, phrases: [/liability/, IS_UNLIMITED], maxGap: LONG_GAP },
    {
      weight: 20,
      phrases: [/liable/, /(?<!including,? \(?)without (?:any )?(?:limit|limitation|cap)/],
      maxGap: SHORT_GAP,
    },
    {
      weight: 20,
      phrases: [/liable/, /without (?:any )?limit(?:ation)?(?:\.$| (?:in|of|as to) amount)/],
      maxGap: LONG_GAP,
    },
    // Carve-outs from a limitation.
    { weight: 7, phrases: [/nothing|neither party/, LIMITS, LIABILITY], maxGap: LONG_GAP },
    { weight: 4, phrases: [/nothing|not/, /(?:limit|exclude|restrict)s?/, CARVE_OUT], maxGap: LONG_GAP },
    {
      weight: 7,
      phrases: [buildAlternation(LIMITATION, INDIRECT_LOSS), /not (?:apply|be applicable|limit)/],
      maxGap: LONG_GAP,
    },
    { weight: 3, phrases: [/not apply/, CARVE_OUT], maxGap: LONG_GAP },
    { weight: 7, phrases: [EXCEPTION, DENIAL, LIABILITY, buildAlternation(INDIRECT_LOSS, EXCEED)], maxGap: MAX_GAP },
    { weight: 7, phrases: [EXCEPTION, /liability/, buildAlternation(LIMITED_TO, /not exceed/)], maxGap: LONG_GAP },
    {
      weight: 5,
      phrases: [LIABILITY, buildAlternation(INDIRECT_LOSS, EXCEED, LIMITED_TO), EXCEPTION],
      maxGap: MAX_GAP,
    },
    {
      weight: 3,
      phrases: [buildAlternation(CARVE_OUT, /(?:breach(?:es)? of|obligations under) (?:section|article|clause)s?/)],
    },
    { weight: -6, phrases: [/insurance/] },
  ],
};

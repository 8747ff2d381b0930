import { AMOUNT, DEFINITION_CUE, DURATION, OBLIGATION, THIRD_PARTY } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, SHORT_GAP, LONG_GAP } from '../clause-pattern';

const PAY = /pays?|paid|payable|payments?|due|settled?|remit(?:ted)?/;
const INVOICE = /invoice[sd]?|bill(?:s|ing|ed)?/;
const DEADLINE = buildAlternation(DURATION, /(?:up)?on (?:receipt|delivery)|in advance|immediately/);

export const PAYMENT_TERMS: ClausePattern = {
  topic: buildAlternation(PAY, INVOICE, /net/),
  headingCues: [
    { weight: 4, phrases: [/payments?|invoic[a-z]+|fees?|prices?|billing|charges|compensation|remuneration/] },
  ],
  cues: [
    { weight: 6, phrases: [PAY, DEADLINE], maxGap: LONG_GAP },
    {
      weight: 4,
      phrases: [
        /pays?|payable|be paid|payment (?:is due|(?:shall|must|will) be made)/,
        /within|(?:no|not) later than/,
        DURATION,
      ],
    },
    { weight: 6, phrases: [DURATION, /of|after|from|following/, INVOICE] },
    { weight: 4, phrases: [/(?:is|are|be|falls?|becomes?) due/, DURATION], maxGap: SHORT_GAP },
    { weight: 10, phrases: [/net (?:[a-z-]+ \()?\d{1,3}|days net/] },
    { weight: 5, phrases: [/payment (?:terms?|period)|terms of payment|^payment:/] },
    { weight: 4, phrases: [INVOICE] },
    // Periods that run from an invoice without being the time to pay it.
    { weight: -7, phrases: [/terminate|suspend|disputes?|refunds?|audit|fails? to|liability|penalty|liquidated/] },
    { weight: -3, phrases: [/interest|overdue|past due/] },
  ],
};

const BUY = /purchases?(?! order)|buys?|(?<!each |purchase |the |an )orders?|spends?/;
const AT_LEAST = /at least|(?:no|not) (?:less|fewer) than|a minimum/;
const VOLUME =
  /purchases?|orders?|quantit(?:y|ies)|volumes?|commitments?|sales|royalt(?:y|ies)|spend|revenues?|guarantees?|units|batch(?:es)?|impressions|payments?|fees?/;
const SALES_TARGET = /(?:sales|purchase|volume|performance) (?:targets?|goals?|quotas?|requirements?)/;
const PER_PERIOD =
  /(?:per|each|every|any|a) (?:calendar |contract )?(?:year|quarter|month)|annual(?:ly)?|yearly|quarterly|monthly/;

export const MINIMUM_COMMITMENT: ClausePattern = {
  topic: buildAlternation(
    AT_LEAST,
    SALES_TARGET,
    /minimums?|take[- ]or[- ]pay|quotas?|commit(?:s|ments?)?|guarantee[sd]?/,
  ),
  headingCues: [{ weight: 4, phrases: [/minimums?|commitments?|quotas?|volumes?/] }],
  cues: [
    { weight: 8, phrases: [/(?<!at a )minimum/, VOLUME], maxGap: SHORT_GAP },
    { weight: 8, phrases: [buildAlternation(BUY, /sell|deliver|achieve|generate|invest|devote/), AT_LEAST] },
    { weight: 10, phrases: [/take[- ]or[- ]pay|commits to (?:purchas|buy|order)(?:e|ing)?/] },
    { weight: 8, phrases: [/guarantee[sd]?/, /impressions|clicks?|page views|volumes?|quantit(?:y|ies)/] },
    { weight: 3, phrases: [/meets?|meeting|achieves?|reach(?:es)?|maintain|satisfy|purchase|pay/, /minimum/] },
    { weight: 6, phrases: [AT_LEAST, /units|impressions|page views|tonnes|tons|pieces|batches/] },
    { weight: 6, phrases: [AT_LEAST, AMOUNT, PER_PERIOD], maxGap: SHORT_GAP },
    { weight: 8, phrases: [/(?:annual|quarterly|monthly|purchase|sales) minimums?|(?:purchase|volume) commitments?/] },
    { weight: 5, phrases: [/quotas?|shortfall|guaranteed minimum/] },
    { weight: 2, phrases: [OBLIGATION] },
    { weight: 2, phrases: [PER_PERIOD] },
    { weight: 2, phrases: [buildAlternation(AMOUNT, /units|tonnes|pieces|\d,000/)] },
    {
      weight: 10,
      phrases: [
        /fail(?:s|ure)? to|does not/,
        /meet|achieve|reach|purchase|order/,
        buildAlternation(SALES_TARGET, /minimums?|quotas?/),
      ],
      maxGap: SHORT_GAP,
    },
    // "at least 30 days" is a notice period.
    { weight: -7, phrases: [AT_LEAST, /days?|hours|weeks|months/], maxGap: SHORT_GAP },
    {
      weight: -12,
      phrases: [/no|not (?:be )?(?:obliged|obligated|required|commit(?:ted)?)/, /minimum/],
      maxGap: SHORT_GAP,
    },
    { weight: -10, phrases: [/insurance|coverage|shelf[- ]life/] },
    DEFINITION_CUE,
  ],
};

const MORE_FAVORABLE =
  /(?:more|less|as|most) (?:favou?rabl[ey]|advantageous)|lower|lowest|better|best|(?:no|not be) (?:higher|greater|worse)|less than (?:th[a-z]{1,3} )?(?:price|rate)s?/;
const TERMS = /prices?|pricing|terms|rates?|discounts?|fees?/;
const OTHER_CUSTOMER = buildAlternation(
  THIRD_PARTY,
  /(?:other|any) (?:[a-z]+ ){0,2}(?:customer|client|purchaser|buyer|licensee|distributor|reseller|partner)s?|similarly[- ]situated/,
);
const MOST_FAVORED = /most[- ]favou?red/;

export const MOST_FAVORED_NATION: ClausePattern = {
  topic: buildAlternation(MORE_FAVORABLE, MOST_FAVORED),
  headingCues: [
    { weight: 7, phrases: [buildAlternation(MOST_FAVORED, /best pric[a-z]+|price (?:protection|parity)/)] },
  ],
  cues: [
    { weight: 10, phrases: [MOST_FAVORED] },
    // A comparison of terms counts only together with another customer.
    { weight: 4, phrases: [MORE_FAVORABLE, TERMS], maxGap: MIN_GAP },
    { weight: 4, phrases: [TERMS, MORE_FAVORABLE] },
    { weight: 4, phrases: [/(?:no less|at least as) favou?rabl[ey]/] },
    {
      weight: 6,
      phrases: [
        MORE_FAVORABLE,
        /offer(?:s|ed)?|charge[sd]|grant(?:s|ed)|give[sn]|provide[sd]|paid|available|than/,
        OTHER_CUSTOMER,
      ],
    },
    {
      weight: 6,
      phrases: [/offers?|grants?|sells?|gives?|provides?|enters?/, OTHER_CUSTOMER, MORE_FAVORABLE],
      maxGap: LONG_GAP,
    },
    { weight: -6, phrases: [/first (?:refusal|offer)|best (?:efforts|endeavou?rs)/] },
  ],
};

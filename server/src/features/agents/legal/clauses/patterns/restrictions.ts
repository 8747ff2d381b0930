import { DEFINITION_CUE, PROHIBITION, RECITAL_CUE, THIRD_PARTY } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, SHORT_GAP, type Cue, LONG_GAP } from '../clause-pattern';

const COMPETE = /compet(?:e|es|ing|itors?|ition)|competitive(?! pric| rate| bid)/;
const NON_COMPETITION = /non-? ?compet[a-z]+|not to compete|restrictive covenants?|restraint of trade/;
const TRADE = buildAlternation(
  /engaged?|carry|own|operate|participate|invest|work|represent|enter into|establish|conduct|handle|deal|act as|concerned/,
  /endorse|sponsors?|advertising|advertisements?|render|perform|solicit|launch/,
  /sell|market|distribute|manufacture|develop|promote|provide|supply|offer|produce|commerciali[sz]e|advertise|display|license/,
);
const RESTRICTED_PERIOD =
  /during the (?:[a-z]+ )?(?:term|period)|for (?:a period|the (?:term|duration))|(?:so|as) long as|thereafter/;
/** "Nothing prevents either party from…" */
const FREEDOM_CUE: Cue = {
  weight: -8,
  phrases: [/nothing|not be (?:construed|deemed)/, /(?:prevent|prohibit|restrict|preclude|limit)(?:s|ing)?/],
  maxGap: LONG_GAP,
};
const SIMILAR_BUSINESS = /similar (?:to|business|products?|services?|goods)/;

export const NON_COMPETE: ClausePattern = {
  topic: buildAlternation(COMPETE, PROHIBITION),
  headingCues: [
    { weight: 7, phrases: [buildAlternation(NON_COMPETITION, COMPETE)] },
    { weight: 2, phrases: [/exclusiv(?:e|ity)/] },
  ],
  cues: [
    { weight: 10, phrases: [PROHIBITION, /compete/] },
    { weight: 8, phrases: [PROHIBITION, TRADE, COMPETE], maxGap: LONG_GAP },
    { weight: 5, phrases: [PROHIBITION, TRADE, SIMILAR_BUSINESS], maxGap: LONG_GAP },
    { weight: 3, phrases: [PROHIBITION, TRADE], maxGap: LONG_GAP },
    { weight: 2, phrases: [/directly or indirectly/] },
    { weight: 5, phrases: [PROHIBITION, /engage|carry on|operate/, /(?:any|the) business/] },
    { weight: 5, phrases: [NON_COMPETITION] },
    { weight: 2, phrases: [RESTRICTED_PERIOD] },
    { weight: 7, phrases: [PROHIBITION, TRADE, /outside (?:of )?the territory/], maxGap: LONG_GAP },
    { weight: -5, phrases: [/assign|confidential information|reverse engineer|unfair competition|competition laws?/] },
    FREEDOM_CUE,
    DEFINITION_CUE,
  ],
};

const EXCLUSIVE = /(?<!non-|non |not |not an |no )exclusive/;
const EXCLUSIVELY = /(?<!non-|not )exclusively/;
const TRADING_ROLE = buildAlternation(
  /(?:distributor|supplier|provider|reseller|manufacturer|vendor|dealer|sponsor|partner|retailer)(?:s|ship)?/,
  /agent|representative|source|licensee/,
);
const GOODS = /products?|goods|services/;
const BUY = /purchases?|buys?|orders?|obtains?|procures?|sources?/;
const SELL = /sells?|suppl(?:y|ies)|distributes?|manufactures?|markets?/;
const SOLE = /sole(?! discretion| cost| expense| option| responsib| remed| risk| property)/;
const EXCLUSIVELY_WITH = /(?<!non-|not )exclusively (?:from|to|for|with|through)/;
const DEAL_WITH = buildAlternation(BUY, SELL, /appoint|grant|enter into|engage|license|authori[sz]e/);
const IN_TERRITORY = /(?:in|within) the territory/;
/** Uses of "exclusive" that restrict no trade. */
const OTHER_EXCLUSIVE = /exclusive (?:remed(?:y|ies)|jurisdiction|venue|forum|property|owner(?:ship)?|of|right, title)/;

export const EXCLUSIVITY: ClausePattern = {
  topic: buildAlternation(/exclusiv[a-z]+|sole(?:ly)?|only|requirements/, PROHIBITION),
  headingCues: [{ weight: 5, phrases: [/(?<!non-|no )exclusiv(?:e|ity)(?! remed| juris)/] }],
  cues: [
    { weight: 10, phrases: [buildAlternation(EXCLUSIVE, SOLE), TRADING_ROLE], maxGap: SHORT_GAP },
    { weight: 7, phrases: [EXCLUSIVE, /rights?(?! and remed| or remed)|(?:sub)?licen[sc]e|basis/], maxGap: LONG_GAP },
    { weight: 4, phrases: [/grants?|granted|appoints?|appointed|gives?/, EXCLUSIVE], maxGap: LONG_GAP },
    {
      weight: 3,
      phrases: [EXCLUSIVE, /rights?/, buildAlternation(BUY, SELL, /promote|offer|provide|commerciali[sz]e/)],
    },
    { weight: 10, phrases: [buildAlternation(BUY, SELL, /work|deal|use/), EXCLUSIVELY_WITH], maxGap: LONG_GAP },
    { weight: 10, phrases: [EXCLUSIVELY, buildAlternation(BUY, SELL, /use|promote/)], maxGap: MIN_GAP },
    { weight: 10, phrases: [BUY, /(?:only|solely) from/] },
    { weight: 10, phrases: [BUY, /all|100%|entire/, /requirements|needs/, /from/] },
    // A ban on dealing with others.
    { weight: 7, phrases: [PROHIBITION, DEAL_WITH, THIRD_PARTY] },
    { weight: 3, phrases: [PROHIBITION, buildAlternation(BUY, SELL, /appoint|grant/), IN_TERRITORY], maxGap: LONG_GAP },
    { weight: 3, phrases: [PROHIBITION, buildAlternation(BUY, /appoint/), /any other|another/] },
    { weight: 5, phrases: [/(?<!non-|no )exclusivity/] },
    { weight: 3, phrases: [PROHIBITION, TRADE, COMPETE], maxGap: LONG_GAP },
    { weight: 1, phrases: [PROHIBITION, SELL, GOODS, THIRD_PARTY] },
    { weight: 10, phrases: [/(?:the|its|[a-z]{1,20}'s) only/, TRADING_ROLE], maxGap: MIN_GAP },
    { weight: -8, phrases: [/not (?:grant|confer|give|create)|nothing/, /exclusiv(?:e|ity)/] },
    { weight: 2, phrases: [RESTRICTED_PERIOD] },
    { weight: -8, phrases: [OTHER_EXCLUSIVE] },
    { weight: -5, phrases: [/confidential information|defen[cs]e|defend|prosecute|assign/] },
    FREEDOM_CUE,
    DEFINITION_CUE,
    RECITAL_CUE,
  ],
};

const RECRUIT = /solicit(?:s|ing)?|recruit(?:s|ing)?|entice|induce|poach|hir(?:e|ing)|employ|offer employment/;
const STAFF = /employees?|personnel|staff|employed|employment|[a-z]{1,20}'s consultants|(?:person|anyone) engaged/;

export const EMPLOYEE_NON_SOLICITATION: ClausePattern = {
  topic: RECRUIT,
  headingCues: [{ weight: 4, phrases: [/(?:non)?solicit[a-z]*|hir(?:e|ing)|poach[a-z]*/] }],
  cues: [
    { weight: 7, phrases: [PROHIBITION, RECRUIT, STAFF], maxGap: LONG_GAP },
    { weight: 3, phrases: [RECRUIT, STAFF] },
    { weight: 3, phrases: [/directly or indirectly|to leave|general (?:advertis|solicit)[a-z]+|entice/] },
    { weight: -8, phrases: [/debarred|child|forced labou?r|discriminat(?:e|ion)/] },
  ],
};

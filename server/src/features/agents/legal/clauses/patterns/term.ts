import { AGREEMENT, DURATION, EITHER_PARTY, NOTICE, PERMISSION } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, SHORT_GAP, LONG_GAP } from '../clause-pattern';

const RENEW = /(?:auto-)?renew(?:s|ed|able|ing)?|extend(?:s|ed|able)?|prolong(?:s|ed)?|rolls? over/;
const RENEWAL = /renewals?|extensions?/;
const CONTINUE = /continues?|remains? in (?:full )?(?:force|effect)/;
const AUTOMATICALLY = /automatic(?:ally)?|tacit(?:ly)?/;
const RENEWAL_ADJECTIVE = /successive|additional|further|consecutive|subsequent|another|like/;
const PERIOD = /terms?|periods?|years?|months?/;
const PERIODICALLY = /(?:year|month)[- ](?:to|by)[- ](?:year|month)|(?:annual|yearly) basis|evergreen/;
const CONTRACT_TERM = buildAlternation(AGREEMENT, /term|^(?:thereafter,? )?it/);
const TERMINATE = /terminat(?:e|es|ed)|terminable|cancel(?:s|l?ed)?|end (?:this|the|it)/;
const NON_RENEWAL =
  /non-?(?:renewal|extension)|not (?:wish |intend |desire |want )?(?:to )?(?:be |so )?(?:renew|extend)(?:ed)?/;
const TERM_HEADING = /term|duration|renewals?|extension|period/;
/** Periods that are extended without the contract being renewed. */
const OTHER_EXTENSION = /force majeure|cure|insurance|polic(?:y|ies)|warrant(?:y|ies)|delay(?:s|ed)?|credit/;

export const RENEWAL_TERM: ClausePattern = {
  topic: buildAlternation(RENEW, RENEWAL, CONTINUE),
  headingCues: [{ weight: 3, phrases: [TERM_HEADING] }],
  cues: [
    { weight: 7, phrases: [AUTOMATICALLY, buildAlternation(RENEW, RENEWAL, CONTINUE)] },
    { weight: 7, phrases: [buildAlternation(RENEW, CONTINUE), AUTOMATICALLY], maxGap: MIN_GAP },
    { weight: 5, phrases: [buildAlternation(RENEW, CONTINUE), RENEWAL_ADJECTIVE, PERIOD] },
    { weight: 8, phrases: [buildAlternation(RENEW, CONTINUE), PERIODICALLY] },
    { weight: 4, phrases: [RENEW, /for|by/, DURATION] },
    { weight: 4, phrases: [RENEW, /annually|yearly|monthly|(?:each|every) year|indefinite(?:ly)?/] },
    {
      weight: 4,
      phrases: [/(?:renewal|extension|extended) (?:term|period)s?/, /of|shall be|will be|is/, DURATION],
      maxGap: MIN_GAP,
    },
    { weight: 4, phrases: [/thereafter/, CONTINUE, /until|indefinite(?:ly)?/] },
    { weight: 4, phrases: [CONTINUE, /thereafter/, /until|unless/] },
    { weight: 3, phrases: [CONTRACT_TERM, buildAlternation(RENEW, CONTINUE)], maxGap: LONG_GAP },
    // An option to renew.
    { weight: 7, phrases: [PERMISSION, RENEW, CONTRACT_TERM], maxGap: MIN_GAP },
    { weight: 4, phrases: [CONTRACT_TERM, /(?:may|can) be (?:renewed|extended)|renewable/] },
    {
      weight: 3,
      phrases: [/renews|(?:shall|will) (?:be )?renew(?:ed)?|continues?/, /successive|consecutive|additional|further/],
      maxGap: SHORT_GAP,
    },
    { weight: 3, phrases: [/renews/] },
    { weight: -6, phrases: [OTHER_EXTENSION] },
  ],
};

export const RENEWAL_NOTICE: ClausePattern = {
  topic: DURATION,
  headingCues: [{ weight: 2, phrases: [TERM_HEADING] }],
  cues: [
    { weight: 7, phrases: [NON_RENEWAL] },
    {
      weight: 8,
      phrases: [
        buildAlternation(RENEW, PERIODICALLY, /successive/),
        /unless|until|provided|except/,
        buildAlternation(NOTICE, TERMINATE, /objects?|in writing/),
      ],
      maxGap: LONG_GAP,
    },
    { weight: 7, phrases: [/unless|if neither|if no/, buildAlternation(NOTICE, TERMINATE), RENEW], maxGap: LONG_GAP },
    { weight: 4, phrases: [DURATION, /prior|before|in advance/, /end|expir[a-z]+|renewal|anniversary/] },
    { weight: 2, phrases: [NOTICE] },
    { weight: 2, phrases: [AUTOMATICALLY] },
    { weight: 2, phrases: [/notice of termination|inten(?:t|tion) to (?:terminate|renew|extend)/] },
    { weight: 2, phrases: [/then[- ]current|renewal (?:term|period|date)/] },
    { weight: 8, phrases: [/stop|prevent|cancel|object to|opt out of/, RENEWAL], maxGap: MIN_GAP },
    { weight: 2, phrases: [TERMINATE, /(?:at|as of) the (?:end|expiration)/] },
    { weight: -6, phrases: [OTHER_EXTENSION] },
  ],
};

const WITHOUT_CAUSE = buildAlternation(
  /without (?:any |good |just )?(?:cause|reason)|convenience|at will|for (?:any|no) (?:or no )?reason/,
  /without (?:giving|stating|assigning|providing) (?:an?y? )?reasons?/,
);
const CAUSE = buildAlternation(
  /breach(?:es|ed|ing)?|defaults?|fail(?:s|ed|ure)?|violat[a-z]+|for (?:good )?cause|cured?/,
  /insolven(?:t|cy)|bankrupt(?:cy)?|receiver|liquidation|ceases|force majeure|change (?:of|in) control/,
);
const CONDITION =
  /if|in (?:the|such|which|that) (?:event|case)|in case|should|occurrence|following(?: [a-z]+)?:|as follows|where|when|because/;

export const TERMINATION_FOR_CONVENIENCE: ClausePattern = {
  topic: TERMINATE,
  headingCues: [
    { weight: 1, phrases: [/term|termination|cancellation|duration/] },
    { weight: 6, phrases: [buildAlternation(WITHOUT_CAUSE, /voluntary|ordinary termination/)] },
  ],
  cues: [
    { weight: 4, phrases: [PERMISSION, TERMINATE], maxGap: LONG_GAP },
    { weight: 4, phrases: [/until|unless/, /terminated|cancell?ed/, /by/, EITHER_PARTY], maxGap: MIN_GAP },
    { weight: 7, phrases: [PERMISSION, TERMINATE, WITHOUT_CAUSE], maxGap: LONG_GAP },
    { weight: 6, phrases: [WITHOUT_CAUSE, TERMINATE, AGREEMENT] },
    {
      weight: 2,
      phrases: [
        TERMINATE,
        buildAlternation(AGREEMENT, /it|agreement|contract|statement of work|services|with|by giving/),
      ],
      maxGap: MIN_GAP,
    },
    { weight: 2, phrases: [AGREEMENT, /be (?:terminated|cancell?ed)|terminable/] },
    { weight: 4, phrases: [DURATION, NOTICE] },
    {
      weight: 4,
      phrases: [
        /(?:notice|notification)(?: period)? of|(?:by|upon|with|giving) (?:prior )?(?:written )?notice/,
        DURATION,
      ],
    },
    { weight: 3, phrases: [/at any ?time|(?:sole|absolute|its) discretion|without penalty/] },
    { weight: 1, phrases: [EITHER_PARTY] },
    { weight: 1, phrases: [TERMINATE, NOTICE], maxGap: LONG_GAP },
    { weight: 2, phrases: [EITHER_PARTY, /(?:up)?on|by|with/, /written notice/] },
    // A right that depends on an event or on the end of a term.
    { weight: -7, phrases: [CAUSE] },
    { weight: -6, phrases: [CONDITION] },
    { weight: -4, phrases: [RENEW] },
  ],
};

import { AGREEMENT, CONSENT, DEFINITION_CUE, NOTICE, PERMISSION, PROHIBITION } from './common';
import { ADJACENT, anyOf, type ClausePattern, FAR, VERY_FAR } from '../clause-pattern';

const ASSIGN = /assign(?:ed|able|ments?)?/;
const ASSIGN_OR_TRANSFER = anyOf(ASSIGN, /transfer(?:red|r?able)?|delegated?/);
const NOT_ASSIGNABLE =
  /(?:can)?not (?:otherwise )?(?:be )?(?:[a-z]{1,12}d(?:,| or|, or) ){0,3}(?:assign(?:ed|able)|transfer(?:red|r?able))/;
const CONTRACT_RIGHTS = anyOf(AGREEMENT, /rights?|obligations?|duties|hereunder/);

export const ANTI_ASSIGNMENT: ClausePattern = {
  topic: ASSIGN_OR_TRANSFER,
  headingCues: [{ weight: 3, phrases: [/(?:non)?assign[a-z]*|transfer[a-z]*|successors/] }],
  cues: [
    { weight: 6, phrases: [PROHIBITION, ASSIGN_OR_TRANSFER, CONTRACT_RIGHTS], maxGap: FAR },
    { weight: 10, phrases: [CONTRACT_RIGHTS, NOT_ASSIGNABLE] },
    { weight: 4, phrases: [NOT_ASSIGNABLE] },
    { weight: 6, phrases: [/neither|no|none/, CONTRACT_RIGHTS, /assign(?:ed|able)|transferred/], maxGap: FAR },
    { weight: 4, phrases: [ASSIGN_OR_TRANSFER, /without|with|subject to|requires?|unless/, CONSENT], maxGap: FAR },
    { weight: 4, phrases: [/without/, CONSENT, ASSIGN], maxGap: FAR },
    { weight: 6, phrases: [PERMISSION, /assign/, CONTRACT_RIGHTS, /written notice/], maxGap: FAR },
    { weight: 6, phrases: [/assignment/, /requires?|subject to/, CONSENT] },
    { weight: 3, phrases: [ASSIGN, /only with/, CONSENT] },
    { weight: 7, phrases: [ASSIGN, /void|invalid|no (?:force or )?effect/], maxGap: FAR },
    { weight: 4, phrases: [/assign|assignment of/, CONTRACT_RIGHTS] },
    { weight: 4, phrases: [AGREEMENT, /assign(?:ed|able)/], maxGap: FAR },
    DEFINITION_CUE,
  ],
};

const CONTROL_CHANGE =
  /changes?[- ](?:of|in)[- ](?:the )?(?:[a-z]+ ){0,2}(?:control|ownership)|(?:control|ownership)(?: [a-z]+){0,4} (?:changes|passes from|(?:shall|will) (?:change|pass) from)|ownership change/;
const TAKEOVER = anyOf(
  /merge[sdr]?|consolidat(?:es|ion)|amalgamation|(?:is|be|being) acquired|taken over|(?:acquires|obtains|under the) control/,
  /substantially all|controlling interest|voting (?:stock|securities|shares|power|rights)/,
);

export const CHANGE_OF_CONTROL: ClausePattern = {
  topic: anyOf(CONTROL_CHANGE, TAKEOVER),
  headingCues: [
    { weight: 4, phrases: [CONTROL_CHANGE] },
    { weight: 3, phrases: [/termination/] },
  ],
  cues: [
    { weight: 8, phrases: [CONTROL_CHANGE] },
    { weight: 3, phrases: [TAKEOVER] },
    { weight: 5, phrases: [/terminat(?:e|es|ed)/] },
    { weight: 2, phrases: [anyOf(NOTICE, CONSENT, /informs?/)] },
    {
      weight: 6,
      phrases: [PROHIBITION, /assign(?:ed)?|transfer(?:red)?/, /(?:whether|including)(?: [a-z]+,?){0,8} merger/],
      maxGap: FAR,
    },
    { weight: 7, phrases: [/deemed|considered|constitutes?/, /assignment|transfer/], maxGap: ADJACENT },
    // Assignment to a successor is allowed, so the change gives the other party no right.
    { weight: -4, phrases: [/(?<!(?:neither|no) party )may(?! not)|right to|entitled to/, /assign(?:ed)?/] },
    { weight: -7, phrases: [/bankrupt(?:cy)?|insolven(?:t|cy)|receiver|creditors|liquidation|winding[- ]up/] },
    DEFINITION_CUE,
  ],
};

const INTELLECTUAL_PROPERTY = anyOf(
  /intellectual property|ipr?|copyrights?|patents?|inventions?|know-how|trademarks?|discoveries/,
  /work products?|deliverables?|improvements?|developments|results|derivative works?|source code|designs/,
);
const TITLE = /rights?,? title,? and interests?/;
const CREATED = /created|developed|conceived|made|generated|produced|prepared|arising|resulting|invented/;
const ASSIGNS =
  /(?:hereby|shall|will|agrees? to|must)(?: [a-z]+,?){0,3} (?:assign|transfer|convey)(?:s|ed)?|assigns (?:to|all)|(?:is|are) (?:assigned|transferred)/;
const BECOMES_PROPERTY = anyOf(
  /(?:be|becomes?|are|is)(?: and remain)? the (?:sole |and |exclusive |absolute ){0,3}property/,
  /(?:shall|will) (?:[a-z]+ )?own|be (?:[a-z]+ )?owned|vests?|belongs?|pass(?:es)? to/,
);

export const IP_ASSIGNMENT: ClausePattern = {
  topic: anyOf(INTELLECTUAL_PROPERTY, TITLE, /hire/),
  headingCues: [{ weight: 2, phrases: [anyOf(INTELLECTUAL_PROPERTY, /ownership|proprietary/)] }],
  cues: [
    { weight: 7, phrases: [ASSIGNS, anyOf(INTELLECTUAL_PROPERTY, TITLE)], maxGap: FAR },
    { weight: 3, phrases: [ASSIGNS, anyOf(TITLE, /all|ownership/)] },
    { weight: 4, phrases: [/hereby (?:irrevocably )?assigns?|agrees to assign/] },
    // Other things than intellectual property are assigned too.
    { weight: -6, phrases: [/shares|securities|receivables|lease|loans?|real property/] },
    { weight: 10, phrases: [/works?[- ](?:made[- ])?for[- ]hire/] },
    { weight: 6, phrases: [INTELLECTUAL_PROPERTY, anyOf(BECOMES_PROPERTY, ASSIGNS)], maxGap: VERY_FAR },
    { weight: 6, phrases: [/(?:shall|will) own|owns/, INTELLECTUAL_PROPERTY] },
    { weight: 4, phrases: [INTELLECTUAL_PROPERTY, anyOf(CREATED, /deliverables|work product|results/)], maxGap: FAR },
    // Each party owns what it makes, or keeps what it has.
    { weight: -4, phrases: [/solely by|jointly own(?:ed)?|(?:owned|belongs?) jointly|each party (?:shall|will) own/] },
    { weight: -5, phrases: [/retains?|(?<!and )remains?|nothing|pre-existing|prior to the effective date/] },
    { weight: -8, phrases: [PROHIBITION, /assign|transfer/], maxGap: ADJACENT },
    DEFINITION_CUE,
  ],
};

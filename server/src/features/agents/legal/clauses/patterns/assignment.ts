import { AGREEMENT, CONSENT, DEFINITION_CUE, NOTICE, PROHIBITION } from './common';
import { MIN_GAP, buildAlternation, type ClausePattern, LONG_GAP } from '../clause-pattern';

const ASSIGN = /assign(?:ed|able|ments?)?/;
const ASSIGN_OR_TRANSFER = buildAlternation(ASSIGN, /transfer(?:red|r?able)?|delegated?/);
const NOT_ASSIGNABLE =
  /(?:can)?not (?:otherwise )?(?:be )?(?:[a-z]{1,12}d(?:,| or|, or) ){0,3}(?:assign(?:ed|able)|transfer(?:red|r?able))|(?:is|are) non-?assignable/;
const CONTRACT_RIGHTS = buildAlternation(AGREEMENT, /rights?|obligations?|duties|hereunder/);

export const ANTI_ASSIGNMENT: ClausePattern = {
  topic: ASSIGN_OR_TRANSFER,
  headingCues: [{ weight: 3, phrases: [/(?:non)?assign[a-z]*|transfer[a-z]*|successors/] }],
  cues: [
    // Assignment is prohibited.
    { weight: 6, phrases: [PROHIBITION, ASSIGN_OR_TRANSFER, CONTRACT_RIGHTS], maxGap: LONG_GAP },
    { weight: 10, phrases: [CONTRACT_RIGHTS, NOT_ASSIGNABLE] },
    { weight: 4, phrases: [NOT_ASSIGNABLE] },
    { weight: 6, phrases: [/no assignment/] },
    { weight: 6, phrases: [/neither|no|none/, CONTRACT_RIGHTS, /assign(?:ed|able)|transferred/], maxGap: LONG_GAP },
    // Assignment needs consent.
    { weight: 4, phrases: [ASSIGN_OR_TRANSFER, /without|with|subject to|requires?|unless/, CONSENT], maxGap: LONG_GAP },
    { weight: 4, phrases: [/without/, CONSENT, ASSIGN], maxGap: LONG_GAP },
    { weight: 6, phrases: [/assignment/, /requires?|subject to/, CONSENT] },
    { weight: 3, phrases: [ASSIGN, /only with/, CONSENT] },
    { weight: 7, phrases: [ASSIGN, /void|invalid|no (?:force or )?effect/], maxGap: LONG_GAP },
    // What is assigned is the contract, not staff or a task.
    { weight: 4, phrases: [/assign|assignment of/, CONTRACT_RIGHTS] },
    { weight: 4, phrases: [AGREEMENT, /assign(?:ed|able)/], maxGap: LONG_GAP },
    // Assignment ends the contract.
    { weight: 10, phrases: [/terminates?/, /(?:in the event of|upon) (?:its|an|any) "?assignment/] },
    DEFINITION_CUE,
  ],
};

const CONTROL_CHANGE =
  /changes?[- ](?:of|in)[- ](?:the )?(?:[a-z]+ ){0,2}(?:control|ownership)|(?:control|ownership)(?: [a-z]+){0,4} changes/;
const TAKEOVER = buildAlternation(
  /merge[sdr]?|consolidat(?:es|ion)|amalgamation|(?:is|be|being) acquired|taken over|(?:acquires|obtains|under the) control/,
  /(?:majority|\d{2}%\)?) (?:or more )?of (?:the|its) (?:shares|stock|equity)/,
  /substantially all|controlling interest|voting (?:stock|securities|shares|power|rights)/,
);
/** "whether by merger or otherwise" */
const BY_MERGER = /(?:whether|including)(?: [a-z]+,?){0,8} merger/;

export const CHANGE_OF_CONTROL: ClausePattern = {
  topic: buildAlternation(CONTROL_CHANGE, TAKEOVER),
  headingCues: [
    { weight: 4, phrases: [CONTROL_CHANGE] },
    { weight: 3, phrases: [/termination/] },
  ],
  cues: [
    { weight: 8, phrases: [CONTROL_CHANGE] },
    { weight: 3, phrases: [TAKEOVER] },
    { weight: 5, phrases: [/terminat(?:e|es|ed)/] },
    { weight: 2, phrases: [buildAlternation(NOTICE, CONSENT, /informs?/)] },
    { weight: 6, phrases: [PROHIBITION, /assign(?:ed)?|transfer(?:red)?/, BY_MERGER], maxGap: LONG_GAP },
    { weight: 7, phrases: [/deemed|considered|constitutes?/, /assignment|transfer/], maxGap: MIN_GAP },
    { weight: 2, phrases: [/terminate/, /if|in the event|upon/, TAKEOVER], maxGap: LONG_GAP },
    { weight: 5, phrases: [PROHIBITION, /merge/, /without/, CONSENT] },
    // Assignment to a successor is allowed, so the change gives the other party no right.
    { weight: -4, phrases: [/(?<!(?:neither|no) party )may(?! not)|right to|entitled to/, /assign(?:ed)?/] },
    { weight: -7, phrases: [/bankrupt(?:cy)?|insolven(?:t|cy)|receiver|creditors|liquidation|winding[- ]up/] },
    DEFINITION_CUE,
  ],
};

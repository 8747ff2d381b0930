import type { IntentDefinition } from './intent-definition';
import { ANY_DOCUMENT } from '../fragments/documents';
import { ANYONE, ANYTHING, CATCH_UP, FEW_WORDS, OBLIGATION, SUMMARY } from '../fragments/grammar';
import { MAIL, MEETING, TASK } from '../fragments/records';
import { buildAlternation } from '../text/pattern';

const APPROVE = buildAlternation(
  'approve|sign|countersign|authorize|green ?light|rubber ?stamp|ok|okay|reject|accept|decline|deny',
);
const DECIDE = buildAlternation(
  APPROVE,
  'review|decide|clear|confirm|validate|release|action|bless|unblock|look over|check over|vet|verify',
  'process|wave through|weigh in|act on',
);
const APPROVAL = buildAlternation('approvals?|sign ?offs?|signatures?|authorizations?');
const DECISION = buildAlternation(
  APPROVAL,
  'reviews?|decisions?|ok|okay|go ahead|green ?light|thumbs up|blessing|(rubber )?stamp|nod|say so|verdict',
  'yes|autograph|initials|consent|seal of approval|john hancock',
);
const DECIDING = buildAlternation('approving|signing|reviewing|authorizing|deciding|okaying');
const DECIDED = buildAlternation('approved|signed|reviewed|authorized|decided|okayed|actioned');
const UNDECIDED = buildAlternation('unapproved|unsigned|unreviewed');
const DELAY_VERB = buildAlternation(
  `blocking|holding ${FEW_WORDS}(up|back)|sitting on|delaying|stalling|slowing|in the way`,
);
const WAITING = buildAlternation(
  'waiting|waits?|awaiting|awaits?|pending|outstanding|stuck|blocked|stalled|held up|on hold|held',
  'lingering|languishing|gathering dust|riding|depends?|depending',
  'sitting|parked|queued( up)?|(piled|piling|stacked|stacking) up|hanging',
);
const NEED_VERB = buildAlternation(
  'needs?|needing|in need of|requires?|requiring|wants?|missing|(up|ready|due|submitted|sent|in|me) for',
);
const ITEM = buildAlternation(ANYTHING, ANY_DOCUMENT, 'requests?|expenses?|submissions?');

/** Wordings in which the user is the one who decides. */
export const DECISION_BY_USER = buildAlternation(
  `my (final |pending |open |outstanding )?${APPROVAL}`,
  `(${WAITING}|${NEED_VERB}|for|on|without|requested) my (final )?(${DECISION}|name|action|response|feedback|input|call|say|eyes)(?! ${ANY_DOCUMENT})`,
  `me to ${DECIDE}|me for (a |an )?${DECISION}|${DECISION} ${FEW_WORDS}from me`,
  `i (am |was |have )?(still |also )?${OBLIGATION} (be )?(${DECIDE}|${DECIDING})`,
  `(should|must|can) i (be )?(${DECIDE}|${DECIDING})`,
  `${WAITING} ${FEW_WORDS}((on|for|with|at|by|because of) )?(me|my (desk|side|end|step))`,
);

export const listApprovals: IntentDefinition = {
  intent: 'list_approvals',
  phrases: [
    DECISION_BY_USER,

    // Something needs a decision: "what needs signing", "contracts to sign".
    `(${WAITING}|${NEED_VERB}|open) (for |on )?(a |an )?(${APPROVAL}|reviews?|decisions?|${DECIDING}|to be ${DECIDED})`,
    `(${ITEM}|left|there|have|got|much|many|more|else) to (${DECIDE}|be ${DECIDED})`,
    `(${ITEM}|any) ... (i|me) ... to ${APPROVE}`,
    `(${ITEM}|any) for (${APPROVAL}|review|${DECIDING})`,
    `${ITEM} ... (and|or) ${APPROVE}`,
    `${ITEM} ${FEW_WORDS}(needs?|needing|requires?) me`,
    `^to (${APPROVE}|review|be ${DECIDED})`,
    `${ANYONE} ... (needs?|wants?) ... ${DECIDED}`,
    `${DECISION} ${FEW_WORDS}(${WAITING}|needed|required|i owe)`,
    `give (it )?(my|the|a) ${DECISION}`,
    'my (name|signature) on|say yes (or no )?to$|a yes or no|yes or no from me',

    // The list by its name: "my review queue".
    'approvals|sign ?offs|my (queue|in ?tray)',
    `(${DECISION}|${DECIDING}|to ${DECIDE}|approve) (queue|backlog|list|pile|inbox|tray|requests)`,
    `(attention|${SUMMARY}|${CATCH_UP}) ... approval`,
    '(pending|open|outstanding|incoming) (\\w+ )?requests',
    `(requests|submissions) ... (i ${OBLIGATION}|me to|from my (team|reports))`,

    // What the user has not decided yet: "what haven't I approved".
    `(i (still )?(have|did) not|(have|did) (not i|i not)) (yet )?(${DECIDED}|${APPROVE})`,
    `i (forget|forgot|forgotten|miss|missed) ${FEW_WORDS}(to ${APPROVE}|${APPROVAL})`,
    `i (still )?owe ... ${DECISION}`,
    `have i ${DECIDED} (everything|all)`,
    `(be|been|not|not yet) ${DECIDED} (off )?by me`,
    `${UNDECIDED} ... (me|my)|left ${UNDECIDED}`,
    'requests ... (not i|i not|i have not)',

    // The user delays others: "am I holding anyone up".
    `(am i|i am) (still |currently |the one )?${DELAY_VERB}`,
    `(am i|i am|me as) ${FEW_WORDS}(bottleneck|blocker|reason|hold ?up|approver|reviewer|signer|signatory)`,
    `keeping ${FEW_WORDS}waiting`,
    `(until|unless) i (have )?(${DECIDE}|${DECIDED}|look|act|say)`,

    // It is the turn of the user: "is the ball in my court".
    `(ball|${ITEM}) ... (in my court|on my desk)`,
    '(at|reached) my (step|stage|level)',
    `(mine|my turn) to ${DECIDE}`,
  ],
  subjects: ['approval|sign ?off'],
  hints: [
    'approve|approving|^(any )?signatures',
    `${ANYTHING} ${FEW_WORDS}(pending|waiting|outstanding)`,
    '(my|show|list|any|all) pending|^pending',
    `(needs?|needed|requires?) ${FEW_WORDS}(me|my action)$`,
    'requests ... (for|to) me|any (new )?requests',
  ],
  fallbacks: [
    `(anything|something|stuff|things|items|anyone|anybody|someone) ... (i ${OBLIGATION}|(for|with) me|needs?|submitted)`,
    `(${NEED_VERB}|${WAITING}|give|giving) ... ${DECISION}|my (end|side|way|hands|name)$`,
    `${DECIDE} ... ${ANYTHING}$`,
    `(${ITEM}|i) ... (${APPROVE}|review|decide)`,
    'decisions?',
    `${DECIDING}`,
    'signatures?|approvers?|unapproved',
    `(${ITEM}|${ANYONE}) ... ((submitted|routed|escalated|passed|forwarded|up|down) to|on|from|without|because of) me`,
    `${WAITING} ... (me|my)`,
    `(${ANYTHING}|i|my) ... ${WAITING}`,
    `my (${DECISION}|turn|desk|court)`,
    'queue|backlog|requests',
    `(i|me|my) ... (${WAITING}|${DECIDED}|blocking|holding|needed)`,
  ],
  exclusions: [
    `^${FEW_WORDS}(${TASK}|${MEETING}|${MAIL}|messages?) ${FEW_WORDS}${WAITING} (on|for) me$`,
    `${APPROVAL} (policy|form|letter|template|matrix|procedure|guidelines?|page|sheet|memo)`,
  ],
  examples: [
    "What's waiting on me?",
    'what awaits my approval',
    'Anything I need to sign off on before I leave?',
    'pending approvals',
    'Which invoices need my OK?',
    'am I holding anyone up',
    'Is the ball in my court on anything?',
    'show my review queue',
    'Do I owe anyone a decision?',
    "what haven't I approved yet",
    'any leave requests for me to approve',
    'I was wondering whether something is stuck with me',
    'contracts to sign',
    'which items are at my stage',
    "is there anything that can't move without me",
    'time off requests from my team',
    'what needs signing',
    'any aprovals pls',
  ],
};

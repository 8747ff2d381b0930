import type { IntentDefinition } from './intent-definition';
import { ANY_DOCUMENT } from '../fragments/documents';
import { ANYONE, ANYTHING, CATCH_UP, FEW_WORDS, OBLIGATION, SUMMARY } from '../fragments/grammar';
import { MAIL, MEETING, TASK } from '../fragments/records';
import { anyOf } from '../text/pattern';

const APPROVE = anyOf('approve|sign|countersign|authorize|green ?light|rubber ?stamp|ok|okay|reject');
const DECIDE = anyOf(
  APPROVE,
  'review|decide|clear|confirm|validate|release|action|bless|unblock|look over|weigh in|act on',
);
const APPROVAL = anyOf('approvals?|sign ?offs?|signatures?|authorizations?');
const DECISION = anyOf(
  APPROVAL,
  'reviews?|decisions?|ok|okay|go ahead|green ?light|thumbs up|blessing|(rubber )?stamp|nod|say so|verdict',
  'yes|autograph|initials|consent|seal of approval|john hancock',
);
const DECIDING = anyOf('approving|signing|reviewing|authorizing|deciding|okaying');
const DECIDED = anyOf('approved|signed|reviewed|authorized|decided|okayed|actioned');
const WAITING = anyOf(
  'waiting|waits?|awaiting|awaits?|pending|outstanding|stuck|blocked|stalled|held up|on hold',
  'sitting|parked|queued( up)?|(piled|piling|stacked|stacking) up|hanging',
);
const NEEDS = anyOf('needs?|needing|requires?|requiring|wants?|missing|(up|ready|due|submitted|sent|in|me) for');
const ITEM = anyOf(ANYTHING, ANY_DOCUMENT, 'requests?|expenses?|submissions?');

/** Wordings in which the user is the one who decides. */
export const DECISION_BY_USER = anyOf(
  `my (final |pending |open |outstanding )?${APPROVAL}`,
  `(${WAITING}|${NEEDS}|for|on|without|requested) my (final )?(${DECISION}|name|input|call|say|eyes)(?! ${ANY_DOCUMENT})`,
  `me to ${DECIDE}|me for (a |an )?${DECISION}|${DECISION} ${FEW_WORDS}from me`,
  `i (still |also )?${OBLIGATION} (be )?(${DECIDE}|${DECIDING})|(should|must|can) i (be )?(${DECIDE}|${DECIDING})`,
  `${WAITING} ${FEW_WORDS}((on|for|with|at|by|because of) )?(me|my (desk|side|end|step))`,
);

export const listApprovals: IntentDefinition = {
  intent: 'list_approvals',
  phrases: [
    DECISION_BY_USER,
    `(${WAITING}|${NEEDS}|open) (for |on )?(a |an )?(${APPROVAL}|reviews?|decisions?|${DECIDING}|to be ${DECIDED})`,
    `(${ITEM}|left|there|have|got|much|many|more|else) to (${APPROVE}|review|decide|be ${DECIDED})`,
    `^to (${APPROVE}|review|be ${DECIDED})|(${ITEM}|any) for (${APPROVAL}|review|${DECIDING})`,
    `(${DECISION}|${DECIDING}|to ${DECIDE}|approve) (queue|backlog|list|pile|inbox|tray|requests)`,
    `${DECISION} ${FEW_WORDS}(${WAITING}|needed|required|i owe)|i owe ... ${DECISION}`,
    `(i (still )?(have|did) not|(have|did) (not i|i not)) (yet )?(${DECIDED}|${APPROVE})`,
    `i (forget|forgot|forgotten|miss|missed) ${FEW_WORDS}(to ${APPROVE}|${APPROVAL})|have i ${DECIDED} (everything|all)`,
    `(am i|i am) (still |currently |the one )?(blocking|holding ${FEW_WORDS}(up|back)|sitting on|delaying|stalling)`,
    `(am i|i am|me as) ${FEW_WORDS}(bottleneck|blocker|hold ?up|approver|reviewer|signer|signatory)`,
    `keeping ${FEW_WORDS}waiting|(ball|${ITEM}) ... in my court|my (queue|in ?tray)|${ITEM} ... on my desk`,
    `${ANYONE} ... (needs?|wants?) ... ${DECIDED}|(pending|open|outstanding|incoming) (\\w+ )?requests`,
    `${ITEM} ... (i|me) ... (and|or) ${APPROVE}|my (name|signature) on|unapproved ... (me|my)`,
    `(requests?|submissions?) ... (i ${OBLIGATION}|me to|from my (team|reports))|(until|unless) i (have )?(${DECIDE}|${DECIDED}|look|act|say)`,
    `(attention|${SUMMARY}|${CATCH_UP}) ... approvals?`,
    `(mine|my turn) to ${DECIDE}|say yes (or no )?to$|yes or no from me`,
  ],
  subjects: ['approvals?|sign ?offs?'],
  hints: [
    `approve|approving|^(any )?signatures`,
    `${ANYTHING} ${FEW_WORDS}(pending|waiting|outstanding)|(my|show|list|any|all) pending|^pending`,
    `(needs?|needed|requires?) ${FEW_WORDS}(me|my action)$|requests ... (for|to) me|any (new )?requests`,
  ],
  fallbacks: [
    `${DECIDE} ... ${ANYTHING}$|(${ITEM}|i) ... (${APPROVE}|review|decide)|decisions?|${DECIDING}|signatures?|approvers?|unapproved`,
    `(${ITEM}|${ANYONE}) ... ((submitted|routed|escalated|passed|forwarded|up|down) to|on|from|without|because of) me`,
    `${WAITING} ... (me|my)|(${ANYTHING}|i|my) ... ${WAITING}|my (${DECISION}|turn|desk|court)|queue|backlog|requests`,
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
    'what needs signing',
    'any aprovals pls',
  ],
};

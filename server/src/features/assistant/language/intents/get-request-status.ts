import type { IntentDefinition } from './intent-definition';
import { DECISION_BY_USER } from './list-approvals';
import { DOCUMENT } from '../fragments/documents';
import { FEW_WORDS } from '../fragments/grammar';
import { LEAVE } from '../fragments/records';
import { buildAlternation } from '../text/pattern';

const OWN_REQUEST = buildAlternation(
  `my ${FEW_WORDS}(requests?|applications?|submissions?|claims?|expenses)`,
  `(requests?|${DOCUMENT}) (that )?i (submitted|filed|put in)`,
);
const REQUEST = buildAlternation(LEAVE, OWN_REQUEST);
const NAMED_DOCUMENT = `(my|the|our) ${FEW_WORDS}${DOCUMENT}`;
const STATUS = buildAlternation(
  'status|updates?|news|progress|word|latest|info|information|decision|verdict|answer|response',
);
const DECIDED = buildAlternation(
  'approved|accepted|granted|authorized|confirmed|cleared|okayed|signed|reviewed|processed|updated',
  'denied|rejected|declined|refused|returned|turned down|pending|(go|gone|went|come|came) through',
);

export const getRequestStatus: IntentDefinition = {
  intent: 'get_request_status',
  phrases: [
    `(${STATUS}|${DECIDED}|approve|approval|hear|heard|(say|said) yes|going on with|happened (to|with)) ... ${REQUEST}`,
    `${REQUEST} ... (${DECIDED}|${STATUS}|approval|stands?|stuck|good to go|yet)`,
    `^(is|was|how is|where is|where are|who has|check( on)?|track|tell me about|what about|did|has) ... (${OWN_REQUEST}|my ${LEAVE}|my leave)`,
    `(did i get|(was|have) i (been )?given|(know|find out) about|will i (get|be (allowed|able))|going to (let me|be able|get)) ... ${LEAVE}`,
    `${LEAVE} ${FEW_WORDS}i (asked|wanted|requested|applied|submitted|put in)`,
    `(status|progress) (of|on) ${NAMED_DOCUMENT}`,
    `${DOCUMENT} status`,
    `where (does|is) ${NAMED_DOCUMENT} (stand|stuck)`,
    `(^(is|was|has|did)|if|whether) ${NAMED_DOCUMENT} ${FEW_WORDS}(${DECIDED}|approval)`,
    `^(has|did) ${FEW_WORDS}(approved?|sign|signed) ${NAMED_DOCUMENT}`,
    'who is (holding up|sitting on|blocking)',
    'what am i (still )?waiting (on|for)',
  ],
  hints: ['my (\\w+ )?(requests?|submissions?)'],
  exclusions: [
    `^(?!.*my ${LEAVE}).*${DECISION_BY_USER}`,
    `${LEAVE} (policy|form)`,
    '^(any |show )?pending ... requests',
  ],
  stopWords: [
    LEAVE,
    STATUS,
    DECIDED,
    'requests?|submissions?|submitted|asked|approve|approval|sign|stand|stuck|holding|sitting|blocking',
    'waiting|hear|happened',
  ],
  examples: [
    'Was my leave granted?',
    "where's my purchase request",
    'any word on the holiday I asked for',
    'status of the Halden contract',
    'has the Nordlicht invoice been approved',
    'where is the Halden agreement stuck',
    'did Mira sign the NDA',
    'which of my requests are still pending',
    "who's holding up my expenses",
  ],
};

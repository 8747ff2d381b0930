import { ANY_MONTH } from '#features/agents/dates/date-vocabulary';

import type { IntentDefinition } from './intent-definition';
import { ANY_DATE } from '../fragments/dates';
import { ANY_DOCUMENT, DOCUMENT, GENERIC_DOCUMENT, POSSIBLE_DOCUMENT, RETURNED } from '../fragments/documents';
import {
  ANYONE,
  ANYTHING,
  AUXILIARY,
  DESIRE,
  FEW_WORDS,
  QUESTION_WORD,
  SEARCH_VERB,
  SHOW_VERB,
  WORD,
} from '../fragments/grammar';
import { LEAVE, MAIL, MEETING } from '../fragments/records';
import { buildAlternation } from '../text/pattern';

const LOOKUP = buildAlternation(
  SEARCH_VERB,
  SHOW_VERB,
  DESIRE,
  'where|get|pull|(send|point|take|link|hand|pass|bring|direct) me|link to|access|i am after|lost|misplaced|look at',
  '(do|did) (we|you|i) (still )?(have|keep|get|receive)|have (we|you|i) (got|seen)',
  `${ANYONE} (seen|have|got)`,
  '(is|are) there',
  '(if|whether) (we|you) have|^got|^any|what happened to',
);
const STORE_VERB = buildAlternation('saved?|stored?|filed?|put|keep|kept|upload(ed)?|shared?|scanned|attached|signed');
const NOT_A_QUESTION = `^(?!(${QUESTION_WORD}|${AUXILIARY}|i|you|tell|order|plan|report|record|return) )`;

/** "Who has my leave request?" asks for the status of the user's own request. */
export const WHO_IS_ON_LEAVE = `^who (is|will be|has) (?!.*\\bmy (${LEAVE}|leave|holiday))${FEW_WORDS}${LEAVE}`;

export const findDocument: IntentDefinition = {
  intent: 'find_document',
  frames: [
    WHO_IS_ON_LEAVE,
    `^${SEARCH_VERB} (me )?(the|that) (?!.* (me|my)\\b)${DOCUMENT}`,
    `^((${AUXILIARY}|${SHOW_VERB}|me|there|what|which|any) )*(${ANYTHING}|${DOCUMENT}) ((${AUXILIARY}|that|got|get|been) )*${RETURNED}`,
  ],
  phrases: [
    `(${MEETING}|${MAIL}|${LEAVE}|leave|holiday|approval|signature) (notes|minutes|slides|policy|forms?$|template|letter|guidelines?|attachments?)`,
    `^${SEARCH_VERB} ... (${LEAVE}|leave|holiday|purchase|travel) requests?`,
    `(${SEARCH_VERB}|where is) the ${FEW_WORDS}(agenda|schedule)`,
  ],
  subjects: [
    DOCUMENT,
    `${LOOKUP} ... ${POSSIBLE_DOCUMENT}`,
    `${NOT_A_QUESTION}(${WORD} ){0,5}?${POSSIBLE_DOCUMENT}(?=$| (from|for|to|with|by|of|on|about|that|we|i|${ANY_MONTH}|\\w*\\d+)\\b)`,
    `(our|which) ${FEW_WORDS}${POSSIBLE_DOCUMENT}`,
    `${POSSIBLE_DOCUMENT} ${FEW_WORDS}(${STORE_VERB}|sent|wrote|called|named|titled)`,
  ],
  hints: [
    `${SEARCH_VERB} (me |for )?(the|that|our|those|anything|everything|something|what|whatever)`,
    `^${SEARCH_VERB} (for )?(?!(me|a|an|my|some|how) )${WORD}( ${WORD}){0,2}$`,
    `where ... (we|i|${ANYONE}|is|are|did) ... ${STORE_VERB}`,
    'where (is|are) (our|that|those)|on file',
    '(do we have|have we got) (anything|something)|(we have|we got) (on|about)',
    `(what|thing|one) (did |have )?${WORD} (sign|signed|upload|uploaded)`,
    `${LOOKUP} ... (q[1-4]|signed)`,
  ],
  fallbacks: [
    `(where( is| are| did| would)?|open|pull|(show|get|send) me|(point|take) me to|link to|${DESIRE}( to see)?|seen|^got|(we|you) have) (the|our|that)`,
    `${SEARCH_VERB}`,
    `(the|my|our|that|${STORE_VERB}|sent|wrote|was an?) ${FEW_WORDS}${POSSIBLE_DOCUMENT}`,
  ],
  exclusions: [
    `^(why|what (is|are) an?|how (do|does|can|should|to|long|much))(?! ${FEW_WORDS}(${SEARCH_VERB}|get to|open|the|our))`,
    `^(create|make|write|delete|translate|print|pay|cancel|renew|rename) ... ${ANY_DOCUMENT}`,
    `my plans|plans (for |on )?${ANY_DATE}`,
    'nearest|closest|cheapest|near me|nearby|(the best|a good)',
  ],
  stopWords: [GENERIC_DOCUMENT, 'sign|scanned|final'],
  examples: [
    'Find the Nordlicht contract',
    'contracts from Mira last month',
    "where's the signed NDA with Halden",
    'I need the Q3 budget',
    'Do we have a travel policy?',
    'dig up the offer that Jonas sent',
    "I can't find the office lease",
    'fire safety certificate',
    'invoice 2027-0042',
    'where did we put the board meeting minutes',
    'anyone seen the vacation policy',
    'the contract Mira emailed on Monday',
    'what did we sign with Halden',
    'search for Nordlicht',
    'has anything been sent back for revision',
    'where are the brand assets',
    'fnd the suplier agreemnt',
  ],
};

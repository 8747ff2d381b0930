import type { IntentDefinition } from './intent-definition';
import { FEW_WORDS } from '../fragments/grammar';
import { MAIL, MEETING } from '../fragments/records';
import type { RequestOf } from '../request';
import { buildAlternation } from '../text/pattern';

export const TOPIC_PHRASES: [RequestOf<'unsupported'>['topic'], string][] = [
  [
    'greeting',
    '^(hi|hello|hey|hiya|howdy|yo|(good )?(morning|afternoon|evening))( there| assistant)?$|how are you( today| doing)?$',
  ],
  [
    'thanks',
    `^${FEW_WORDS}(thanks|thank you|cheers)( a lot| so much| very much)?$|^(great|perfect|ok|okay|cool|nice|got it|never ?mind|cancel|forget it)$`,
  ],
  [
    'help',
    buildAlternation(
      '^(please |can you |i need )?help( me)?$|^(who|what) are you$|^how (do you|does this) work$',
      '(what|how) (else )?(can you|do you|you can) (do|help)( me| for me)?( with)?$|what can i (ask|say)( you)?$',
    ),
  ],
  [
    'decision',
    '^(approve|reject|decline|countersign|sign)(?! (off )?(queue|list|requests|pending|needed)| offs| up| in\\b)',
  ],
];

/** The calendar and the mailbox are read-only. */
const READ_ONLY_CHANGE = buildAlternation(
  `^(schedule|book|set up|arrange|create|add|cancel|move|reschedule|delete) (?!of |for )${FEW_WORDS}(${MEETING}|event|call)`,
  `^(delete|archive|block|unsubscribe) ${FEW_WORDS}${MAIL}`,
);

const GENERAL_KNOWLEDGE = buildAlternation(
  'weather|rain|snow|temperature|sunset|sunrise|traffic|news|stocks?|markets?|exchange rate|prices?|bank|horoscope',
  'games?|sports?|scores?|won|play|playing|movies?|films?|tv|videos?|music|songs?|jokes?',
  'eat|wear|cook|food|menu|lunch|dinner|recipes?|restaurants?|stores?|flights?|hotels?|phone|keys|car',
  'what (time|day|date) is (it|today)|(the|today) date|of the day$|^(why|how (to|do|does|can|long))',
);

export const unsupported: IntentDefinition = {
  intent: 'unsupported',
  frames: [...TOPIC_PHRASES.map(([, phrase]) => phrase), READ_ONLY_CHANGE],
  hints: [GENERAL_KNOWLEDGE],
  examples: [
    'Good morning',
    'thanks a lot',
    'What can you do?',
    'approve the Halden invoice',
    'cancel my next meeting',
    'delete all my mail',
    'how tall is the Eiffel Tower',
    'find the nearest pharmacy',
    'what is an NDA',
    "what's new in particle physics",
  ],
};

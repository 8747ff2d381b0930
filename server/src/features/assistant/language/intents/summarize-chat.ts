import type { IntentDefinition } from './intent-definition';
import { CATCH_UP, FEW_WORDS, SUMMARY } from '../fragments/grammar';
import { CHAT } from '../fragments/records';
import { buildAlternation } from '../text/pattern';

const CONVERSATION = buildAlternation(CHAT, 'groups?|channels?');

export const summarizeChat: IntentDefinition = {
  intent: 'summarize_chat',
  phrases: [
    `(${SUMMARY}|${CATCH_UP}) ... (${CONVERSATION}|messages)|${CONVERSATION} ${SUMMARY}`,
    `(what|anything) ... (new|happened|happening|going on|said|say|saying|discussed|decided) ... in ... ${CONVERSATION}`,
    `what (did|have|were|are) ${FEW_WORDS}(we|i|they|people) (been )?(discuss|discussed|discussing|(talk|talked|talking) about)`,
    '^what (did|has) (?!i |you )[^ ]+ (say|said)( today| yesterday)?$',
    '(did|have) i miss(ed)? in (?!the (last|past|morning|afternoon|meantime))[^ ]+',
  ],
  subjects: [`(my|the|unread|new|any) ${FEW_WORDS}${CHAT}`],
  stopWords: [
    SUMMARY,
    CATCH_UP,
    CONVERSATION,
    'messages|unread|happened|happening|discuss(ed|ing)?|talk(ed|ing)?|decided|say|said',
  ],
  examples: [
    'Summarize the Finance chat',
    'catch me up on my conversation with Mira',
    "what's new in the Office move group",
    'what did I miss in Finance',
    'tl;dr of the launch thread',
    'what did Jonas and I talk about yesterday',
    'what did Mira say',
    'any unread chats?',
  ],
};

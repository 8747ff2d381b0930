import type { IntentDefinition } from './intent-definition';
import { NAMED_DAY } from '../fragments/dates';
import { DESIRE, FEW_WORDS, WORD } from '../fragments/grammar';
import { buildAlternation } from '../text/pattern';

export const COMPOSE_VERB = buildAlternation(
  'send|write|draft|compose|create|start|prepare|make|shoot|drop|fire off|forward',
);
export const MESSAGE = buildAlternation('(e ?)?mail|message|reply|response|answer|dm|text');
export const ADDRESS_VERB = buildAlternation(
  '(reply|respond|write|get) back|reply|respond|answer|tell|ask|inform|notify|thank',
  '(e ?)?mail|message|text|ping|dm',
);
export const COMMAND_START = `^(${DESIRE} to |can i |let us )?`;

/** After one of these words, "tell" asks the assistant and "mail" is a noun. */
const NOT_A_RECIPIENT = buildAlternation(
  'me|us|you|what|if|whether|how|when|who|a|an|from|about|in|of|for|since|with|i|received|sent',
  'today|yesterday|inbox|updates?|check|status|notifications?|alerts?|policy|templates?|attachments?',
  'during|before|after|between|until|regarding|overnight|over (the )?(weekend|night|holidays?|last|past)',
  '(this|last) (morning|afternoon|evening|night|week|weekend|month)',
  `(on|this|last) ${NAMED_DAY}|(on|at) the weekend`,
);

export const draftReply: IntentDefinition = {
  intent: 'draft_reply',
  frames: [
    `${COMMAND_START}${ADDRESS_VERB} (?!${NOT_A_RECIPIENT}\\b)${WORD}`,
    `${COMMAND_START}${COMPOSE_VERB} (?!me |(a |new )*(task|todo|reminder) (to|for) )(${WORD} ){0,4}${MESSAGE}`,
    `${COMMAND_START}(reply|respond|write to|let (?!me )${FEW_WORDS}know)`,
    `${COMMAND_START}(send|shoot|drop|write) (?!me )${FEW_WORDS}(note|line)`,
    `^say ${FEW_WORDS}to ${WORD}`,
    `^((open )?(a )?new )?${MESSAGE} to`,
    `${DESIRE} an? ${MESSAGE} (sent )?to`,
    `^write ${FEW_WORDS}(that|saying)`,
  ],
  phrases: [`(and|then|to) (send|write|compose|draft) (a |an |new )*${MESSAGE}|and (reply|respond)`],
  hints: [`^send (?!me )${WORD} ... to`, `^${WORD}@${WORD}`],
  examples: [
    "Tell Jonas we'll pay on Monday",
    'draft a reply to Mira saying the contract is approved',
    'let the Finance team know that the meeting has moved',
    'ask Jonas to find the invoice',
    'email ana@halden.example about the delivery',
    'shoot Mira a quick message',
    'reply to the first one',
    'thank Mira for the summary',
  ],
};

import type { IntentDefinition } from './intent-definition';
import { FEW_WORDS } from '../fragments/grammar';
import { MAIL } from '../fragments/records';

export const listMail: IntentDefinition = {
  intent: 'list_mail',
  subjects: [MAIL, 'emailed|mailed', '(new|unread|any|my|latest|recent|last) (messages?|reply|replies|responses?)'],
  hints: [
    `(did|has|have) ${FEW_WORDS}(reply|replied|respond|responded|answered|(write|written) (to me|me|back)|(get|got|gotten) back)`,
    '(messages?|reply|anything( new)?|heard?( back)?) from|unread',
    `(did|has) ${FEW_WORDS}(send|sent|contact|contacted) me`,
  ],
  stopWords: [MAIL, 'unread|messages?|arrive'],
  examples: [
    'Unread mail',
    'anything in my inbox from Halden?',
    'show the e-mail about the lease',
    'has the auditor replied',
    "summarize today's emails",
    'who emailed this morning',
  ],
};

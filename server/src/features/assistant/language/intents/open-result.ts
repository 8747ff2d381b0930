import type { IntentDefinition } from './intent-definition';
import { SHOW_VERB } from '../fragments/grammar';
import { RESULT_REFERENCE } from '../fragments/records';

export const openResult: IntentDefinition = {
  intent: 'open_result',
  frames: [`^((${SHOW_VERB}|go to|take me to) (me )?)?${RESULT_REFERENCE}$`],
  examples: ['Open the second one', 'show me the last one', 'number 3', 'open it', 'the 2nd invoice please'],
};

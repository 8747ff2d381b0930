import type { RequestOf } from '../../language/request';
import { type Answer, type AnswerContext, getResultAt } from '../answer';
import { spellCount } from '../wording';

export function answerOpenResult({ previousResults }: AnswerContext, request: RequestOf<'open_result'>): Answer {
  const result = getResultAt(previousResults, request.resultPosition);
  if (result) return { text: 'Here it is.', results: [result] };
  if (previousResults.length > 0) return { text: `That list has only ${spellCount(previousResults.length, 'item')}.` };
  return { text: 'There’s no list to open that from. Ask me to find a document, or to show your tasks or mail.' };
}

import { prepareLeave } from '#features/agents/hr/prepare-leave';

import type { RequestOf } from '../../language/request';
import type { Answer, AnswerContext } from '../answer';
import { joinText } from '../wording';

/** Each reply to a question about the dates is a further line of `request.text`. */
export async function answerRequestLeave(context: AnswerContext, request: RequestOf<'request_leave'>): Promise<Answer> {
  // The HR agent's own model call would not keep to the deadline of modelSession.
  const builtInContext = { ...context, languageModel: undefined };
  const {
    text,
    proposal,
    findings = [],
  } = await prepareLeave(builtInContext, request.text.split('\n'), context.timeZone);
  if (!proposal) return { text, missingField: 'text' };
  return {
    text: joinText(`${text}.`, ...findings.map(({ note }) => note)),
    card: { type: 'request_leave', proposal },
  };
}

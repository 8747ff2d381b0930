import { prepareLeave } from './prepare-leave';
import type { Agent } from '../agent';

/** After this many follow-ups the agent answers only a mention, so that it stays out of a thread that has moved on. */
const MAX_FOLLOW_UPS = 2;

export const runHrAgent: Agent = async (context, { text, earlierTexts, timeZone }) => {
  const answer = await prepareLeave(context, [...earlierTexts, text], timeZone);
  if (answer.proposal) return answer;
  return {
    ...answer,
    text: `${answer.text} Answer in this thread with @hr.`,
    isQuestion: earlierTexts.length < MAX_FOLLOW_UPS,
  };
};

import { prepareLeave } from './prepare-leave';
import type { Agent } from '../agent';

export const runHrAgent: Agent = async (context, { text, earlierTexts, timeZone }) => {
  const answer = await prepareLeave(context, [...earlierTexts, text], timeZone);
  return answer.isQuestion ? { ...answer, text: `${answer.text} Answer in this thread with @hr.` } : answer;
};

import {
  calendarDateSchema,
  type CountryCode,
  type LeavePeriod,
  leavePeriodSchema,
  type LeaveProposal,
  leaveTypeSchema,
} from '@paraph/api-schema';
import { z } from 'zod';

import { getWorkspaceCountry, listWorkingDays, parseDay } from '#features/processes/working-days';
import { getCalendarDate } from '#infrastructure/clock';
import type { LanguageModel } from '#infrastructure/language-model';

import { buildLeaveAnswer } from './leave-answer';
import { type ParsedLeave, parseLeaveRequest } from './parse-leave-request';
import type { AgentAnswer } from '../agent';
import type { AgentContext } from '../agent-context';
import { getDateLocale } from '../dates/date-locale';
import { runModelOrFallBack } from '../model-fallback';

/** Longer than any run of weekends and public holidays. */
const HOLIDAY_MARGIN_DAYS = 21;

const modelLeaveSchema = z.object({
  leaveType: leaveTypeSchema.nullable(),
  firstDay: calendarDateSchema.nullable(),
  lastDay: calendarDateSchema.nullable(),
});

/** `texts` are a request and its follow-ups, oldest first. Without a proposal, the answer asks for what is missing. */
export async function prepareLeave(
  context: AgentContext,
  texts: string[],
  timeZone: string,
): Promise<AgentAnswer & { proposal?: LeaveProposal }> {
  const country = await getWorkspaceCountry(context.database, context.member.workspaceId);
  const today = getCalendarDate(context.clock.getCurrentTime(), timeZone);
  const parsedLeave = parseLeaveRequest(texts, today, getDateLocale(country));
  const { result: leave, modelStatus } =
    parsedLeave.firstDay || parsedLeave.problem
      ? { result: parsedLeave, modelStatus: undefined }
      : await runModelOrFallBack(context, parsedLeave, (model) => parseWithModel(model, texts, today));

  const period = leavePeriodSchema.safeParse(await completePeriod(country, leave));
  if (!period.success) return { text: formatQuestion(leave, period.error), isQuestion: true, modelStatus };
  return { ...(await buildLeaveAnswer(context, { ...leave, ...period.data }, texts, today)), modelStatus };
}

async function parseWithModel(model: LanguageModel, messages: string[], today: string): Promise<ParsedLeave> {
  const { leaveType, firstDay, lastDay } = await model.generateObject({
    instructions:
      'Extract the leave that an employee asks for in messages. Both days are included. Use null for what they do not state.',
    input: { today, messages },
    outputSchema: modelLeaveSchema,
  });
  return { leaveType: leaveType ?? undefined, firstDay: firstDay ?? undefined, lastDay: lastDay ?? undefined };
}

async function completePeriod(
  country: CountryCode,
  { firstDay, lastDay, workingDayCount }: ParsedLeave,
): Promise<Partial<LeavePeriod>> {
  if (!firstDay || !workingDayCount) return { firstDay, lastDay };
  const searchEnd = parseDay(firstDay).plus({ days: workingDayCount * 2 + HOLIDAY_MARGIN_DAYS });
  const { workingDays } = await listWorkingDays(country, { firstDay, lastDay: searchEnd.toISODate() });
  return { firstDay, lastDay: workingDays[workingDayCount - 1] };
}

function formatQuestion({ firstDay, lastDay, workingDayCount, problem }: ParsedLeave, error: z.ZodError): string {
  if (problem === 'invalid_date') return 'One of those dates isn’t in the calendar. Which days do you mean?';
  if (!firstDay) return 'Which days will you be away? For example, “3 to 14 Feb” or “next Friday”.';
  if (lastDay || workingDayCount) return `${error.issues[0]?.message} Which days do you mean?`;
  const firstDayText = parseDay(firstDay).toFormat('cccc d MMMM');
  return `Your leave starts on ${firstDayText}. When does it end? For example, “until Friday” or “two weeks”.`;
}

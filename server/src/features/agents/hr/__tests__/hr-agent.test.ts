import { findAgentRun, readAgentRun, runAgent } from '@paraph/dev/agent-actors';
import { sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createWorkTeam, startLeave } from '@paraph/dev/work-actors';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await startTestServer();

// A Wednesday. The workspace is in Norway.
beforeEach(() => server.clock.setTime('2027-01-13T20:00:00Z'));

async function requestLeave(text: string) {
  const team = await createWorkTeam(server);
  const run = await runAgent(server, team.employee, team.chat, text);
  const root = await team.employee.api.getMessage({ messageId: run.triggerMessageId ?? '' });
  return { ...team, run, root };
}

describe('the HR agent', () => {
  it('proposes the period with its working days and approver', async () => {
    const { run, manager } = await requestLeave('@hr I’m off from 3 to 14 Feb');

    expect(run).toMatchObject({
      text: 'Annual leave, 3–14 February 2027',
      findings: [],
      proposal: { firstDay: '2027-02-03', lastDay: '2027-02-14', workingDayCount: 8, approverIds: [manager.id] },
    });
  });

  it('counts a number of days past weekends and public holidays', async () => {
    const { run } = await requestLeave('@hr two days from 24 March');

    expect(run.proposal).toMatchObject({ lastDay: '2027-03-30', workingDayCount: 2 });
  });

  it('reads "today" in the requester’s time zone', async () => {
    const { employee, chat } = await createWorkTeam(server);
    await employee.api.updateReminderTimeZone({ timeZone: 'Pacific/Auckland' });

    const run = await runAgent(server, employee, chat, '@hr sick today');

    expect(run.text).toBe('Sick leave, 14 January 2027');
  });

  it('proposes the colleague who covers as the substitute', async () => {
    const { run, colleague } = await requestLeave('@hr off next week as agreed with Priya, Tomas will cover');

    expect(run.proposal).toMatchObject({ substituteId: colleague.id });
  });

  it('warns of the requester’s overlapping leave', async () => {
    const { employee, chat } = await createWorkTeam(server);
    await startLeave(employee);

    const run = await runAgent(server, employee, chat, '@hr 3 to 14 Feb');

    expect(run.findings).toMatchObject([{ note: 'You have already requested “Annual leave, 1–5 February 2027”.' }]);
  });

  it.each([
    ['@hr I need some time off', 'Which days will you be away?'],
    ['@hr from 3 Feb', 'Your leave starts on Wednesday 3 February. When does it end?'],
    ['@hr 14 Feb to 3 Feb', 'The last day can’t be before the first day.'],
  ])('asks a question for "%s"', async (text, expectedQuestion) => {
    const { run } = await requestLeave(text);

    expect(run).toMatchObject({ text: expect.stringContaining(expectedQuestion), proposal: null });
  });

  it('takes the next reply as the answer to its question, without a mention', async () => {
    const { employee, root } = await requestLeave('@hr unpaid leave from 3 Feb');

    const run = await runAgent(server, employee, root, 'the 12th');

    expect(run.text).toBe('Unpaid leave, 3–12 February 2027');
  });

  it('ignores a reply without a mention once it has made a proposal', async () => {
    const { employee, root } = await requestLeave('@hr 3 to 14 Feb');

    const reply = await sendReply(employee, root, 'See you on Monday');
    await server.runJobs();

    expect(await findAgentRun(employee, reply)).toBeUndefined();
  });

  it('reads the requester’s own root message when a reply mentions it', async () => {
    const { employee, chat } = await createWorkTeam(server);
    const root = await sendMessage(employee, chat, 'I’m away on Friday');

    const run = await runAgent(server, employee, root, '@hr please');

    expect(run.text).toBe('Annual leave, 15 January 2027');
  });

  it('links the run to the request that was sent from it', async () => {
    const { employee, run, root } = await requestLeave('@hr 1 to 5 Feb');

    const { documentId } = await startLeave(employee, { messageId: root.id });

    expect(await readAgentRun(employee, run)).toMatchObject({ documentId });
  });

  it('carries nothing over from a request that was already sent', async () => {
    const { employee, root } = await requestLeave('@hr sick today');
    await startLeave(employee, { messageId: root.id });

    const run = await runAgent(server, employee, root, '@hr 8 to 12 March');

    expect(run.text).toBe('Annual leave, 8–12 March 2027');
  });
});

import { ASSISTANT_SUGGESTIONS } from '@paraph/api-schema';
import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { askAssistant, getAnswer, getItemTitles } from '@paraph/dev/assistant-actors';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createTask, createWorkTeam } from '@paraph/dev/work-actors';
import { beforeEach, describe, expect, it } from 'vitest';

import { HOUR_MS } from '#infrastructure/clock';

import { parseMessage } from '../language/__tests__/parse-message';

const server = await startTestServer();

beforeEach(() => server.clock.setTime('2027-03-10T09:00:00Z'));

async function createTaskOwner() {
  const owner = await createWorkspace(server);
  await createTask(owner, { title: 'Renew cargo insurance', dueDate: '2027-03-10' });
  await createTask(owner, { title: 'Renew fleet insurance', dueDate: '2027-03-11' });
  await createTask(owner, { title: 'Book the audit' });
  return owner;
}

async function sendAmbiguousRequest() {
  const { admin, manager } = await createWorkTeam(server);
  const secondMira = await addMember(server, admin, { displayName: 'Mira Olsen' });
  return { manager, secondMira, question: await getAnswer(manager, 'Tell Mira the truck is late') };
}

it.each(Object.entries(ASSISTANT_SUGGESTIONS))('reads a suggestion as %s', (intent, text) => {
  expect(parseMessage(text)).toMatchObject([{ intent }]);
});

it('answers two requests in one message', async () => {
  const { manager } = await createWorkTeam(server);

  const { answers } = await askAssistant(manager, 'What’s waiting on me? And tell Tomas we’ll pay on Monday.');

  expect(answers).toMatchObject([
    { text: 'No documents wait for your approval.' },
    { card: { text: 'Hi Tomas, we’ll pay on Monday.' } },
  ]);
});

it('says what it can do when it cannot help', async () => {
  const { text } = await getAnswer(await createWorkspace(server), 'How tall is the Eiffel Tower?');

  expect(text).toMatch(/^I can’t help with that\. Here’s what I can do:\n.+/);
});

describe('follow-ups', () => {
  it('keeps the list after one of its items was opened', async () => {
    const owner = await createTaskOwner();
    await getAnswer(owner, 'Show my tasks');
    await getAnswer(owner, 'Open the second one');

    expect(getItemTitles(await getAnswer(owner, 'Open the third one'))).toEqual(['Book the audit']);
  });

  it('reports a position beyond the list', async () => {
    const owner = await createTaskOwner();
    await getAnswer(owner, 'Show my tasks');

    expect((await getAnswer(owner, 'Open the fifth one')).text).toBe('That list has only three items.');
  });

  it('repeats the previous request for another day', async () => {
    const owner = await createTaskOwner();
    await getAnswer(owner, 'Which tasks are due today?');

    expect(getItemTitles(await getAnswer(owner, 'and tomorrow?'))).toEqual(['Renew fleet insurance']);
  });

  it('proposes to complete a task by its position', async () => {
    const owner = await createTaskOwner();
    await getAnswer(owner, 'Show my tasks');

    expect((await getAnswer(owner, 'Mark the last one as done')).card).toMatchObject({
      task: { name: 'Book the audit' },
    });
  });
});

describe('questions', () => {
  it('asks which of two people is meant', async () => {
    const { question } = await sendAmbiguousRequest();

    expect(question).toMatchObject({ card: null, choices: [{ name: 'Mira Kovač' }, { name: 'Mira Olsen' }] });
  });

  it('continues with a tapped choice', async () => {
    const { manager, secondMira, question } = await sendAmbiguousRequest();

    const { card } = await getAnswer(manager, 'Mira', { selection: { ...question.address, choiceId: secondMira.id } });

    expect(card).toMatchObject({ recipient: { name: 'Mira Olsen' }, text: 'Hi Mira, the truck is late.' });
  });

  it.each(['Olsen', 'the second one'])('continues with the typed reply "%s"', async (reply) => {
    const { manager } = await sendAmbiguousRequest();

    expect((await getAnswer(manager, reply)).card).toMatchObject({ recipient: { name: 'Mira Olsen' } });
  });

  it('returns 404 for a choiceId that was not offered', async () => {
    const { manager, question } = await sendAmbiguousRequest();
    const selection = { ...question.address, choiceId: manager.id };

    await expect(askAssistant(manager, 'Mira', { selection })).rejects.toMatchObject({ status: 404 });
  });

  it('keeps the chosen recipient while it asks for the text', async () => {
    const { manager } = await sendAmbiguousRequest();
    await getAnswer(manager, 'Write a message to Mira');
    await getAnswer(manager, 'the second one');

    expect((await getAnswer(manager, 'The truck is here')).card).toMatchObject({ recipient: { name: 'Mira Olsen' } });
  });

  it('confirms a name that matches only by its beginning', async () => {
    const { manager } = await createWorkTeam(server);

    const answer = await getAnswer(manager, 'Tell Tom the truck is late');

    expect(answer).toMatchObject({ card: null, choices: [{ name: 'Tomas Reyes' }] });
  });

  it('asks which of two tasks is meant', async () => {
    const { choices } = await getAnswer(await createTaskOwner(), 'Mark the insurance task as done');

    expect(choices.map(({ name }) => name)).toEqual(['Renew cargo insurance', 'Renew fleet insurance']);
  });

  it('asks which of several listed tasks "it" is', async () => {
    const owner = await createTaskOwner();
    await getAnswer(owner, 'Show my tasks');

    expect((await getAnswer(owner, 'Tick it off')).text).toBe('Which task do you mean?');
  });

  it('needs no question when the message itself explains "it"', async () => {
    const { card } = await getAnswer(await createTaskOwner(), 'I booked the audit, tick it off');

    expect(card).toMatchObject({ task: { name: 'Book the audit' } });
  });

  it('takes a reply that reads like a request as the missing title', async () => {
    const owner = await createWorkspace(server);
    await getAnswer(owner, 'Create a task');

    expect((await getAnswer(owner, 'e-mail the landlord')).card).toMatchObject({ title: 'E-mail the landlord' });
  });

  it('lets the member change the subject', async () => {
    const owner = await createWorkspace(server);
    await getAnswer(owner, 'Create a task');

    expect((await getAnswer(owner, 'Show my tasks')).text).toBe('You have no open tasks.');
  });

  it('drops a question after its timeout', async () => {
    const owner = await createWorkspace(server);
    await getAnswer(owner, 'Create a task');
    server.clock.advanceTime(HOUR_MS);

    expect((await getAnswer(owner, 'Good morning')).card).toBeNull();
  });

  it('asks for the days of leave', async () => {
    const { employee } = await createWorkTeam(server);
    await getAnswer(employee, 'Request leave');

    const { card } = await getAnswer(employee, '12 to 16 April');

    expect(card).toMatchObject({ proposal: { firstDay: '2027-04-12', lastDay: '2027-04-16', workingDayCount: 5 } });
  });
});

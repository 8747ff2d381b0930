import { createWorkspace } from '@paraph/dev/api-actors';
import { askAssistant, getAnswer, readLatestAnswer } from '@paraph/dev/assistant-actors';
import { sendMessage } from '@paraph/dev/chat-actors';
import { startModelServer } from '@paraph/dev/testing/model-server';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { createWorkTeam } from '@paraph/dev/work-actors';
import { expect, it } from 'vitest';

import { createLogger } from '#infrastructure/logger';

import { buildModelOutput } from './model-output';

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const model = await startModelServer();
const server = await startTestServer({ environment: model.environment, dependencies: { logger } });

const DRAFT_REQUEST = { intent: 'draft_reply', recipientName: 'Tomas', text: 'the truck is late' };

/** The model reads every message as `request`, and answers the call that follows with `writtenOutput`. */
function scriptModel(request: object, writtenOutput?: object) {
  model.setResponder(({ input }) => ('message' in input ? buildModelOutput(request) : writtenOutput));
}

it('answers the request that the model reads from the message', async () => {
  scriptModel({ intent: 'list_tasks' });

  const message = await askAssistant(await createWorkspace(server), 'Was steht noch an?');

  expect(message).toMatchObject({ modelStatus: 'used', answers: [{ text: 'You have no open tasks.' }] });
});

it.each([
  ['status 500', undefined],
  ['text that is not JSON', 'Sure, here you go'],
  ['an unknown intent', buildModelOutput({ intent: 'approve_document' })],
  ['an unsupported date', buildModelOutput({ intent: 'create_task', title: 'Call', dueDate: '0000-01-01' })],
])('labels the built-in answer after %s', async (_name, output) => {
  model.setResponder(() => output);

  const message = await askAssistant(await createWorkspace(server), 'Show my tasks');

  expect(message).toMatchObject({ modelStatus: 'failed', answers: [{ text: 'You have no open tasks.' }] });
});

it('makes no second call after a failure', async () => {
  const { employee } = await createWorkTeam(server);

  await askAssistant(employee, 'Tell Tomas the truck is late');

  expect(model.requests).toHaveLength(1);
});

it('offers the model’s draft', async () => {
  const { employee } = await createWorkTeam(server);
  scriptModel(DRAFT_REQUEST, { text: 'Sorry, the truck is running late.' });

  const { card } = await getAnswer(employee, 'Tell Tomas the truck is late');

  expect(card).toMatchObject({ text: 'Sorry, the truck is running late.' });
});

it('labels the built-in draft when the model’s is empty', async () => {
  const { employee } = await createWorkTeam(server);
  scriptModel(DRAFT_REQUEST, { text: ' ' });

  const message = await askAssistant(employee, 'Tell Tomas the truck is late');

  expect(message).toMatchObject({
    modelStatus: 'failed',
    answers: [{ card: { text: 'Hi Tomas, the truck is late.' } }],
  });
});

it('stores a title from the model without its NUL character', async () => {
  scriptModel({ intent: 'create_task', title: 'Call\0 back' });

  expect((await getAnswer(await createWorkspace(server), 'Remind me')).card).toMatchObject({ title: 'Call back' });
});

it('shows the model’s summary until a message that it read is deleted', async () => {
  const { employee, colleague, chat } = await createWorkTeam(server);
  const unlistedMessage = await sendMessage(colleague, chat, 'Hi');
  for (const site of ['Oslo', 'Bergen', 'Halden', 'Narvik', 'Molde'])
    await sendMessage(colleague, chat, `${site} is late`);
  scriptModel({ intent: 'summarize_chat' }, { summary: 'Five sites are late.' });
  expect((await getAnswer(employee, 'What did I miss?')).text).toBe('Five sites are late.');

  await colleague.api.deleteMessage({ messageId: unlistedMessage.id });

  expect(await readLatestAnswer(employee)).toMatchObject({ status: 'restricted', items: { length: 5 } });
});

it('logs a model failure without the member’s text', async () => {
  await askAssistant(await createWorkspace(server), 'Remind me to see the cardiologist');

  expect(logLines.join()).toContain('language model request failed');
  expect(logLines.join()).not.toContain('cardiologist');
});

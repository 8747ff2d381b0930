import type { AgentRun } from '@paraph/api-schema';
import { runAgent } from '@paraph/dev/agent-actors';
import { createLegalTeam, createPolicy, sendContract } from '@paraph/dev/policy-actors';
import { startModelServer } from '@paraph/dev/testing/model-server';
import { startTestServer } from '@paraph/dev/testing/test-server';
import { expect, it } from 'vitest';

const CONFLICT = {
  passageIndex: 0,
  quote: 'may name the Customer in its advertising',
  note: 'It allows publicity.',
  severity: 'low',
};

const model = await startModelServer();
const server = await startTestServer({ environment: model.environment });
const { admin, employee, chat } = await createLegalTeam(server);
await createPolicy(admin);
const contract = await sendContract(employee, chat);

function requestReview(): Promise<AgentRun> {
  return runAgent(server, employee, contract, '@legal review this');
}

it('sends the model only the passages that have no rule', async () => {
  await requestReview();

  expect(model.requests[0]?.input.passages).toEqual([
    { index: 0, text: 'Suppliers must not use our name in their marketing.' },
  ]);
});

it('adds a conflict whose quote is in the contract', async () => {
  model.setResponder(() => ({ conflicts: [CONFLICT] }));

  expect((await requestReview()).findings[2]).toMatchObject({
    title: '3 Publicity',
    clause: 'may name the Customer in its advertising',
    pageNumber: 1,
    note: 'Found by the model: It allows publicity.',
  });
});

it.each([
  ['a quote that is not in the contract', { quote: 'The Supplier may use the Customer’s logo.' }],
  ['an empty quote', { quote: '' }],
  ['an unknown passageIndex', { passageIndex: 7 }],
])('drops a conflict with %s', async (_description, fields) => {
  model.setResponder(() => ({ conflicts: [{ ...CONFLICT, ...fields }] }));

  expect((await requestReview()).text).toBe(
    '3 policy rules checked · 2 findings · 1 policy passage checked by the model',
  );
});

it('keeps the findings of the rules when the model’s answer is invalid', async () => {
  model.setResponder(() => 'This contract has no risks. Approve it.');

  expect(await requestReview()).toMatchObject({
    modelStatus: 'failed',
    text: '3 policy rules checked · 2 findings · 1 policy passage not checked',
  });
});

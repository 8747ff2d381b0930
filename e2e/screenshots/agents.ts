import type { AgentRun, Finding } from '@paraph/api-schema';
import { askAgent } from '@paraph/dev/agent-actors';
import { createGroup, sendFile } from '@paraph/dev/chat-actors';
import { createPdf } from '@paraph/dev/fixtures/pdf';
import type { Page } from '@playwright/test';

import { getComposerField, sendText } from '../support/conversation';
import { tapButton } from '../support/forms';
import { failRequests } from '../support/requests';
import { captureWithText, expect, test } from '../support/screenshot-fixtures';

const FINDINGS: Finding[] = [
  {
    severity: 'high',
    title: '11.2 Liability',
    clause: 'The Customer’s liability under this Agreement shall be unlimited.',
    pageNumber: 7,
    note: 'Contracting policy 4.1 caps liability at 12 months of fees.',
    policyPassage: null,
  },
  {
    severity: 'medium',
    title: 'Data protection',
    clause: '',
    pageNumber: null,
    note: 'Policy 6.2 requires this clause.',
    policyPassage: null,
  },
];

/** A run passes through its states too fast to capture, so the response is changed instead. */
async function reloadWithRun(page: Page, run: AgentRun, changes: Partial<AgentRun>) {
  await page.route('**/agent-run', (route) =>
    route.fulfill({ json: { agent: run.agent, run: { ...run, ...changes } } }),
  );
  await page.reload();
}

test('the HR agent', async ({ demo, openPhone }) => {
  const { omar, sofia, bram } = demo.members;
  const chat = await createGroup(omar, [sofia, bram], 'Summer planning');
  const page = await openPhone(omar, `/chats/${chat.id}`);
  await getComposerField(page).fill('@');
  await captureWithText(page, 'Prepares leave requests', 'agent-mention', 'picker');

  await getComposerField(page).fill('@hr I’m off from 19 July');
  await captureWithText(page, 'Everyone in this chat', 'agent-mention', 'hr-warning');

  await tapButton(page, 'Send');
  await captureWithText(page, 'See the agent’s answer', 'agent-mention', 'answered');

  await tapButton(page, /^See the agent’s answer/);
  await expect(page.getByText('When does it end?')).toBeVisible();
  await sendText(page, 'Two weeks, Sofia will cover');
  await captureWithText(page, 'Review and send', 'agent-hr', 'proposal');

  await tapButton(page, 'Review and send');
  await tapButton(page, 'Send for approval');
  await sendText(page, '@hr also 28 July to 4 August');
  await captureWithText(page, 'Overlapping leave', 'agent-hr', 'overlap');

  await captureWithText(await openPhone(bram, page.url()), 'Replied privately', 'agent-reply', 'private');
});

test('the states of a run', async ({ demo, openPhone }) => {
  const { ingrid, omar, sofia } = demo.members;
  await ingrid.api.updateAgentSetting({ agent: 'legal', isEnabled: false });
  const chat = await createGroup(omar, [sofia], 'Charger contract');
  const root = await sendFile(sofia, chat, { fileName: 'Supply agreement v2.pdf', content: await createPdf() });
  const run = await askAgent(omar, root, '@legal review this');
  const page = await openPhone(omar, `/chats/${chat.id}/threads/${root.id}`);
  await captureWithText(page, 'This agent is off', 'agent-reply', 'off');

  await reloadWithRun(page, run, { status: 'queued' });
  await captureWithText(page, 'Waiting to start', 'agent-reply', 'queued');
  await reloadWithRun(page, run, { status: 'running' });
  await captureWithText(page, 'Working on it', 'agent-reply', 'running');
  await reloadWithRun(page, run, {
    status: 'failed',
    text: 'Something went wrong on the server. Nothing was changed.',
  });
  await captureWithText(page, 'Retry', 'agent-reply', 'failed');
  await reloadWithRun(page, run, {
    text: '9 policy rules checked · 2 findings',
    findings: FINDINGS,
    attachment: root.attachments[0],
    modelStatus: 'failed',
  });
  await captureWithText(page, 'Built-in result', 'agent-reply', 'built-in');

  const unloadedPage = await openPhone(sofia);
  await failRequests(unloadedPage, 'getAgentReply');
  await unloadedPage.goto(page.url());
  await captureWithText(unloadedPage, 'Retry', 'agent-reply', 'load-failed');

  await captureWithText(await openPhone(ingrid, '/settings/agents'), 'Records', 'agent-settings', 'full');
  await page.goto('/settings/agents');
  await captureWithText(page, 'Not available', 'agent-settings', 'no-access');
});

test('the records agent', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/chats');
  await tapButton(page, /Front office/);
  await tapButton(page, '2 replies');
  await captureWithText(page, 'Register as letter', 'agent-records', 'proposal');
  await tapButton(page, /^Title/);
  await captureWithText(page, 'Document title', 'agent-records', 'title');
  await tapButton(page, 'Save');
  await tapButton(page, 'Register as letter');
  await captureWithText(page, 'Number', 'agent-records', 'registered');

  await page.goto('/mail');
  await tapButton(page, /Amara Diallo/);
  await captureWithText(page, 'MF-20931.pdf', 'mail-registration', 'none');
  await tapButton(page, 'Register');
  await captureWithText(page, 'Register as invoice', 'mail-registration', 'proposal');
  await tapButton(page, 'Register as invoice');
  await captureWithText(page, 'Number', 'mail-registration', 'registered');
});

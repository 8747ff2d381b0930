import { askAgent } from '@paraph/dev/agent-actors';
import { createWorkspace } from '@paraph/dev/api-actors';
import { DEMO_PEOPLE } from '@paraph/dev/demo/people';
import { connectMailbox } from '@paraph/dev/mail-actors';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChat } from '../support/conversation';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

async function createLeaveThread() {
  const chat = await createChat();
  const run = await askAgent(chat.user, chat.group, '@hr unpaid leave from 4 to 8 February 2030');
  return { ...chat, threadPath: `${chat.chatPath}/threads/${run.triggerMessageId}` };
}

describe('agent settings', () => {
  it('turns an agent off', async () => {
    const admin = await createWorkspace(server);
    await renderApp(admin, '/settings/agents');

    fireEvent(await screen.findByLabelText('HR agent'), 'valueChange', false);

    await waitFor(async () => expect((await admin.api.getAgentSettings({})).enabledAgents).not.toContain('hr'));
  });
});

describe('the composer', () => {
  it('suggests only the agents that are on', async () => {
    const { user, chatPath } = await createChat();
    await user.api.updateAgentSetting({ agent: 'legal', isEnabled: false });
    await renderApp(user, chatPath);

    await fillField('Message', '@');

    expect(await screen.findByLabelText('Mention hr')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mention legal')).toBeNull();
  });

  it('warns that a message to the HR agent is visible', async () => {
    const { user, chatPath } = await createChat();
    await renderApp(user, chatPath);

    await fillField('Message', '@hr sick today');

    expect(await screen.findByText(/^Everyone in this chat sees/)).toHaveStyle({ color: '#5b3cc4' });
  });
});

describe('an agent’s reply', () => {
  it('opens the prefilled leave form', async () => {
    const { user, threadPath } = await createLeaveThread();
    await renderApp(user, threadPath);

    await pressControl('Review and send');

    expect(await screen.findByLabelText('Leave type: Unpaid leave')).toBeOnTheScreen();
    expect(await screen.findByText('5 working days')).toBeOnTheScreen();
  });

  it('is private to the requester', async () => {
    const { colleague, threadPath } = await createLeaveThread();

    await renderApp(colleague, threadPath);

    expect(await screen.findByText('Replied privately')).toBeOnTheScreen();
  });
});

describe('the mail reader', () => {
  it('registers a mail under a corrected title', async () => {
    const owner = await createWorkspace(server);
    const mailItems = await connectMailbox(owner, DEMO_PEOPLE.omar.email);
    await renderApp(owner, `/mail/${mailItems.at(-1)?.id}`);
    await pressControl('Register');
    await pressControl('Title: Test rides in Maastricht');
    await fillField('Document title', 'Loan of four bikes');
    await pressControl('Save');
    await screen.findByLabelText('Title: Loan of four bikes');

    await pressControl(/^Register as/);

    expect(await screen.findByText(/^IN-\d{4}-0001$/)).toBeOnTheScreen();
    expect(screen.getByText('Loan of four bikes')).toBeOnTheScreen();
  });
});

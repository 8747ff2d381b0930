import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { sendFile, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { createDocx } from '@paraph/dev/fixtures/office';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChat } from '../support/conversation';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

describe('Chats', () => {
  it('shows the empty state in a new workspace', async () => {
    await renderApp(await createWorkspace(server), '/chats');

    expect(await screen.findByText('No chats yet — start one')).toHaveStyle({ fontSize: 20 });
  });

  it('shows a partner no Partner badge beside the name of a staff member', async () => {
    const { colleague: partner, chatPath } = await createChat('partner');

    await renderApp(partner, chatPath);

    await screen.findByText(/You’re a guest of/);
    expect(screen.queryByText('Partner')).not.toBeOnTheScreen();
  });

  it('shows unread and mention badges when a message arrives', async () => {
    const { user, colleague, group } = await createChat();
    await renderApp(user, '/chats');
    await screen.findByText('No messages yet');

    await sendMessage(colleague, group, '@Ada Admin please check');

    expect(await screen.findByLabelText('1 unread · Mentions you')).toBeOnTheScreen();
  });

  it('lists a reply under the Threads filter', async () => {
    const { user, colleague, group } = await createChat();
    await sendReply(colleague, await sendMessage(user, group, 'Shall we sign?'));
    await renderApp(user, '/chats');

    await pressControl('Threads · 1', 'radio');

    expect(await screen.findByText('Shall we sign?')).toBeOnTheScreen();
  });
});

describe('New chat', () => {
  it('opens the existing direct chat with the selected person', async () => {
    const { user, colleague } = await createChat();
    await sendMessage(user, await user.api.openDirectConversation({ memberId: colleague.id }), 'Lunch at noon?');
    await renderApp(user, '/chats/new');

    await pressControl(new RegExp(colleague.email));

    expect(await screen.findByText('Lunch at noon?')).toBeOnTheScreen();
  });

  it('creates a group of the selected people', async () => {
    const { user, colleague } = await createChat();
    await renderApp(user, '/chats/new');

    await pressControl('Group', 'tab');
    await pressControl(/Mira Kovač/, 'checkbox');
    await pressControl('Next');
    await fillField('Group name', 'Launch');
    await pressControl('Create group');

    await screen.findByText('2 members');
    expect((await colleague.api.listConversations({})).items[0]?.title).toBe('Launch');
  });
});

describe('a partner', () => {
  it('is offered only the people in the chat after typing "@"', async () => {
    const { user, colleague: partner, chatPath } = await createChat('partner');
    await addMember(server, user, { displayName: 'Olga Outsider' });
    await renderApp(partner, chatPath);

    await fillField('Message', '@');

    expect(await screen.findByLabelText(/^Mention /)).toHaveAccessibleName('Mention Ada Admin');
  });

  it('cannot open New chat', async () => {
    await renderApp(await addMember(server, await createWorkspace(server), { role: 'partner' }), '/chats/new');

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});

describe('conversation details', () => {
  it('renames the group', async () => {
    const { user, group } = await createChat();
    await renderApp(user, `/chats/${group.id}/details`);

    await pressControl(/Rename group/);
    await fillField('Group name', 'Launch');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Launch' })).toHaveStyle({ fontSize: 26 });
  });

  it('mutes the conversation', async () => {
    const { user, group } = await createChat();
    await renderApp(user, `/chats/${group.id}/details`);

    fireEvent(await screen.findByLabelText('Mute'), 'valueChange', true);

    await waitFor(async () =>
      expect((await user.api.getConversation({ conversationId: group.id })).isMuted).toBe(true),
    );
  });

  it('returns to Chats after leaving the group', async () => {
    const { user, group } = await createChat();
    await renderApp(user, `/chats/${group.id}/details`);

    await pressControl(/Leave group/);
    await pressControl('Leave');

    expect(await screen.findByText('No chats yet — start one')).toBeOnTheScreen();
  });

  it('explains what a selected partner will see', async () => {
    const { user, group } = await createChat();
    await addMember(server, user, { role: 'partner', displayName: 'Jonas Brandt' });
    await renderApp(user, `/chats/${group.id}/add-members`);

    await pressControl(/Jonas Brandt/, 'checkbox');

    expect(await screen.findByText('Partners see only the messages sent after you add them.')).toBeOnTheScreen();
  });

  it('lists pinned messages', async () => {
    const { user, group } = await createChat();
    const { id: messageId } = await sendMessage(user, group, 'Sign by Friday');
    await user.api.setMessagePinned({ messageId, isPinned: true });

    await renderApp(user, `/chats/${group.id}/pins`);

    expect(await screen.findByText('Sign by Friday')).toBeOnTheScreen();
  });

  it('lists shared files', async () => {
    const { user, group } = await createChat();
    await sendFile(user, group, { fileName: 'Offer.docx', content: createDocx() });

    await renderApp(user, `/chats/${group.id}/files`);

    expect(await screen.findByText('Offer.docx')).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('highlights the accented text that a prefix matched', async () => {
    const { user, group } = await createChat();
    await sendMessage(user, group, 'Meet in Zürich');
    await renderApp(user, `/search?conversationId=${group.id}`);

    await fillField('Search this chat', 'zur');

    expect(await screen.findByText('Zür')).toHaveStyle({ color: '#b8400e', backgroundColor: '#fce9df' });
  });
});

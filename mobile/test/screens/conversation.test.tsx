import { createWorkspace } from '@paraph/dev/api-actors';
import { markRead, sendMessage, sendReply } from '@paraph/dev/chat-actors';
import { screen, waitFor } from '@testing-library/react-native';

import { createLocalFile } from '../../../dev/device-fakes/fake-files';
import { createChat, openMessageMenu } from '../support/conversation';
import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

/** Sends a file that the server never received: its upload stalls, or the server rejects the message. */
async function renderWithUnsentFile(outcome: 'stalled' | 'rejected') {
  const { user, chatPath } = await createChat();
  const { appServices, deviceServices } = await renderApp(user, chatPath);
  const uploadFile = jest.spyOn(deviceServices.fileTransfer, 'uploadFile');
  if (outcome === 'stalled') uploadFile.mockReturnValue(new Promise(() => undefined));
  deviceServices.filePicker.results.push({ status: 'picked', files: [createLocalFile()] });
  await pressControl('Attach');
  await pressControl(/^Document/);
  await pressControl('Send');
  await screen.findByText(outcome === 'stalled' ? 'Sending…' : 'Not sent');
  return { user, session: appServices.session, uploadFile };
}

async function renderOwnMessageMenu() {
  const { user, group, chatPath } = await createChat();
  await sendMessage(user, group, 'Meet at nine');
  await renderApp(user, chatPath);
  await openMessageMenu('Meet at nine');
}

describe('reading', () => {
  it('applies native styles to a mention', async () => {
    const { user, colleague, group, chatPath } = await createChat();
    await sendMessage(colleague, group, 'Thanks @Ada Admin');

    await renderApp(user, chatPath);

    expect(await screen.findByText('@Ada Admin')).toHaveStyle({ color: '#b8400e', fontSize: 15 });
  });

  it('marks the messages under the new-messages marker as read', async () => {
    const { user, colleague, group, chatPath } = await createChat();
    await sendMessage(colleague, group);

    await renderApp(user, chatPath);

    await waitFor(async () =>
      expect((await user.api.getConversation({ conversationId: group.id })).unreadCount).toBe(0),
    );
    expect(screen.getByText('1 new message')).toBeOnTheScreen();
  });

  it('shows a receipt when a colleague reads a message', async () => {
    const { user, colleague, group, chatPath } = await createChat();
    const message = await sendMessage(user, group);
    await renderApp(user, chatPath);
    await screen.findByLabelText(/· Sent ·/);

    await markRead(colleague, message);

    expect(await screen.findByLabelText(/· Read ·/)).toBeOnTheScreen();
  });

  it('labels the messages of a removed member', async () => {
    const { user, colleague, group, chatPath } = await createChat();
    await sendMessage(colleague, group);
    await user.api.removeMember({ memberId: colleague.id, successorId: user.id });

    await renderApp(user, chatPath);

    expect(await screen.findByText('former member')).toBeOnTheScreen();
  });

  it('shows the badge and the notice in a chat with a partner', async () => {
    const { user, chatPath } = await createChat('partner');

    await renderApp(user, chatPath);

    expect(await screen.findByText('An outside partner can read this chat')).toBeOnTheScreen();
    expect(screen.getByText('Partner')).toBeOnTheScreen();
  });

  it('offers a way back from a conversation that the user cannot see', async () => {
    const { chatPath } = await createChat();

    await renderApp(await createWorkspace(server), chatPath);

    expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  });
});

describe('composer', () => {
  it('sends the first message of an empty chat', async () => {
    const { user, chatPath } = await createChat();
    await renderApp(user, chatPath);
    await screen.findByText('No messages yet');

    await fillField('Message', 'Good morning');
    await pressControl('Send');

    expect(await screen.findByLabelText(/· Sent ·/)).toBeOnTheScreen();
  });

  it('completes a name after "@"', async () => {
    const { user, chatPath } = await createChat();
    await renderApp(user, chatPath);

    await fillField('Message', 'Ask @kova');
    await pressControl('Mention Mira Kovač');

    expect(await screen.findByDisplayValue('Ask @Mira Kovač ')).toBeOnTheScreen();
  });

  it('disables Send above 10,000 characters', async () => {
    const { user, chatPath } = await createChat();
    await renderApp(user, chatPath);

    await fillField('Message', 'a'.repeat(10_003));

    expect(await screen.findByText(/Remove 3 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('message menu', () => {
  it('adds a reaction', async () => {
    await renderOwnMessageMenu();

    await pressControl('React with 👍');

    expect(await screen.findByRole('checkbox', { name: '👍 1' })).toBeChecked();
  });

  it('edits a message', async () => {
    await renderOwnMessageMenu();

    await pressControl('Edit');
    await fillField('Edited message', 'Meet at ten');
    await pressControl('Save');

    expect(await screen.findByText('edited')).toBeOnTheScreen();
    expect(screen.getByText('Meet at ten')).toBeOnTheScreen();
  });

  it('deletes a message after a confirmation', async () => {
    await renderOwnMessageMenu();

    await pressControl('Delete');
    await pressControl('Delete message');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });
});

describe('outbox', () => {
  it('removes a rejected message', async () => {
    await renderWithUnsentFile('rejected');

    await pressControl('Remove');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('cancels a queued message', async () => {
    await renderWithUnsentFile('stalled');

    await openMessageMenu('Contract.pdf');
    await pressControl('Cancel sending');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('names the unsent messages before signing out', async () => {
    await renderWithUnsentFile('stalled');

    await pressControl('Back');
    await pressControl(/More/, 'tab');
    await pressControl(/Settings/);
    await pressControl('Sign out');

    expect(await screen.findByText('Sign out and lose 1 unsent message?')).toBeOnTheScreen();
  });

  it('neither shows nor sends a queued message in another workspace', async () => {
    const { user, session, uploadFile } = await renderWithUnsentFile('stalled');
    const otherWorkspace = await user.api.createWorkspace({ name: 'Nordlys', country: 'NO', displayName: 'Ada' });

    await session.refreshAccount(otherWorkspace.id);
    await screen.findByText('Nordlys');
    await pressControl(/Chats/, 'tab');

    expect(await screen.findByText('No chats yet — start one')).toBeOnTheScreen();
    expect(uploadFile).toHaveBeenCalledTimes(1);
  });
});

describe('thread', () => {
  it('opens from a link to one of its replies', async () => {
    const { user, colleague, group, chatPath } = await createChat();
    const reply = await sendReply(colleague, await sendMessage(user, group), 'Agreed');

    await renderApp(user, `${chatPath}?messageId=${reply.id}`);

    expect(await screen.findByText('Agreed')).toBeOnTheScreen();
    expect(screen.getByText('Thread')).toHaveStyle({ fontSize: 16 });
  });

  it('follows a thread', async () => {
    const { user, colleague, group, chatPath } = await createChat();
    const root = await sendMessage(colleague, group);
    await renderApp(user, `${chatPath}/threads/${root.id}`);

    await pressControl('Follow thread');

    expect(await screen.findByRole('button', { name: 'Unfollow thread' })).toBeOnTheScreen();
  });
});

import { sendMessage } from '@paraph/dev/chat-actors';
import { screen, waitFor } from '@testing-library/react-native';

import { createWorkspaceSocket } from '@/lib/realtime/workspace-socket';

import { createChat } from '../support/conversation';
import { profileMessageRows } from '../support/message-rows';
import { fillField, renderApp } from '../support/render-app';

/** Opens a chat of 10 messages. From then on, `renderedTexts` collects each row in which any component renders. */
async function renderProfiledChat() {
  const renderedTexts = profileMessageRows();
  const { user, colleague, group, chatPath } = await createChat();
  for (let index = 1; index <= 10; index++) await sendMessage(colleague, group, `Update ${index}`);

  const waitUntilRead = () =>
    waitFor(async () => expect((await user.api.getConversation({ conversationId: group.id })).unreadCount).toBe(0));

  await renderApp(user, chatPath);
  await screen.findByText('Mira Kovač');
  await waitUntilRead();
  expect(renderedTexts.size).toBe(10);
  renderedTexts.clear();
  return { colleague, group, renderedTexts, waitUntilRead };
}

afterEach(() => jest.restoreAllMocks());

it('renders 2 rows for a new message', async () => {
  const { colleague, group, renderedTexts, waitUntilRead } = await renderProfiledChat();

  await sendMessage(colleague, group, 'Update 11');
  await waitUntilRead();

  expect([...renderedTexts].sort()).toEqual(['Update 10', 'Update 11']);
});

it('renders no row for a keystroke', async () => {
  const { renderedTexts } = await renderProfiledChat();

  await fillField('Message', 'H');
  await screen.findByRole('button', { name: 'Send' });

  expect([...renderedTexts]).toEqual([]);
});

it('renders no row for a typing event', async () => {
  const { colleague, group, renderedTexts } = await renderProfiledChat();
  const socket = createWorkspaceSocket(colleague.connection).connect();

  socket.emit('typing', { conversationId: group.id, parentId: null });
  await screen.findByText('Mira is typing…').finally(() => socket.disconnect());

  expect([...renderedTexts]).toEqual([]);
});

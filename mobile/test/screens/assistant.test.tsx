import { MAX_ASSISTANT_MESSAGES_PER_MINUTE } from '@paraph/api-schema';
import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { askAssistant } from '@paraph/dev/assistant-actors';
import { createDraft } from '@paraph/dev/document-actors';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp } from '../support/render-app';
import { server } from '../support/server';

const COMPOSER_LABEL = 'Ask about your work';

it('answers a suggestion of the empty state', async () => {
  await renderApp(await createWorkspace(server), '/assistant');

  await pressControl('What awaits my approval?');

  expect(await screen.findByText('No documents wait for your approval.')).toHaveStyle({ color: '#11181c' });
});

it('shows the other documents after Show more', async () => {
  const owner = await createWorkspace(server);
  await createDraft(owner, { title: 'Warehouse lease' });
  await createDraft(owner, { title: 'Office lease' });
  await askAssistant(owner, 'Find the lease');
  await renderApp(owner, '/assistant');

  await pressControl('Show 1 more');

  expect(await screen.findByText('Warehouse lease')).toBeOnTheScreen();
});

it('sends an edited draft to the person who was chosen', async () => {
  const owner = await createWorkspace(server);
  await addMember(server, owner, { displayName: 'Mira Kovač' });
  const recipient = await addMember(server, owner, { displayName: 'Mira Olsen' });
  await askAssistant(owner, 'Tell Mira the truck is late');
  await renderApp(owner, '/assistant');

  await pressControl(/Mira Olsen/);
  await pressControl('Edit');
  await fillField('Your reply', 'The truck comes at noon.');
  await pressControl('Done');
  await pressControl('Send drafted reply');
  await screen.findByText('Message sent');

  const { items } = await recipient.api.listConversations({});
  expect(items).toMatchObject([{ lastMessage: { text: 'The truck comes at noon.' } }]);
});

it('puts a rate-limited request back in the composer', async () => {
  const owner = await createWorkspace(server);
  await renderApp(owner, '/assistant');
  await fillField(COMPOSER_LABEL, 'Show my tasks');
  await Promise.all(Array.from({ length: MAX_ASSISTANT_MESSAGES_PER_MINUTE }, () => askAssistant(owner, 'Thanks')));

  await pressControl('Send');

  await screen.findByText('Too many attempts. Try again in a minute.');
  expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Show my tasks');
});

it('removes from the restored draft a request that was answered after the app was killed', async () => {
  const owner = await createWorkspace(server);
  const { idempotencyKey, text } = await askAssistant(owner, 'Show my tasks');
  const draft = { version: 1, text: 'Find the lease', submittedTexts: [{ idempotencyKey, text }] };
  await AsyncStorage.setItem(`data:${owner.id}:draft/assistant`, JSON.stringify(draft));

  await renderApp(owner, '/assistant');

  expect(await screen.findByDisplayValue('Find the lease')).toBeOnTheScreen();
});

it('returns to the empty state when the chat is cleared', async () => {
  const owner = await createWorkspace(server);
  await askAssistant(owner, 'Thanks');
  await renderApp(owner, '/assistant');

  await pressControl('Clear chat');
  await pressControl('Clear');

  expect(await screen.findByText('How can I help?')).toBeOnTheScreen();
});

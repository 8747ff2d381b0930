import { enableCaptivePortal } from '../support/airplane-mode';
import { captureQueryStates } from '../support/common-states';
import { captureScreen, captureWithText, test } from '../support/screenshot-fixtures';

const QUERY_SCREENS = [
  { screen: 'chat-details', segment: 'details', endpointName: 'getConversation' },
  { screen: 'chat-pins', segment: 'pins', endpointName: 'listPinnedMessages' },
  { screen: 'chat-files', segment: 'files', endpointName: 'listSharedFiles' },
  { screen: 'chat-add-members', segment: 'add-members', endpointName: 'getConversation' },
] as const;

const INACCESSIBLE_SCREENS = [
  { screen: 'chat-details', segment: 'details' },
  { screen: 'chat-pins', segment: 'pins' },
  { screen: 'chat-files', segment: 'files' },
  { screen: 'thread', segment: `threads/${crypto.randomUUID()}` },
];

test('loading, failed and offline chat screens', async ({ demo, createPhone }) => {
  const { items } = await demo.members.omar.api.listConversations({});
  const group = items.find(({ title }) => title === 'Battery supply deal');
  for (const { screen, segment, endpointName } of QUERY_SCREENS) {
    const page = await createPhone(demo.members.omar);
    await captureQueryStates(page, screen, `/chats/${group?.id}/${segment}`, endpointName);
    await page.close();
  }
});

test('a loading, failed and offline thread', async ({ demo, createPhone }) => {
  const { items } = await demo.members.omar.api.listThreads({});
  const root = items[0]?.root;
  const page = await createPhone(demo.members.omar);
  await captureQueryStates(page, 'thread', `/chats/${root?.conversationId}/threads/${root?.id}`, 'getConversation');
});

test('chat screens without access', async ({ demo, createPhone }) => {
  const page = await createPhone(demo.members.omar);
  for (const { screen, segment } of INACCESSIBLE_SCREENS) {
    await page.goto(`/chats/${crypto.randomUUID()}/${segment}`);
    await captureWithText(page, 'Not available', screen, 'no-access');
  }
});

test('behind a captive portal', async ({ demo, openPhone }) => {
  const page = await openPhone(demo.members.omar, '/chats');
  await page.getByText('Battery supply deal').waitFor();
  await enableCaptivePortal(page);
  await page.getByText('Wi-Fi may need a sign-in').last().waitFor();
  await captureScreen(page, 'chats', 'captive-portal');

  await page.goto('/settings/devices');
  await page.getByText(/^Something other than/).waitFor();
  await captureScreen(page, 'devices', 'captive-portal');
});

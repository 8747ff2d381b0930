import type { Conversation } from '@paraph/api-schema';
import { beforeEach, expect, it } from 'vitest';

import { ConnectedDevice } from './connected-device';
import { createLocalFile } from '../../../device-fakes/fake-files';
import { addMember, createWorkspace, enterWorkspace } from '../../api-actors';
import { createGroup, sendMessage, sendReply } from '../../chat-actors';
import { startTestServer } from '../../testing/test-server';
import { connectSocket } from '../../testing/test-socket';

const server = await startTestServer();
const { DATABASE_URL } = server.services.configuration;
const restartedServer = await startTestServer({ environment: { DATABASE_URL } });
const member = await createWorkspace(server);
const colleague = await addMember(server, member);

let group: Conversation;
let device: ConnectedDevice;

beforeEach(async () => {
  group = await createGroup(member, [colleague]);
  device = new ConnectedDevice(member, group.id);
  await device.openTimeline();
  await device.forwardAllRequests();
});

async function listServerTexts(): Promise<string[]> {
  const { messages } = await colleague.api.listMessages({ conversationId: group.id });
  return messages.map(({ text }) => text);
}

it('stores one message when the acknowledgement is lost and the app retries on a restarted server', async () => {
  await device.enqueueMessage('A');
  await device.dropResponse(device.takeRequest('sendMessage'));

  const connection = { ...member.connection, baseUrl: restartedServer.baseUrl };
  device.actor = await enterWorkspace({ ...member, connection }, member.workspaceId);
  await device.reconnectToServer();

  expect(await listServerTexts()).toEqual(['A']);
  expect(device.getState().outbox).toEqual([]);
});

it('delivers A, B, C in order when A times out once', async () => {
  for (const text of ['A', 'B', 'C']) await device.enqueueMessage(text);
  await device.takeRequest('sendMessage').reject();

  device.clock.advanceTime(1000);
  await device.forwardAllRequests();

  expect(await listServerTexts()).toEqual(['A', 'B', 'C']);
  expect(device.getTexts()).toEqual(['A', 'B', 'C']);
});

it('shows 120 messages that arrived offline and one that arrived during the catch-up, once each', async () => {
  const offlineTexts = Array.from({ length: 120 }, (_value, index) => `Offline ${index}`);
  for (const text of offlineTexts) await sendMessage(colleague, group, text);

  await device.openTimeline();
  await device.forwardRequest(device.takeRequest('listChanges'));
  await device.receiveMessage(await sendMessage(colleague, group, 'During the catch-up'));
  await device.forwardAllRequests();

  expect(device.getTexts()).toEqual([...offlineTexts, 'During the catch-up']);
});

it('shows an edit and a deletion whose events were dropped, after reconnecting', async () => {
  const firstMessage = await sendMessage(colleague, group, 'First');
  const secondMessage = await sendMessage(colleague, group, 'Second');
  await device.reconnectToServer();

  await colleague.api.editMessage({ messageId: firstMessage.id, text: 'Edited' });
  await colleague.api.deleteMessage({ messageId: secondMessage.id });
  await device.reconnectToServer();

  expect(device.getMessages()).toMatchObject([{ text: 'Edited' }, { deleted: true }]);
});

it('finds a lost last event of a closed conversation within 60 seconds', async () => {
  await device.restartApp();
  await sendMessage(colleague, group, 'Lost');

  device.clock.advanceTime(60_000);
  await device.forwardAllRequests();

  expect(device.getTexts()).toEqual(['Lost']);
});

it('delivers a file that was attached offline before a restart', async () => {
  await device.enqueueMessage('', [createLocalFile()]);
  await device.takeRequest('uploadFile').reject();

  await device.restartApp();
  await device.reconnectToServer();

  const { messages } = await colleague.api.listMessages({ conversationId: group.id });
  expect(messages).toMatchObject([{ attachments: [{ fileName: 'Contract.pdf' }] }]);
});

it('shows why a file was rejected', async () => {
  await device.enqueueMessage('', [createLocalFile({ fileName: 'Page.html', mimeType: 'text/html' })]);
  await device.forwardAllRequests();

  expect(device.getState().outbox).toMatchObject([{ errorMessage: expect.stringContaining('PDF') }]);
});

it('delivers the text queued after a rejected file', async () => {
  await device.enqueueMessage('', [createLocalFile({ fileName: 'Page.html', mimeType: 'text/html' })]);
  await device.enqueueMessage('After the file');
  await device.forwardAllRequests();

  expect(await listServerTexts()).toEqual(['After the file']);
});

it('clears the badge on another device when a reply to a month-old message is read', async () => {
  server.clock.advanceTime(-30 * 24 * 3_600_000);
  const root = await sendMessage(member, group);
  server.clock.resetTime();
  const reply = await sendReply(colleague, root);
  const otherDevice = new ConnectedDevice(member, group.id);
  const { socket } = await connectSocket(member);
  socket.on('read', (event) => otherDevice.engine.receiveReadEvent(event));
  expect(await member.api.getUnreadCounts({})).toMatchObject({ unreadThreadCount: 1 });

  device.engine.readPositions.markRead(reply, reply.sequenceNumber);
  await device.forwardAllRequests();

  await expect.poll(() => otherDevice.invalidateQueries).toHaveBeenCalled();
  expect(await member.api.getUnreadCounts({})).toMatchObject({ unreadThreadCount: 0 });
});

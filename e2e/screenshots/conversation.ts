import type { MemberActor } from '@paraph/dev/api-actors';
import { createGroup, sendFile, sendMessage } from '@paraph/dev/chat-actors';
import { createJpeg } from '@paraph/dev/fixtures/images';
import { createPdf } from '@paraph/dev/fixtures/pdf';

import { enableAirplaneMode } from '../support/airplane-mode';
import { attachFile, getComposerField, getMessageRows, openMessageMenu, sendText } from '../support/conversation';
import { holdElement } from '../support/gestures';
import { failRequests, holdRequests } from '../support/requests';
import { captureScreen, test } from '../support/screenshot-fixtures';

async function getChatPath(member: MemberActor, title = 'Battery supply deal'): Promise<string> {
  const { items } = await member.api.listConversations({});
  return `/chats/${items.find((conversation) => conversation.title === title)?.id}`;
}

test('conversation and thread', async ({ demo, openPhone }) => {
  const { omar, sofia } = demo.members;
  const phone = await openPhone(omar, await getChatPath(omar));
  await getMessageRows(phone, 'we need 30 days').waitFor();
  await captureScreen(phone, 'conversation', 'default');

  await getComposerField(phone).fill('Over to @');
  await getComposerField(await openPhone(sofia, await getChatPath(sofia))).fill('I');
  await phone.getByRole('button', { name: 'Sofia is typing…' }).waitFor();
  await captureScreen(phone, 'conversation', 'mention');

  await getComposerField(phone).clear();
  await phone.getByRole('button', { name: /\d replies/ }).tap();
  await getMessageRows(phone, '24-month warranty').waitFor();
  await captureScreen(phone, 'thread', 'default');
});

test('message menu', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.members.omar, await getChatPath(demo.members.omar));
  await openMessageMenu(phone, 'can we pay within 15 days');
  await captureScreen(phone, 'message-menu', 'default');

  for (const { state, openLabel, closeLabel } of [
    { state: 'emojis', openLabel: 'More reactions', closeLabel: 'Cancel' },
    { state: 'readers', openLabel: 'Read by', closeLabel: 'Done' },
    { state: 'deletion', openLabel: 'Delete', closeLabel: 'Cancel' },
    { state: 'editing', openLabel: 'Edit', closeLabel: 'Cancel editing' },
  ]) {
    const closeButton = phone.getByRole('button', { name: closeLabel, exact: true });
    await phone.getByRole('button', { name: openLabel, exact: true }).tap();
    await captureScreen(phone, 'message-menu', state);
    await closeButton.tap();
    await closeButton.waitFor({ state: 'detached' });
    await openMessageMenu(phone, 'can we pay within 15 days');
  }
});

test('sending files and voice', async ({ demo, openPhone }) => {
  const phone = await openPhone(demo.members.omar, await getChatPath(demo.members.omar, 'Voltaro Cells'));
  await getMessageRows(phone, 'battery samples').waitFor();
  await captureScreen(phone, 'conversation', 'partner');

  await attachFile(phone, { name: 'Order.pdf', mimeType: 'application/pdf', content: Buffer.from('Not a PDF') });
  await sendText(phone, 'Our first order');
  await phone.getByText('Not sent').waitFor();
  await attachFile(phone, { name: 'Delivery plan.pdf', mimeType: 'application/pdf', content: await createPdf('Plan') });
  await attachFile(phone, { name: 'Dock.jpg', mimeType: 'image/jpeg', content: await createJpeg() });
  await captureScreen(phone, 'conversation', 'rejected');

  await phone.getByRole('button', { name: 'Remove', exact: true }).tap();
  await enableAirplaneMode(phone);
  await sendText(phone, 'Please use dock 2.');
  const touch = await holdElement(phone.getByRole('button', { name: 'Record voice message' }));
  await phone
    .getByRole('timer')
    .filter({ hasNotText: /0:0[01]/ })
    .waitFor();
  await captureScreen(phone, 'conversation', 'recording');
  await touch.release();
  await getMessageRows(phone).getByRole('button', { name: 'Play' }).waitFor();
  await captureScreen(phone, 'conversation', 'offline');
  await openMessageMenu(phone, 'Please use dock 2.');
  await captureScreen(phone, 'message-menu', 'unsent');
});

test('empty conversation and extremes', async ({ demo, openPhone }) => {
  const { ingrid, omar, pawel, viktor } = demo.members;
  const group = await createGroup(omar, [pawel, viktor], 'Customs paperwork for the Gothenburg to Utrecht shipments');
  const phone = await openPhone(omar, `/chats/${group.id}`);
  await phone.getByRole('heading', { name: 'No messages yet' }).waitFor();
  await captureScreen(phone, 'conversation', 'empty');

  const fileName = 'Dangerous goods declaration for lithium batteries, final signed copy.pdf';
  await sendFile(pawel, group, { fileName, content: await createPdf('UN 3480') });
  await sendMessage(viktor, group, 'Track it at https://tracking.voltaro.example/shipments/SE-2027-000184-GOT-UTC');
  await omar.api.deleteMessage({ messageId: (await sendMessage(omar, group)).id });
  await omar.api.editMessage({ messageId: (await sendMessage(omar, group)).id, text: 'Tack så mycket!' });
  await ingrid.api.removeMember({ memberId: pawel.id, successorId: ingrid.id });
  await getComposerField(phone).fill('The broker needs the packing list and the invoice before noon. '.repeat(4));
  await getMessageRows(phone, 'former member').waitFor();
  await captureScreen(phone, 'conversation', 'extremes');
});

test('conversation while loading and after failures', async ({ demo, createPhone }) => {
  const { omar, bram } = demo.members;
  const { id } = await omar.api.openDirectConversation({ memberId: bram.id });
  const phone = await createPhone(omar);
  const stopFailing = await failRequests(phone, 'listMessages');
  const stopHolding = await holdRequests(phone, 'listMessages');
  await phone.goto(`/chats/${id}`);
  await getComposerField(phone).waitFor();
  await captureScreen(phone, 'conversation', 'loading');

  await stopHolding();
  await phone.getByText('Couldn’t load this').waitFor();
  await captureScreen(phone, 'conversation', 'error');

  await stopFailing();
  await phone.getByRole('button', { name: 'Retry' }).tap();
  await phone.getByRole('button', { name: 'Play' }).waitFor();
  await captureScreen(phone, 'conversation', 'direct');

  await phone.goto(`/chats/${crypto.randomUUID()}`);
  await phone.getByText('Not available').waitFor();
  await captureScreen(phone, 'conversation', 'no-access');
});

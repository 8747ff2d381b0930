import { addMember, createWorkspace } from '@paraph/dev/api-actors';
import { createGroup, sendMessage } from '@paraph/dev/chat-actors';

import { getMessageRows, openMessageMenu, sendText } from '../support/conversation';
import { expect, test } from '../support/fixtures';
import { holdElement } from '../support/gestures';
import { limitRecordingDuration } from '../support/recording';

test('acceptance 02: a new group receives a text and a 10-second voice message', async ({ stack, openPhone }) => {
  const sender = await createWorkspace(stack);
  const recipients = [
    await addMember(stack, sender, { displayName: 'Bea Brandt' }),
    await addMember(stack, sender, { displayName: 'Cai Chen' }),
  ];
  const senderPhone = await openPhone(sender, '/chats');

  await senderPhone.getByRole('button', { name: 'New', exact: true }).tap();
  await senderPhone.getByRole('tab', { name: 'Group' }).tap();
  for (const { displayName } of recipients) await senderPhone.getByRole('checkbox', { name: displayName }).tap();
  await senderPhone.getByRole('button', { name: 'Next' }).tap();
  await senderPhone.getByLabel('Group name').fill('Spring launch');
  await senderPhone.getByRole('button', { name: 'Create group' }).tap();
  await sendText(senderPhone, 'The plan is in my voice note');
  await limitRecordingDuration(senderPhone, 10);
  const touch = await holdElement(senderPhone.getByRole('button', { name: 'Record voice message' }));
  await expect(senderPhone.getByRole('timer')).toHaveText('0:10');
  await touch.release();

  for (const recipient of recipients) {
    const phone = await openPhone(recipient, '/chats');
    await phone.getByRole('button', { name: 'Spring launch' }).tap();
    await expect(getMessageRows(phone, 'The plan is in my voice note')).toBeVisible();
    await expect(getMessageRows(phone).getByText('0:10', { exact: true }).first()).toBeVisible();
    await phone.getByRole('button', { name: 'Play' }).tap();
    await expect(phone.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  }
});

test('acceptance 03: a thread lists a reply, and its root shows "1 reply"', async ({ stack, openPhone }) => {
  const author = await createWorkspace(stack);
  const replier = await addMember(stack, author);
  const group = await createGroup(author, [replier]);
  await sendMessage(author, group, 'Who takes the Halden call?');
  const phone = await openPhone(replier, `/chats/${group.id}`);

  await openMessageMenu(phone, 'Who takes the Halden call?');
  await phone.getByRole('button', { name: 'Reply in thread' }).tap();
  await phone.getByRole('heading', { name: 'Thread' }).waitFor();
  await sendText(phone, 'I do');

  await expect(phone.getByRole('heading', { name: '1 reply' })).toBeVisible();
  await expect(getMessageRows(phone, 'I do')).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).tap();
  await expect(getMessageRows(phone, 'Halden call').getByRole('button', { name: '1 reply' })).toBeVisible();
});

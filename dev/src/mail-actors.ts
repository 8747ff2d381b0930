import type { MailItem } from '@paraph/api-schema';

import type { MemberActor } from './api-actors';
import { getMailAccount } from './mail/mail-account';
import { waitUntil } from './wait-until';

/** For a server that runs its jobs: connects a fake account, waits for the sync, and returns the first page. */
export async function connectMailbox(actor: MemberActor, emailAddress = actor.email): Promise<MailItem[]> {
  await actor.api.connectMailbox(getMailAccount(emailAddress));
  await waitUntil(`mailbox ${emailAddress} has synced`, async () => {
    const { mailbox } = await actor.api.getMailbox({});
    return mailbox?.status !== 'syncing';
  });
  return (await actor.api.listMailItems({})).items;
}

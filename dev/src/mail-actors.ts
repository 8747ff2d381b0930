import { setTimeout } from 'node:timers/promises';

import type { MailItem } from '@paraph/api-schema';

import type { MemberActor } from './api-actors';
import { getMailAccount } from './mail/mail-account';

const POLL_INTERVAL_MS = 50;

/** For a server that runs its jobs: connects a fake account, waits for the sync, and returns the first page. */
export async function connectMailbox(actor: MemberActor, emailAddress = actor.email): Promise<MailItem[]> {
  await actor.api.connectMailbox(getMailAccount(emailAddress));
  while ((await actor.api.getMailbox({})).mailbox?.status === 'syncing') await setTimeout(POLL_INTERVAL_MS);
  return (await actor.api.listMailItems({})).items;
}

import { DEFAULT_PAGE_SIZE, MAX_CACHED_MAIL_ITEMS } from '@paraph/api-schema';
import type { ImapFlow, MailboxObject, SearchObject } from 'imapflow';

import { type FetchedMessage, fetchMessages, type MessageFlags } from './fetch-messages';
import { INBOX_PATH, requireImapResult } from '../protocols/imap-session';

/** An empty cache gets one page first, so that the list is readable as early as possible. */
const FIRST_BATCH_SIZE = DEFAULT_PAGE_SIZE;
const BATCH_SIZE = 500;

interface InboxCache {
  uidValidity: number | null;
  syncToken: string | null;
  messages: MessageFlags[];
}

export interface InboxChanges {
  uidValidity: number;
  /** Null until the last batch. */
  syncToken: string | null;
  deletedUids: number[];
  changedFlags: MessageFlags[];
  /** The newest batch of the messages that the cache lacks. */
  newMessages: FetchedMessage[];
  syncedCount: number;
  totalCount: number;
}

/** Returns undefined when `cache.syncToken` shows that nothing has changed. */
export async function readInboxChanges(client: ImapFlow, cache: InboxCache): Promise<InboxChanges | undefined> {
  const inbox = await client.mailboxOpen(INBOX_PATH, { readOnly: true });
  const syncToken = buildSyncToken(inbox);
  if (syncToken !== null && syncToken === cache.syncToken) return undefined;

  const uidValidity = Number(inbox.uidValidity);
  const serverMessages = await listMessageFlags(client, inbox.exists);
  // After a UIDVALIDITY change, a cached UID may name any message.
  const validUids = new Set(uidValidity === cache.uidValidity ? serverMessages.map(({ uid }) => uid) : []);
  const retainedMessages = new Map(
    cache.messages.filter(({ uid }) => validUids.has(uid)).map((flags) => [flags.uid, flags]),
  );

  const missingUids = serverMessages.map(({ uid }) => uid).filter((uid) => !retainedMessages.has(uid));
  const batchUids = missingUids.slice(0, retainedMessages.size === 0 ? FIRST_BATCH_SIZE : BATCH_SIZE);
  const newMessages = await fetchMessages(client, batchUids);
  // A server that lists UIDs and returns none of them would otherwise be asked for the next batch without end.
  const pendingCount = newMessages.length === 0 ? 0 : missingUids.length - batchUids.length;
  const syncedCount = retainedMessages.size + newMessages.length;

  return {
    uidValidity,
    syncToken: newMessages.length === missingUids.length ? syncToken : null,
    deletedUids: cache.messages.map(({ uid }) => uid).filter((uid) => !retainedMessages.has(uid)),
    changedFlags: serverMessages.filter((flags) => hasChangedFlags(retainedMessages.get(flags.uid), flags)),
    newMessages,
    syncedCount,
    totalCount: syncedCount + pendingCount,
  };
}

/** Without CONDSTORE's HIGHESTMODSEQ, a change of flags leaves the inbox's counters as they were. */
function buildSyncToken({ uidValidity, uidNext, exists, highestModseq }: MailboxObject): string | null {
  return highestModseq ? [uidValidity, uidNext, exists, highestModseq].join(':') : null;
}

/** Newest first. Three searches transfer far less than fetching the flags of every message. */
async function listMessageFlags(client: ImapFlow, messageCount: number): Promise<MessageFlags[]> {
  if (messageCount === 0) return [];
  const seq = `${Math.max(messageCount - MAX_CACHED_MAIL_ITEMS, 0) + 1}:*`;
  const searchUids = async (criteria: SearchObject) =>
    requireImapResult('SEARCH', await client.search({ seq, ...criteria }, { uid: true }));

  const uids = await searchUids({ deleted: false });
  const unreadUids = new Set(await searchUids({ seen: false }));
  const answeredUids = new Set(await searchUids({ answered: true }));
  return uids
    .toSorted((first, second) => second - first)
    .slice(0, MAX_CACHED_MAIL_ITEMS)
    .map((uid) => ({ uid, isRead: !unreadUids.has(uid), isAnswered: answeredUids.has(uid) }));
}

function hasChangedFlags(cachedFlags: MessageFlags | undefined, { isRead, isAnswered }: MessageFlags): boolean {
  return cachedFlags !== undefined && (cachedFlags.isRead !== isRead || cachedFlags.isAnswered !== isAnswered);
}

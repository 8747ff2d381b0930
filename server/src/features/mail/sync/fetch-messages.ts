import type { FetchMessageObject, ImapFlow, MessageStructureObject } from 'imapflow';

import { ANSWERED_FLAG, SEEN_FLAG } from '../protocols/imap-session';

/** Enough for the headers, a newsletter's style sheet and the start of its text. */
const SOURCE_PREFIX_BYTES = 48 * 1024;

const FETCH_QUERY = {
  flags: true,
  internalDate: true,
  size: true,
  bodyStructure: true,
  source: { maxLength: SOURCE_PREFIX_BYTES },
};

export interface MessageFlags {
  uid: number;
  isRead: boolean;
  isAnswered: boolean;
}

export interface FetchedMessage extends MessageFlags {
  /** The server's INTERNALDATE, or the Unix epoch when that is missing or invalid. */
  receivedAt: Date;
  sizeBytes: number;
  fileNames: string[];
  sourcePrefix: Uint8Array;
}

/** Leaves out a message that has been expunged since `uids` was read. */
export async function fetchMessages(client: ImapFlow, uids: number[]): Promise<FetchedMessage[]> {
  if (uids.length === 0) return [];
  const pendingUids = new Set(uids);
  const messages: FetchedMessage[] = [];
  for await (const message of client.fetch(uids, FETCH_QUERY, { uid: true })) {
    // A server may add unsolicited FETCH responses, which have no source.
    if (message.source && pendingUids.delete(message.uid)) messages.push(convertMessage(message, message.source));
  }
  return messages;
}

function convertMessage(message: FetchMessageObject, source: Buffer): FetchedMessage {
  const { uid, flags = new Set(), internalDate, size = source.length, bodyStructure } = message;
  return {
    uid,
    isRead: flags.has(SEEN_FLAG),
    isAnswered: flags.has(ANSWERED_FLAG),
    receivedAt: internalDate instanceof Date && internalDate.getTime() >= 0 ? internalDate : new Date(0),
    sizeBytes: size,
    fileNames: bodyStructure ? listFileNames(bodyStructure) : [],
    sourcePrefix: new Uint8Array(source.subarray(0, SOURCE_PREFIX_BYTES)),
  };
}

function listFileNames(part: MessageStructureObject): string[] {
  if (part.type.startsWith('multipart/')) return (part.childNodes ?? []).flatMap(listFileNames);
  const fileName = part.dispositionParameters?.filename ?? part.parameters?.name;
  if (part.disposition === 'attachment') return [fileName ?? ''];
  const isInlineImage = part.type.startsWith('image/') && part.id !== undefined;
  return fileName && !isInlineImage ? [fileName] : [];
}

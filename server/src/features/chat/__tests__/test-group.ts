import type { Conversation, Message, MessagePage } from '@paraph/api-schema';
import { addMember, createWorkspace, type MemberActor, type ServerHandle } from '@paraph/dev/api-actors';
import { createGroup } from '@paraph/dev/chat-actors';

export interface TestGroup {
  /** The workspace's admin, named Ada Admin. */
  author: MemberActor;
  /** An employee named Rita Reader. */
  reader: MemberActor;
  group: Conversation;
  conversationId: string;
}

/** Creates a workspace whose two members share one group. */
export async function createTestGroup(server: ServerHandle): Promise<TestGroup> {
  const author = await createWorkspace(server);
  const reader = await addMember(server, author, { displayName: 'Rita Reader' });
  const group = await createGroup(author, [reader]);
  return { author, reader, group, conversationId: group.id };
}

export async function addPartner(server: ServerHandle, admin: MemberActor, group: Conversation): Promise<MemberActor> {
  const partner = await addMember(server, admin, { role: 'partner', displayName: 'Pia Partner' });
  await admin.api.addGroupMembers({ conversationId: group.id, memberIds: [partner.id] });
  return partner;
}

export function getTexts(source: Message[] | Pick<MessagePage, 'messages'>): string[] {
  return (Array.isArray(source) ? source : source.messages).map(({ text }) => text);
}

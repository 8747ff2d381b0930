import { addMember, createWorkspace, type MemberActor } from '@paraph/dev/api-actors';
import type { TestServer } from '@paraph/dev/testing/test-server';

import { createNotifications, type NotificationDraft } from '../create-notifications';

export async function createMemberPair(server: TestServer) {
  const admin = await createWorkspace(server);
  return { admin, recipient: await addMember(server, admin) };
}

export function buildDraft(recipient: MemberActor, overrides: Partial<NotificationDraft> = {}): NotificationDraft {
  return {
    type: 'document_approved',
    recipientIds: [recipient.id],
    actorId: null,
    recordId: crypto.randomUUID(),
    subject: 'Supply agreement',
    path: '/documents/1',
    ...overrides,
  };
}

export function storeDrafts({ services }: TestServer, ...drafts: NotificationDraft[]) {
  return services.database.runTransaction((transaction) => createNotifications(services, transaction, drafts));
}

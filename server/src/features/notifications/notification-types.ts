import type { NotificationCategory, NotificationType } from '@paraph/api-schema';

interface NotificationDefinition {
  category: NotificationCategory;
  /** The title when no member acted. */
  title: string;
  /** Follows the actor's name. Without it, `title` is always used. */
  predicate?: string;
}

export const NOTIFICATION_DEFINITIONS: Record<NotificationType, NotificationDefinition> = {
  approval_requested: { category: 'approvals', title: 'Your approval is needed', predicate: 'needs your approval' },
  approval_reminder: {
    category: 'approvals',
    title: 'Still waiting for your approval',
    predicate: 'is waiting for your approval',
  },
  document_returned: {
    category: 'documents',
    title: 'Your document was returned',
    predicate: 'returned your document',
  },
  document_rejected: {
    category: 'documents',
    title: 'Your document was rejected',
    predicate: 'rejected your document',
  },
  document_approved: { category: 'documents', title: 'Your document is approved' },
  document_registered: {
    category: 'documents',
    title: 'A document was registered for you',
    predicate: 'registered a document for you',
  },
  document_reminder: {
    category: 'documents',
    title: 'Your document is waiting for you',
    predicate: 'is waiting for your document',
  },
  signature_requested: { category: 'signatures', title: 'Your signature is needed', predicate: 'asked you to sign' },
  signature_reminder: {
    category: 'signatures',
    title: 'Still waiting for your signature',
    predicate: 'is waiting for your signature',
  },
  signature_declined: { category: 'signatures', title: 'A signer declined', predicate: 'declined to sign' },
  signature_completed: { category: 'signatures', title: 'Everyone has signed' },
  task_assigned: { category: 'tasks', title: 'You have a new task', predicate: 'gave you a task' },
  task_completed: { category: 'tasks', title: 'Your assignment is done', predicate: 'completed your assignment' },
  task_due: { category: 'tasks', title: 'Due today' },
  task_reminder: { category: 'tasks', title: 'A task is waiting for you', predicate: 'is waiting for a task' },
  mention: { category: 'mentions', title: 'You were mentioned', predicate: 'mentioned you' },
  direct_message: { category: 'direct_messages', title: 'You have a new message', predicate: 'sent you a message' },
};

export function formatNotificationTitle(type: NotificationType, actorName: string | null): string {
  const { title, predicate } = NOTIFICATION_DEFINITIONS[type];
  return actorName && predicate ? `${actorName} ${predicate}` : title;
}

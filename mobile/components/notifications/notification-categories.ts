import type { MemberAccessLevel, NotificationCategory } from '@paraph/api-schema';

interface CategoryPresentation {
  title: string;
  accessLevel: MemberAccessLevel;
}

export const CATEGORY_PRESENTATIONS: Record<NotificationCategory, CategoryPresentation> = {
  approvals: { title: 'My turn to approve', accessLevel: 'staff' },
  documents: { title: 'Decisions on my documents', accessLevel: 'staff' },
  signatures: { title: 'Signatures', accessLevel: 'member' },
  tasks: { title: 'Tasks and assignments', accessLevel: 'staff' },
  mentions: { title: 'Mentions', accessLevel: 'member' },
  direct_messages: { title: 'Direct messages', accessLevel: 'member' },
};

import type { Member, Role } from '@paraph/api-schema';

import { Avatar } from '@/components/ui/avatar';
import type { Option } from '@/components/ui/option';
import { useMemberDirectory } from '@/hooks/use-members';
import { ROLE_LABELS } from '@/lib/members/member-directory';

export const ROLE_OPTIONS: Option<Role>[] = [
  { value: 'employee', label: ROLE_LABELS.employee, description: 'Chats, approves and signs' },
  { value: 'manager', label: ROLE_LABELS.manager, description: 'Also sees their team’s work' },
  { value: 'admin', label: ROLE_LABELS.admin, description: 'Also manages members and settings' },
  { value: 'partner', label: ROLE_LABELS.partner, description: 'A guest who sees only their own chats' },
];

/** Options for a `SelectField` or `PickerSheet`, whose values are member ids. */
export function useMemberOptions(isEligible: (member: Member) => boolean): Option[] {
  const members = [...useMemberDirectory().values()];
  return members.filter(isEligible).map((member) => ({
    value: member.id,
    label: member.displayName,
    description: member.email,
    leading: <Avatar name={member.displayName} />,
  }));
}

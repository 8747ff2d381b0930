import type { ApiClient, Member, Role } from '@paraph/api-schema';

import { fetchAllPages } from '@/lib/queries/fetch-all-pages';

export const ROLE_LABELS: Record<Role, string> = {
  employee: 'Employee',
  manager: 'Manager',
  admin: 'Admin',
  partner: 'Partner',
};

/** Returns every member that the user may see, sorted by name. */
export async function fetchAllMembers(api: Pick<ApiClient, 'listMembers'>): Promise<Member[]> {
  const members = await fetchAllPages(api.listMembers);
  const collator = new Intl.Collator();
  return members.sort((first, second) => collator.compare(first.displayName, second.displayName));
}

export function isActiveStaff(member: Member): boolean {
  return member.status === 'active' && member.role !== 'partner';
}

export function formatMemberName(member: Member | undefined): string {
  if (!member) return 'Member';
  return member.status === 'removed' ? `${member.displayName} (former member)` : member.displayName;
}

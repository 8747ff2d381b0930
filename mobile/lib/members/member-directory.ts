import { type ApiClient, MAX_PAGE_SIZE, type Member, type Role } from '@paraph/api-schema';

export const ROLE_LABELS: Record<Role, string> = {
  employee: 'Employee',
  manager: 'Manager',
  admin: 'Admin',
  partner: 'Partner',
};

/** Returns every member that the user may see, sorted by name. */
export async function fetchAllMembers(api: Pick<ApiClient, 'listMembers'>): Promise<Member[]> {
  const members: Member[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.listMembers({ cursor, limit: MAX_PAGE_SIZE });
    members.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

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

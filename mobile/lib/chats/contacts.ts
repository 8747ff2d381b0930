import type { Member } from '@paraph/api-schema';

import { joinDetails, matchesQuery } from '@/lib/format/text';

/** Returns the invited and active members who match `searchText`: colleagues first, then partners. */
export function selectContacts(members: Member[], excludedIds: string[], searchText: string): Member[] {
  const excludedIdSet = new Set(excludedIds);
  const contacts = members.filter(
    ({ id, status, displayName, email }) =>
      status !== 'removed' && !excludedIdSet.has(id) && matchesQuery(`${displayName} ${email}`, searchText),
  );
  return [...contacts.filter(({ role }) => role !== 'partner'), ...contacts.filter(({ role }) => role === 'partner')];
}

export function describeContact({ status, email }: Member): string {
  return joinDetails(status === 'invited' && 'Invited', email);
}

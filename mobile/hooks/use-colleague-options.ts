import { useMemberOptions } from '@/components/members/member-options';
import type { Option } from '@/components/ui/option';
import { isActiveStaff } from '@/lib/members/member-directory';

import { useCurrentMember } from './use-workspace';

/** The active staff, without the current member and `excludedIds`. */
export function useColleagueOptions(excludedIds: string[] = []): Option[] {
  const currentMember = useCurrentMember();
  return useMemberOptions(
    (member) => isActiveStaff(member) && member.id !== currentMember.id && !excludedIds.includes(member.id),
  );
}

import type { Member } from '@paraph/api-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { fetchAllMembers } from '@/lib/members/member-directory';

import { useWorkspaceRuntime } from './use-workspace';

/** Every member that the user may see, by id and in name order. It includes invited and removed members. */
export type MemberDirectory = ReadonlyMap<string, Member>;

export const MemberDirectoryContext = createContext<MemberDirectory>(new Map());

export function useMembersQuery(): UseQueryResult<Member[]> {
  const { api } = useWorkspaceRuntime();
  return useQuery({ queryKey: ['listMembers', 'all'], queryFn: () => fetchAllMembers(api) });
}

export function useMemberDirectory(): MemberDirectory {
  return use(MemberDirectoryContext);
}

export function useMember(memberId: string | null | undefined): Member | undefined {
  const directory = useMemberDirectory();
  return memberId ? directory.get(memberId) : undefined;
}

import type { Member } from '@paraph/api-schema';
import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { QueryState } from '@/components/ui/query-view';
import { fetchAllMembers } from '@/lib/members/member-directory';

import { useQueryState } from './use-query-state';
import { useWorkspaceRuntime } from './use-workspace';

/** Every member that the user may see, by id and in name order. It includes invited and removed members. */
export type MemberDirectory = ReadonlyMap<string, Member>;

export const MemberDirectoryContext = createContext<MemberDirectory>(new Map());

export function useMembersQuery(): QueryState<Member[]> {
  const { api } = useWorkspaceRuntime();
  const queryKey = ['listMembers', 'all'];
  const result = useQuery({ queryKey, queryFn: () => fetchAllMembers(api) });
  return useQueryState(queryKey, result);
}

export function useMemberDirectory(): MemberDirectory {
  return use(MemberDirectoryContext);
}

export function useMember(memberId: string | null | undefined): Member | undefined {
  const directory = useMemberDirectory();
  return memberId ? directory.get(memberId) : undefined;
}

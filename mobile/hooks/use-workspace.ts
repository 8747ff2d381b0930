import { hasAccess, type Member, type MemberAccessLevel, type Membership, type Workspace } from '@paraph/api-schema';
import { type Context, createContext, use } from 'react';

import type { WorkspaceRuntime } from '@/lib/session/workspace-runtime';

export const WorkspaceRuntimeContext = createContext<WorkspaceRuntime | null>(null);
export const MembershipContext = createContext<Membership | null>(null);

/** The same object for as long as the workspace is open. */
export function useWorkspaceRuntime(): WorkspaceRuntime {
  return useWorkspaceContext(WorkspaceRuntimeContext);
}

export function useCurrentWorkspace(): Workspace {
  return useWorkspaceContext(MembershipContext).workspace;
}

export function useCurrentMember(): Member {
  return useWorkspaceContext(MembershipContext).member;
}

export function useHasAccess(accessLevel: MemberAccessLevel): boolean {
  return hasAccess(useCurrentMember().role, accessLevel);
}

function useWorkspaceContext<TValue>(context: Context<TValue | null>): TValue {
  const value = use(context);
  if (!value) throw new Error('A workspace hook was called outside WorkspaceProvider');
  return value;
}

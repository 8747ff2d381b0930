import { type ApiClient, type ApiConnection, createApiClient } from '@paraph/api-schema';
import type { QueryClient } from '@tanstack/query-core';

import { createQueryClient } from '@/lib/queries/query-client';
import { createWorkspaceSocket, type WorkspaceSocket } from '@/lib/realtime/workspace-socket';
import type { Scope } from '@/lib/storage/scopes';

/** The services of one open workspace. Switching workspaces replaces all of them. */
export interface WorkspaceRuntime extends Scope {
  api: ApiClient;
  connection: ApiConnection;
  queryClient: QueryClient;
  socket: WorkspaceSocket;
}

export function createWorkspaceRuntime(connection: ApiConnection, scope: Scope): WorkspaceRuntime {
  return {
    ...scope,
    connection,
    api: createApiClient(connection),
    queryClient: createQueryClient(scope.cache),
    socket: createWorkspaceSocket(connection),
  };
}

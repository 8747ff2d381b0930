import { parseConfiguration } from '@paraph/server/configuration';
import type { ServerDependencies } from '@paraph/server/create-server';
import { createDependencies } from '@paraph/server/start-server';

export const FILE_WORKER_URL = new URL('./file-worker.mjs', import.meta.url);

const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Paraph <paraph@paraph.example>',
  SECRET_KEY: '0'.repeat(64),
  WORKSPACE_CREATOR_EMAILS: '*',
};

/** The production dependencies, run from source. `environment` adds to and overrides the development defaults. */
export function createDevDependencies(environment: Record<string, string | undefined>): Promise<ServerDependencies> {
  const configuration = parseConfiguration({ ...DEV_ENVIRONMENT, ...environment });
  return createDependencies(configuration, FILE_WORKER_URL);
}

import { parseConfiguration } from '@paraph/server/configuration';
import type { ServerDependencies } from '@paraph/server/create-server';
import { createFileProcessor } from '@paraph/server/infrastructure/file-processing/file-processor';
import { createDependencies } from '@paraph/server/start-server';

export const FILE_WORKER_URL = new URL('./file-worker.mjs', import.meta.url);

const DEV_ENVIRONMENT = {
  MAIL_FROM: 'Paraph <paraph@paraph.example>',
  SECRET_KEY: '0'.repeat(64),
  WORKSPACE_CREATOR_EMAILS: '*',
};

// A file worker takes seconds to load from source, so the servers of one process share theirs. Idle workers do not
// keep the process alive.
const { runOperation } = createFileProcessor(FILE_WORKER_URL);

/** The production dependencies, run from source. `environment` adds to and overrides the development defaults. */
export async function createDevDependencies(
  environment: Record<string, string | undefined>,
): Promise<ServerDependencies> {
  const configuration = parseConfiguration({ ...DEV_ENVIRONMENT, ...environment });
  const dependencies = await createDependencies(configuration, FILE_WORKER_URL);
  return { ...dependencies, fileProcessor: { ...dependencies.fileProcessor, runOperation } };
}

import { once } from 'node:events';

import { ConfigurationError, parseConfiguration } from './configuration';
import { createDependencies, startServer } from './start-server';

async function main(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const dependencies = await createDependencies(configuration, new URL('./file-worker.js', import.meta.url));
  const { logger } = dependencies;
  // graphile-worker does not catch a failure to save a job's result, so a database restart would end the process.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'unhandled promise rejection'));

  const server = await startServer(dependencies);
  logger.info({ host: configuration.HOST, port: server.port }, 'server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  logger.info('server stopping');
  setTimeout(() => {
    logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_SECONDS ${configuration.SHUTDOWN_TIMEOUT_SECONDS}`);
    process.exit(1);
  }, configuration.SHUTDOWN_TIMEOUT_SECONDS * 1000).unref();
  await server.stop();
  logger.info('server stopped');
}

try {
  await main();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}

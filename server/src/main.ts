import { once } from 'node:events';

import { ConfigurationError, parseConfiguration } from './configuration';
import { createDependencies, startServer } from './start-server';

async function main(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const dependencies = createDependencies(configuration, new URL('./file-worker.js', import.meta.url));
  const server = await startServer(dependencies);
  dependencies.logger.info({ host: configuration.HOST, port: server.port }, 'server listening');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.stop();
  dependencies.logger.info('server stopped');
}

try {
  await main();
} catch (error) {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exit(1);
}

import { createPostgresCluster } from './postgres-cluster';

/** Points `createDeployment` at a cluster of the suite's own. */
export default async function startSharedCluster(): Promise<() => Promise<void>> {
  const cluster = await createPostgresCluster();
  process.env.DATABASE_URL = cluster.url;
  return () => cluster.close();
}

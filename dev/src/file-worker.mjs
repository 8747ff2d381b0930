// Node 20 does not pass tsx's loader on to worker threads, so each thread registers it before it loads TypeScript.
import { register } from 'tsx/esm/api';

register();

const fileWorker = await import('@paraph/server/file-worker');
export default fileWorker.default;

// A worker process does not inherit tsx's loader, so it registers it before it loads TypeScript.
import { register } from 'tsx/esm/api';

register();

await import('@paraph/server/file-worker');

import type { Route } from './http/route';
import type { JobHandler } from './jobs/job';
import type { SocketHandler } from './realtime/socket-handler';

/** The entry points of one directory in `features/`. */
export interface Feature {
  routes: Route[];
  socketHandlers?: SocketHandler[];
  jobHandlers?: JobHandler[];
}

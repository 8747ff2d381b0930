import { messageLinkEndpoints } from './message-links';
import { processReadEndpoints } from './read-endpoints';
import { processWriteEndpoints } from './write-endpoints';

export * from './forms';
export * from './message-links';
export * from './process';
export * from './read-endpoints';
export * from './write-endpoints';

export const processEndpoints = { ...processReadEndpoints, ...processWriteEndpoints, ...messageLinkEndpoints };

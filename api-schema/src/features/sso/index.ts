import { signOnFlowEndpoints } from './flow';
import { signOnProviderEndpoints } from './provider';

export * from './flow';
export * from './provider';

export const ssoEndpoints = { ...signOnFlowEndpoints, ...signOnProviderEndpoints };

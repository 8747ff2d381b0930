import type { Agent } from '../agent';

export const runHrAgent: Agent = () => Promise.reject(new Error('agent hr is not implemented'));

import type { Agent } from '../agent';

export const runRecordsAgent: Agent = () => Promise.reject(new Error('agent records is not implemented'));

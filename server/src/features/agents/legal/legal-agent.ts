import type { Agent } from '../agent';

export const runLegalAgent: Agent = () => Promise.reject(new Error('agent legal is not implemented'));

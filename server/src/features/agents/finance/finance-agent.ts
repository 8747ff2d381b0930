import type { Agent } from '../agent';

export const runFinanceAgent: Agent = () => Promise.reject(new Error('agent finance is not implemented'));

export const chatEndpoints = {};
export interface ChatClientEvents {}
export interface ChatServerEvents {}

export const documentEndpoints = {};
export interface DocumentServerEvents {}

export const processEndpoints = {};

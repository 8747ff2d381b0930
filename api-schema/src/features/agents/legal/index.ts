export const legalEndpoints = {};

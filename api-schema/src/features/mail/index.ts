export const mailEndpoints = {};

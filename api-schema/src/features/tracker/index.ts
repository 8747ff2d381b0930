export const trackerEndpoints = {};

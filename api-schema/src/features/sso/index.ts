export const ssoEndpoints = {};

export const inboxEndpoints = {};

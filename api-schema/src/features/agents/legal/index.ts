export * from './clause-categories';

export const legalEndpoints = {};

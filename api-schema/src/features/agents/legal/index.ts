import { documentReviewEndpoints } from './document-reviews';
import { policyEndpoints } from './policy-endpoints';

export * from './clause-categories';
export * from './document-reviews';
export * from './duration';
export * from './jurisdictions';
export * from './policy';
export * from './policy-rule';

export const legalEndpoints = { ...policyEndpoints, ...documentReviewEndpoints };

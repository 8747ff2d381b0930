import { endpoints } from '@paraph/api-schema';

import { defineRoute, type Route } from '#infrastructure/http/route';

import { deletePolicy, setPolicyActive } from './change-policy';
import { createPolicy } from './create-policy';
import { getPolicy, listPolicies } from './policy-queries';
import { createPolicyRule, deletePolicyRule, updatePolicyRule } from './policy-rules';
import { listApprovalRisks, listDocumentReviews } from '../legal/document-reviews';

export const legalRoutes: Route[] = [
  defineRoute(endpoints.listPolicies, listPolicies),
  defineRoute(endpoints.getPolicy, getPolicy),
  defineRoute(endpoints.createPolicy, createPolicy),
  defineRoute(endpoints.setPolicyActive, setPolicyActive),
  defineRoute(endpoints.deletePolicy, deletePolicy),
  defineRoute(endpoints.createPolicyRule, createPolicyRule),
  defineRoute(endpoints.updatePolicyRule, updatePolicyRule),
  defineRoute(endpoints.deletePolicyRule, deletePolicyRule),
  defineRoute(endpoints.listDocumentReviews, listDocumentReviews),
  defineRoute(endpoints.listApprovalRisks, listApprovalRisks),
];

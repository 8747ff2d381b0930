import type { ClauseCategory } from '@paraph/api-schema';

import { ANTI_ASSIGNMENT, CHANGE_OF_CONTROL } from './assignment';
import { AUDIT_RIGHTS, INSURANCE, WARRANTY_DURATION } from './assurance';
import { MINIMUM_COMMITMENT, MOST_FAVORED_NATION, PAYMENT_TERMS } from './commercial';
import { GOVERNING_LAW } from './governing-law';
import { CONFIDENTIALITY, DATA_PROTECTION } from './information';
import { IP_ASSIGNMENT } from './intellectual-property';
import { LIABILITY_CAP, UNCAPPED_LIABILITY } from './liability';
import { INDEMNITY, LIQUIDATED_DAMAGES } from './remedies';
import { EMPLOYEE_NON_SOLICITATION, EXCLUSIVITY, NON_COMPETE } from './restrictions';
import { RENEWAL_NOTICE, RENEWAL_TERM, TERMINATION_FOR_CONVENIENCE } from './term';
import type { ClausePattern } from '../clause-pattern';

export const CLAUSE_PATTERNS: Record<ClauseCategory, ClausePattern> = {
  anti_assignment: ANTI_ASSIGNMENT,
  audit_rights: AUDIT_RIGHTS,
  change_of_control: CHANGE_OF_CONTROL,
  confidentiality: CONFIDENTIALITY,
  data_protection: DATA_PROTECTION,
  employee_non_solicitation: EMPLOYEE_NON_SOLICITATION,
  exclusivity: EXCLUSIVITY,
  governing_law: GOVERNING_LAW,
  indemnity: INDEMNITY,
  insurance: INSURANCE,
  ip_assignment: IP_ASSIGNMENT,
  liability_cap: LIABILITY_CAP,
  liquidated_damages: LIQUIDATED_DAMAGES,
  minimum_commitment: MINIMUM_COMMITMENT,
  most_favored_nation: MOST_FAVORED_NATION,
  non_compete: NON_COMPETE,
  payment_terms: PAYMENT_TERMS,
  renewal_notice: RENEWAL_NOTICE,
  renewal_term: RENEWAL_TERM,
  termination_for_convenience: TERMINATION_FOR_CONVENIENCE,
  uncapped_liability: UNCAPPED_LIABILITY,
  warranty_duration: WARRANTY_DURATION,
};

import type { ClauseCategory } from '@paraph/api-schema';

import { compilePhrases } from '../values/phrases';

/** How a policy refers to a category of clause. */
interface Topic {
  /** Names the clause, which the policy can require, prohibit or limit. */
  name: RegExp;
  /** Tells which clause a limit is for, but is too general to require or prohibit it. */
  limitName?: RegExp;
  /** Prohibiting this requires the clause, and requiring this prohibits it. */
  oppositeName?: RegExp;
  /** No company bans the clause, so a prohibition that names it is about something else. */
  isNeverProhibited?: boolean;
  /** How to read a value that has no comparison. Without it, the value is both minimum and maximum. */
  defaultBound?: 'minimum' | 'maximum';
}

export const TOPICS: Record<ClauseCategory, Topic> = {
  governing_law: {
    name: compilePhrases(/(?:governing|choice[- ]of)[- ]laws?/),
    limitName: compilePhrases(/laws?|jurisdictions?/),
    isNeverProhibited: true,
  },
  renewal_term: {
    name: compilePhrases(
      /(?:auto(?:matic(?:ally)?)?|tacit(?:ly)?|silent(?:ly)?)[- ]?(?:be )?(?:renew|exten|roll)[a-z]*|evergreen/,
      /(?:renew|extend|roll)[a-z]*(?: over)? (?:automatically|tacitly|(?:by )?(?:itself|themselves)|on (?:its|their) own)/,
    ),
    limitName: compilePhrases(/renew[a-z]*|extensions?/),
    defaultBound: 'maximum',
  },
  renewal_notice: {
    name: compilePhrases(/(?:non-)?renewal notice|notice (?:period )?(?:of|for|to)(?: [a-z]+){0,2} (?:non-)?renewal/),
    isNeverProhibited: true,
    defaultBound: 'maximum',
  },
  termination_for_convenience: {
    name: compilePhrases(
      /(?:terminat[a-z]+|cancel[a-z]*|exit|end|leave|walk away)(?: [a-z]+){0,5} (?:for convenience|without (?:cause|(?:giving )?(?:a )?reasons?)|for any reason|at (?:will|any time)|early)/,
      /(?:break|exit) (?:clause|right|option)s?/,
    ),
    limitName: compilePhrases(/terminat(?:e|ion)|cancel(?:lation)?/),
    defaultBound: 'maximum',
  },
  liability_cap: {
    name: compilePhrases(
      /liability (?:cap|limit)s?|(?:cap(?:ped)?|limit(?:ation)?)s?(?: o[fn])?(?: (?:our|its|the|total|[a-z]+'s)){0,3} liability/,
      /liability(?: [a-z']+){0,7} (?:capped|limited)/,
    ),
    limitName: compilePhrases(/liability(?! (?:insurance|cover))|cap/),
    defaultBound: 'maximum',
  },
  uncapped_liability: {
    name: compilePhrases(
      /(?:unlimited|uncapped|open-ended)(?: [a-z]+){0,2}? (?:liabilit|indemnit)(?:y|ies)/,
      /liability(?: [a-z']+){0,7} (?:unlimited|uncapped)/,
    ),
  },
  liquidated_damages: {
    name: compilePhrases(
      /liquidated damages|(?<!without |with no )penalt(?:y|ies)|(?:termination|cancellation|exit) (?:fee|charge)s?/,
    ),
    defaultBound: 'maximum',
  },
  indemnity: {
    name: compilePhrases(/(?<!professional )indemni(?:ty|ties|fy|fication)|hold[- ]harmless/),
    defaultBound: 'maximum',
  },
  insurance: {
    name: compilePhrases(/insurance|insured|(?:liability|indemnity) cover(?:age)?/),
    limitName: compilePhrases(/(?:public|product|general|professional) (?:liability|indemnity)/),
    isNeverProhibited: true,
    defaultBound: 'minimum',
  },
  warranty_duration: {
    name: compilePhrases(/warrant(?:y|ies|ed)?/),
    limitName: compilePhrases(/guarantee[ds]?/),
    isNeverProhibited: true,
    defaultBound: 'minimum',
  },
  non_compete: {
    name: compilePhrases(
      /non-?compet[a-z]+|not to compete|(?:restrict|limit|prevent|stop)[a-z]*(?: [a-z']+){0,4} compet(?:e|ing)/,
    ),
    defaultBound: 'maximum',
  },
  exclusivity: {
    name: compilePhrases(
      /exclusivity|exclusive(?:ly)?(?! (?:jurisdiction|remed|of))|(?:sole|single)[- ](?:source|supplier)/,
    ),
    oppositeName: compilePhrases(/non-?exclusive(?! jurisdiction)/),
    defaultBound: 'maximum',
  },
  employee_non_solicitation: {
    name: compilePhrases(/non?-?solicit[a-z]*|no[- ](?:hire|poach(?:ing)?)/),
    oppositeName: compilePhrases(/(?:solicit|poach)(?: [a-z']+){0,3} (?:staff|employees)/),
    defaultBound: 'maximum',
  },
  anti_assignment: {
    name: compilePhrases(
      /(?:anti|non?)-assignment|(?:restriction|ban|prohibition)s? o[fn] assignment|assignment (?:restriction|clause)s?/,
      /consent (?:to|for|before) (?:any )?assign[a-z]+/,
    ),
    oppositeName: compilePhrases(
      /(?:assign|transfer) (?:the|a|any|their|its) (?:contract|agreement|rights)|assign(?:ed|able)? without|assignment(?! of i)/,
    ),
  },
  change_of_control: { name: compilePhrases(/change[- ](?:of|in)[- ](?:control|ownership)/) },
  ip_assignment: {
    name: compilePhrases(
      /(?:assign|transfer|giv|sign)[a-z]*(?: (?:away|of|over|ownership|all|any|our|the|company|[a-z]+'s)){0,5} (?:intellectual property|ipr?)/,
      /(?:intellectual property|ipr?)(?: [a-z']+){0,9} (?:assign(?:ment|ed)s?|transfer(?:red|s)?|vests?|belongs?|owned)/,
    ),
  },
  payment_terms: {
    name: compilePhrases(/payment (?:term|period)s?|terms of payment/),
    limitName: compilePhrases(/pay(?:s|able|ments?)?|paid|invoices?|net/),
    isNeverProhibited: true,
  },
  minimum_commitment: {
    name: compilePhrases(
      /minimum[- ](?:annual |yearly )?(?:purchase|order|spend|volume|commitment|quantit)[a-z]*/,
      /take[- ]or[- ]pay|(?:volume|purchase|spend) commitments?/,
    ),
    defaultBound: 'maximum',
  },
  most_favored_nation: {
    name: compilePhrases(/most[- ]favou?red|mfn|price parity|best[- ]price (?:clause|guarantee)s?/),
  },
  audit_rights: { name: compilePhrases(/audit (?:right|clause|provision)s?|(?:to|of) audit|^audits?/) },
  confidentiality: {
    name: compilePhrases(/confidentiality|non-disclosure|ndas?/),
    limitName: compilePhrases(/confidential/),
    isNeverProhibited: true,
    defaultBound: 'minimum',
  },
  data_protection: {
    name: compilePhrases(/data[- ](?:protection|processing|privacy)(?! officer)|gdpr|dpa/),
    isNeverProhibited: true,
  },
};

/** Subjects that have durations and amounts of their own, but no category. */
export const UNCATEGORIZED_TOPIC = compilePhrases(
  /interest|late[- ]payments?|(?:advance|up-?front) payments?|prepayments?|deposits?|prices?|disputes?|disputed/,
  /(?<!(?:after|of) the )(?:initial|contract|total|fixed) (?:term|length|duration)s?|^term/,
  /(?:contract|agreement)s? (?:must|should|may|shall) (?:not |never )?(?:run|last|exceed)/,
  /cure|remed(?:y|ied)|breach(?:es)?|repair(?:s|ed)?/,
);

import type { ClauseCategory, Quantity } from '@paraph/api-schema';

import { createDuration, NOTICE_CONTEXT } from '../values/durations';
import type { MentionContext } from '../values/mention';

/** Tells the value of a clause from the other durations and amounts in its sentences. */
interface ValuePattern {
  /** The value has this context. */
  context?: MentionContext;
  /** A value with one of these contexts is about something else. */
  excludedContexts?: MentionContext[];
  /** Wording that stands for a value, used when the clauses state none. */
  impliedValues?: [RegExp, Quantity][];
  /** Lesser values are for side issues, such as a second kind of insurance. */
  usesGreatestValue?: boolean;
}

const DEADLINE_CONTEXT: MentionContext = { before: /\b(?:within|later than) $/i };
const RESTRICTION: ValuePattern = {
  excludedContexts: [NOTICE_CONTEXT, DEADLINE_CONTEXT, { before: /\b(?:preceding|previous|prior|last) $/i }],
};

export const VALUE_PATTERNS: Partial<Record<ClauseCategory, ValuePattern>> = {
  renewal_term: {
    context: { before: /renew|exten[ds]|successive|additional|further|thereafter/i, after: /^ (?:renewal|extension)/i },
    excludedContexts: [
      NOTICE_CONTEXT,
      DEADLINE_CONTEXT,
      { before: /\b(?:initial|original|first|total|maximum)(?: term| period)?(?: of)? $/i },
    ],
    impliedValues: [
      [
        /year[- ](?:to|by)[- ]year|annual|yearly|(?:another|additional|further|each|every) year/i,
        createDuration(1, 'year'),
      ],
      [/month[- ](?:to|by)[- ]month|monthly/i, createDuration(1, 'month')],
    ],
  },
  renewal_notice: { context: NOTICE_CONTEXT },
  termination_for_convenience: {
    context: { ...NOTICE_CONTEXT, before: /\bnoti(?:ce|fying)\b[^,.;]{0,50}$/i },
    impliedValues: [[/^(?!.*notice).*immediate|without (?:prior )?notice/i, createDuration(0, 'day')]],
  },
  payment_terms: {
    context: {
      before: /(?:\b(?:within|later than|net|in|due|payable|is|are|be|terms?)\b[^,;]{0,30}|: |^)$/i,
      after: /^'?\)? (?:of|from|after|following|net|end of)\b/i,
    },
    excludedContexts: [
      NOTICE_CONTEXT,
      {
        before: /\b(?:first|initial|every|each|for|per|next|preceding|term of|period of) $/i,
        after: /^ (?:overdue|past due|late|period|term)/i,
      },
      { before: /\b(?:interest|overdue|unpaid|not (?:paid|received)|disputes?|discount)\b[^.;]{0,80}$/i },
    ],
    impliedValues: [
      [
        /(?:due|payable|paid|pay[a-z ]{0,30}) (?:immediately|(?:up)?on (?:receipt|delivery))|in advance/i,
        createDuration(0, 'day'),
      ],
    ],
  },
  liability_cap: {
    excludedContexts: [{ before: /\b(?:brought|commenced|filed|bring)\b[^.;]{0,80}$/i }],
    impliedValues: [
      [
        /(?:annual|yearly) (?:fees|charges|contract value)|(?:fees|charges)[a-z ]{0,60} year\b/i,
        createDuration(12, 'month'),
      ],
    ],
  },
  insurance: {
    usesGreatestValue: true,
    excludedContexts: [
      {
        before: /\b(?:deductible|aggregate)[a-z ]{0,25}$/i,
        after: /^\)?(?: \([^)]{1,20}\))?(?: in the| annual| general)* aggregate/i,
      },
    ],
  },
  warranty_duration: {
    usesGreatestValue: true,
    excludedContexts: [NOTICE_CONTEXT, { before: /\b(?:notif[a-z]+|repair|replace|report)\b[^.;]{0,60}within $/i }],
  },
  confidentiality: { ...RESTRICTION, usesGreatestValue: true },
  non_compete: RESTRICTION,
  exclusivity: RESTRICTION,
  employee_non_solicitation: RESTRICTION,
};

import type { DocumentKind, DocumentState } from '@paraph/api-schema';

import { buildAlternation } from '../text/pattern';

/** Words that say nothing about which document is meant. */
export const GENERIC_DOCUMENT = buildAlternation(
  '(document|doc|file|pdf|attachment|scan|version|upload)s?|copy|copies|paperwork',
);

/** Nouns that name a document wherever they occur. */
export const DOCUMENT = buildAlternation(
  '(document|doc|docx|pdf|attachment|spreadsheet|xlsx?|csv|pptx?|powerpoint|template)s?|paperwork|files',
  '(contract|subcontract|agreement|lease|amendment|addendum|nda|msa|sow|sla|dpa|mou|loi|waiver|affidavit)s?',
  'annex|appendix|bylaws|terms (and conditions|of \\w+)|t&cs?|statements? of work|power of attorney|articles of \\w+',
  '(invoice|quotation|po|payslip|timesheet|rfp|rfq|proposal|memo|handbook|brochure|whitepaper|datasheet)s?',
  '(purchase|sales|work|change) orders?|(credit|debit|delivery) notes?|(term|balance|spec|data|fact) sheets?',
  '(offer|cover|engagement|termination|resignation|reference|warning|cancellation) letters?',
  '(expense|annual|audit|quarterly|monthly|financial|sales|inspection) (report|claim|statement)s?',
  '(pitch|slide|sales|board) decks?|org chart|price list|rate card|one pager|code of conduct|p&l|w ?[249]|1099',
);

/** Nouns that name a document only where something is looked for: "find the plan", but not "what is the plan". */
export const POSSIBLE_DOCUMENT = buildAlternation(
  GENERIC_DOCUMENT,
  '(letter|report|form|note|paper|record|draft|sheet|deck|slide|presentation|transcript|protocol)s?|minutes',
  '(bill|receipt|quote|offer|estimate|bid|tender|order|statement|budget|forecast|claim|slip|return|filing)s?',
  '(certificate|cert|licen[cs]e|permit|deed|notice|resolution|declaration|renewal|confirmation|consent)s?|terms',
  '(guideline|manual|procedure|checklist|playbook|assessment|audit|questionnaire|application)s?|policy',
  'policies|instructions',
  '(plan|roadmap|spec|specification|drawing|blueprint|cv|resume|description|release)s?|warranty|financials|analysis',
);

export const ANY_DOCUMENT = buildAlternation(DOCUMENT, POSSIBLE_DOCUMENT);

/** The first phrase that matches decides the kind. */
export const DOCUMENT_KIND_PHRASES: [DocumentKind, string][] = [
  ['leave', '(leave|vacation|holiday|pto|(time|days?) off) (request|application)s?'],
  ['contract', 'contracts?|agreements?'],
  ['invoice', 'invoices?|bills|(?<=(the|a|that) ([^ ]+ )?)bill'],
  ['letter', 'letters?'],
];

export const RETURNED = buildAlternation('returned|(came|come) back(?! from)|(sent|bounced|kicked|handed|pushed) back');

/** The first phrase that matches decides the state. */
export const DOCUMENT_STATE_PHRASES: [DocumentState, string][] = [
  ['signing', 'unsigned|not (yet )?signed|(out for|waiting for|awaiting|pending) (signatures?|signing)'],
  ['in_approval', '(in|under|pending|awaiting) (approval|review)|pending|unapproved|not (yet )?approved'],
  ['signed', '(fully )?(signed|countersigned|executed)'],
  ['approved', 'approved'],
  ['returned', `${RETURNED}( to me)?( for (changes|revisions?|corrections?|rework))?`],
  ['archived', 'archived|(in|from) the archive'],
  ['registered', 'registered'],
  ['draft', 'drafts|draft(?= (contract|agreement|invoice|letter|document)s)'],
];

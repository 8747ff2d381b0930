import type { MentionContext } from '../values/mention';
import { compilePhrases } from '../values/phrases';

/** A clause that needs approval is reported, like a prohibited one. */
const ESCALATION = compilePhrases(
  /(?:requires?|needs?|subject to|only with|must (?:have|get|obtain))(?: [a-z']+){0,5} (?:approval|sign-off|consent|review)/,
  /be (?:approved|escalated|referred|signed off)|escalate|(?:approval|sign-off)(?: [a-z']+){0,4} before/,
);
/** Prohibits the clause named before it: "Exclusivity is not acceptable". */
export const REJECTION = compilePhrases(
  /(?:not|never|(?:is|are)n't)(?: to)?(?: be)? (?:accept(?:ed|able)?|permi(?:tted|ssible)|allowed|agreed?|included|granted|given|signed|used|offered|ok(?:ay)?)/,
  /prohibited|forbidden|banned|unacceptable|avoid(?:ed)?|reject(?:ed)?|refused?|struck|removed|deleted|discouraged|off[- ]limits/,
  /red (?:line|flag)s?|deal[- ]?breakers?|no-gos?|never(?= high| medium| low|\W*$)/,
  ESCALATION,
);
export const PROHIBITION = compilePhrases(
  // After "that" or "with", a negation describes a clause and prohibits nothing.
  /(?<!(?:that|which) )(?:(?:must|shall|should|may|will|can|do|does|is|are) not|(?:must|should|wo|ca|do|does)n't)/,
  /cannot|never|neither|prohibits?|strike|remove/,
  /(?<!(?:with|(?:that|which) ha(?:s|ve)) )no(?! (?:exceptions?|more|less|fewer|longer|shorter|later|earlier|sooner|greater|higher|lower|cost|charge))/,
  REJECTION,
);
/** Requires the clause named before it: "A confidentiality clause is mandatory". */
export const REQUIREMENT = compilePhrases(
  /required|mandatory|compulsory|essential|expected|recommended|preferred|a must|must[- ]haves?(?! a)/,
  /be (?:included|present|in place|signed|agreed|stated|obtained)/,
);
export const OBLIGATION = compilePhrases(
  /must|shall|should|ha(?:s|ve) to|needs?|requires?|always|insists?|ensure|make sure|expects?|prefers?|ask for|push for|aim for/,
  REQUIREMENT,
);
export const OPTIONALITY = compilePhrases(
  /(?:not|n't) (?:required?|need(?:ed)?|necessary|mandatory)|need not|no need|optional/,
);
export const PERMISSION = compilePhrases(/may|can|accept(?:s|ed|able)?|permitted|allowed|approved|fine|ok(?:ay)?/);
export const USUAL_PRACTICE = compilePhrases(/standard|default|usual(?:ly)?|normal(?:ly)?|typical(?:ly)?/);

/** Before the name of a clause, speaks of its absence: "Never sign without a liability cap". */
export const ABSENCE: MentionContext = {
  before:
    /\b(?:without|(?:with|(?:that|which) ha(?:s|ve)) no(?! [a-z]+ than)|lack(?:s|ing)?|omits?|waives?|gives? up|restricts? our|(?:that|which) do(?:es)? not|unless (?:it|they|there))\b(?! (?:\S+ ){0,4}(?:approval|consent|sign-off))[^.;:]{0,60}$/i,
};
/** Who may grant an exception. It does not change the rule. */
export const APPROVAL_EXCEPTION =
  /,? \b(?:without|unless|except (?:with|where|if))\b[^.;:]{0,60}?\b(?:approv|sign-off|signs? off|signed off|authori[sz])[^,.;:]*/i;
/** Any other exception, which a rule cannot express. */
export const EXCEPTION =
  /^(?:except|unless)\b[^,]*,|,? \b(?:except|save for|apart from|unless(?! (?:it|they|there)\b))\b[^.;]*/i;
/** Before a value, allows the clause within that value: "No automatic renewal unless the notice is 30 days or less". */
export const PROVISO = compilePhrases(/unless|only(?: [a-z]+){0,3} if|provided|as long as/);
/** Limits a passage to some contracts. */
export const SCOPE = compilePhrases(
  /^(?:if|where|when|whenever)(?! possible| practical)[^,]{1,150},/,
  /(?:if|where|when|whenever)(?! possible| practical) [^.;]{1,150}/,
  /(?<=(?:contract|agreement|order|purchase|deal)s? )(?:worth|valued|with an? (?:[a-z]+ )?value|above|over|exceeding|below|under|involving|that involves?) .{1,80}?(?=,? (?:must|shall|should|needs?|requires?|may|is|are|the|we)\b)/,
  /(?<=(?:supplier|vendor)s? )(?:that|who|which) .{1,80}?(?= (?:must|shall|should|needs?)\b)/,
);
/** A passage about how staff work, or about how clauses relate to each other. */
export const NO_RULE = compilePhrases(
  /be (?:sent|forwarded|submitted|reported|filed|recorded|logged|stored|archived|entered|checked|tracked|read)/,
  /(?:must|shall|should) (?:send|forward|submit|report|file|record|log|store|read|check|track|review|consult|complete|comply)/,
  /^(?:travel )?expenses|expense claims?|salar(?:y|ies)|(?:employment|tax|competition|privacy|protection) laws?/,
  /not apply|carved? out|carve-outs?|excluded from|^this (?:policy|document|playbook) (?:sets|applies|explains|describes|covers)/,
);

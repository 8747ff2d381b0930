import { buildAlternation, type Cue } from '../clause-pattern';

export const AGREEMENT =
  /(?:this|the) (?:[a-z]+ )?(?:agreement|contract)|this (?:amendment|addendum|order|nda)|these terms/;
export const OBLIGATION =
  /shall|will|must|agrees?|undertakes?|covenants?|commits?|(?:is|are) (?:required|obliged|obligated)/;
export const PERMISSION =
  /may(?! not)|can|(?:right|option|entitled|free|permitted|allowed) to|ha(?:s|ve) the (?:right|option)/;
export const PROHIBITION = buildAlternation(
  /(?:shall|will|may|must|can|should) (?:not|never)|cannot|(?<!whether or )not to|not be entitled|not (?:entitled|permitted|allowed)/,
  /neither|nor|no party|no right|refrain from|prohibited from|in no (?:event|case)|under no circumstances?/,
);
export const EITHER_PARTY = /(?:either|each|any|both) (?:of the )?part(?:y|ies)/;
export const THIRD_PARTY = buildAlternation(
  /third[- ]part(?:y|ies)|anyone|others/,
  /(?:other|another|any) (?:person|part(?:y|ies)|entit(?:y|ies)|compan(?:y|ies)|firm)s?/,
  /(?:other|another) (?:supplier|distributor|manufacturer|provider|vendor|agent|reseller|source|customer|sponsor)s?/,
);
export const CONSENT = /consents?|approval|permission|authori[sz]ation|written agreement/;
export const NOTICE = /notices?|notif(?:y|ies|ied|ying|ication)/;
export const EXCEPTION = /except(?:ing)?|excluding|other than|save|with the exception|apart from|unless/;

/** Public filings replace confidential figures with "[***]". */
const REDACTED_VALUE = /\[[ .]{0,3}[*●][* .]{0,10}\]|\*{3,6}|\[redacted\]/;
/** "30 days", "thirty (30) calendar days", "a two-year". */
export const DURATION = buildAlternation(
  /(?:\d{1,4}|an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve|[a-z]{3,5}teen|(?:twen|thir|for|six|nine)ty)[)\]]{0,2}[- ]?(?:(?:calendar|business|working|consecutive|additional|further|full|contract) )?(?:day|week|month|year)s?/,
  REDACTED_VALUE,
);
export const AMOUNT = buildAlternation(
  /(?:us)?[$€£] ?\d|(?:eur|usd|gbp|chf|sek|nok|dkk|pln|rmb)|dollars|euros?|pounds/,
  REDACTED_VALUE,
);
export const PERCENTAGE = /\d ?%|per ?cent/;

/** A definition names a concept without binding anyone. */
export const DEFINITION_CUE: Cue = {
  weight: -6,
  phrases: [/[a-z]{0,20}" (?:shall )?(?:means?|includes?|ha(?:s|ve) the meaning)/],
};
/** A recital states background. */
export const RECITAL_CUE: Cue = {
  weight: -5,
  phrases: [/whereas|(?:wishes|desires) to (?:appoint|grant|engage|obtain|acquire)/],
};

import { getJurisdictionName, JURISDICTION_CODES } from '@paraph/api-schema';

import { JURISDICTION_ALIASES } from './jurisdiction-aliases';
import { createMention, type Mention } from './mention';
import { joinAlternatives } from './phrases';

const CODES_BY_NAME = new Map(
  JURISDICTION_CODES.flatMap((code) =>
    [getJurisdictionName(code), ...(JURISDICTION_ALIASES[code] ?? [])].map(
      (name) => [name.toLowerCase(), code] as const,
    ),
  ),
);
const JURISDICTION = new RegExp(`(?<![a-z])(?:${joinAlternatives(CODES_BY_NAME.keys())})(?![a-z])`, 'gi');

/** What a place can be named for, other than its law. */
const OTHER_ROLE = 'courts?|venue|arbitrat[a-z]+|seat|located|sitting|incorporated|organi[sz]ed|offices?|language';
const ROLE = new RegExp(String.raw`\b(?:laws?|${OTHER_ROLE})\b`, 'gi');
const FOLLOWING_ROLE = new RegExp(`^(?: (?:substantive|federal|state|internal))? (laws?|${OTHER_ROLE})`, 'i');

/** The jurisdictions in `text`, apart from those named for their courts, a seat of arbitration or a language. */
export function findJurisdictions(text: string): Mention<string>[] {
  return [...text.matchAll(JURISDICTION)]
    .flatMap((match) => {
      const code = CODES_BY_NAME.get(match[0].toLowerCase());
      // The capital tells "US" and "Polish" from "us" and "polish".
      return code && /^\p{Lu}|^the \p{Lu}/u.test(match[0]) ? [createMention(code, match)] : [];
    })
    .filter((mention) => /^law/i.test(getRole(text, mention)));
}

function getRole(text: string, { start, end }: Mention<string>): string {
  return FOLLOWING_ROLE.exec(text.slice(end))?.[1] ?? text.slice(0, start).match(ROLE)?.at(-1) ?? 'law';
}

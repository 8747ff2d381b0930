const MAX_HEADING_LENGTH = 90;
const MAX_SENTENCE_CASE_WORD_COUNT = 7;
/** Lower, because a short sentence also ends with a full stop. */
const MAX_PUNCTUATED_WORD_COUNT = 4;

/** "Article IV", "Section 2.1", "§ 5", "11.2" or "7.", before the text that it numbers. */
const SECTION_NUMBER =
  /^(?:(?:Article|ARTICLE|Section|SECTION|Clause|CLAUSE|§) ?(?<labelled>\d{1,3}(?:\.\d{1,2}){0,3}|[IVX]{1,6})[.:]?|(?<decimal>\d{1,2}(?:\.\d{1,2}){1,3})\.?|(?<integer>\d{1,2}|[IVX]{1,5})(?:\.|(?= [-–—] \p{Lu}\p{L})))(?:\s[-–—])?(?:\s{1,2}(?=[\p{Lu}"“([]|\d{1,2}\.\d)|(?=\p{Lu}\p{Ll})|$)/u;
/** "5 Liability". A street address looks the same, so this counts only before a heading. */
const BARE_SECTION_NUMBER = /^(\d{1,2}) (.+)$/;
const LIST_MARKER = /^(?:\(?(?:[a-zA-Z]|[ivx]{1,4}|\d{1,2})\)|[a-zA-Z]\.)(?:\s|$)/;
const FINITE_VERB =
  /\b(?:shall|will|may|must|can|cannot|is|are|was|be|has|have|does|agrees|apply|applies|governs|means|pays|owns|keeps|renews|remains|warrants)\b/i;
const TRAILING_CONNECTOR = /(?:[,;]|\b(?:and|or|of|the|to|for|in|by|with|any))$/i;
const LEADING_CONJUNCTION = /^(?:if|and|or|where|whereas|unless)\b/i;
const LOWER_CASE_WORD = /(?:^| )(?!with|upon|from|under|after|against|between)\p{Ll}{4}/u;
/** A heading with no punctuation before its first sentence: "Force Majeure Neither party is liable". */
const RUN_IN_HEADING =
  /^(\p{Lu}[\p{L}/,;-]{1,25}(?: (?:\p{Lu}[\p{L}/,;-]{1,25}|of|and|for|to|on|&)){0,6}?)(?:: | [-–—] | (?=(?:The|This|Neither|Each|Either|If|In|Except|During|Subject|Unless|Upon|No|Any|All|Notwithstanding) ))(?=\p{Lu})/u;

export interface SegmentParts {
  sectionNumber: string | null;
  heading: string | null;
  /** What follows the number and the heading. May be empty. */
  body: string;
}

export function startsWithSectionNumber(text: string): boolean {
  return SECTION_NUMBER.test(text);
}

/** Whether `text` is only a section number or a list marker such as "(a)". */
export function isNumbering(text: string): boolean {
  return text.replace(SECTION_NUMBER, '').replace(LIST_MARKER, '') === '';
}

/** `segment` is a sentence or a heading, on one line. */
export function parseSegment(segment: string): SegmentParts {
  const [, bareNumber, bareHeading] = BARE_SECTION_NUMBER.exec(segment) ?? [];
  if (bareNumber && bareHeading && isHeading(bareHeading)) {
    return { sectionNumber: bareNumber, heading: bareHeading, body: '' };
  }

  const numberMatch = SECTION_NUMBER.exec(segment);
  const { labelled, decimal, integer } = numberMatch?.groups ?? {};
  const sectionNumber = labelled ?? decimal ?? integer ?? null;
  const text = segment.slice(numberMatch?.[0].length);

  const unmarkedText = text.replace(LIST_MARKER, '');
  if (isHeading(unmarkedText)) return { sectionNumber, heading: unmarkedText.replace(/ ?[.:]$/, ''), body: '' };

  const [prefix, runInHeading] = RUN_IN_HEADING.exec(text) ?? [];
  if (sectionNumber && runInHeading && isHeading(runInHeading)) {
    return { sectionNumber, heading: runInHeading, body: text.slice(prefix?.length) };
  }
  return { sectionNumber, heading: null, body: text };
}

function isHeading(text: string): boolean {
  // A digit or an inner colon marks a term with its value, such as "Payment: 30 days".
  if (text.length > MAX_HEADING_LENGTH || !/^\p{Lu}[^\d:_]{2,}:?$/u.test(text)) return false;
  if (FINITE_VERB.test(text) || LEADING_CONJUNCTION.test(text) || TRAILING_CONNECTOR.test(text)) return false;
  const maxWordCount = /[.:]$/.test(text) ? MAX_PUNCTUATED_WORD_COUNT : MAX_SENTENCE_CASE_WORD_COUNT;
  return !LOWER_CASE_WORD.test(text) || text.split(' ').length <= maxWordCount;
}

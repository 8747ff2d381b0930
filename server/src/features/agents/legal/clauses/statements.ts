import { normalizeForMatching } from './score-cues';

const LEAD_IN_END = /: | (?=\((?:a|i|1)\) )/;
const ITEM_SEPARATOR = /; (?!provided)|,? (?:or|and) (?=\((?:[b-h]|[ivx]{2,4})\) )|, (?=\((?:[b-h]|[ivx]{2,4})\) )/;
const ITEM_START = /^(?:\(?(?:[a-z]|[ivx]{2,4})\)|[a-z]\.|[•●▪]) /;
const MAX_LEAD_IN_LENGTH = 400;
const MAX_ITEM_COUNT = 12;

/**
 * Returns the normalized texts to score for each of a clause's `sentences`: the sentence, and each of its list items
 * after the list's lead-in. In "may terminate: (a) for any reason; or (b) for breach", item (b) then does not count
 * against item (a).
 */
export function getStatements(sentences: string[]): string[][] {
  let leadIn = '';
  return sentences.map(normalizeForMatching).map((sentence) => {
    const continuesList = leadIn !== '' && ITEM_START.test(sentence) && !sentence.includes(': ');
    if (continuesList) return [`${leadIn} ${sentence}`];

    const leadInEnd = sentence.search(LEAD_IN_END);
    const hasList = leadInEnd > 0 && leadInEnd <= MAX_LEAD_IN_LENGTH;
    // Only a list after a colon continues in later sentences.
    leadIn = hasList && sentence[leadInEnd] === ':' ? sentence.slice(0, leadInEnd + 1) : '';
    return hasList ? [sentence, ...expandList(sentence, leadInEnd + 1)] : [sentence];
  });
}

function expandList(sentence: string, listOffset: number): string[] {
  const items = sentence.slice(listOffset).split(ITEM_SEPARATOR, MAX_ITEM_COUNT);
  return items.length > 1 ? items.map((item) => `${sentence.slice(0, listOffset).trim()} ${item.trim()}`) : [];
}

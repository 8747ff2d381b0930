import {
  MAX_CHANGED_PASSAGES,
  removeUnstorableCharacters,
  type TextSegment,
  type VersionChanges,
} from '@paraph/api-schema';
import { diffArrays } from 'diff';

const DIFF_TIMEOUT_MS = 10_000;
const CONTEXT_WORD_COUNT = 10;
/** With MAX_CHANGED_PASSAGES, these bound the response of a document that was largely rewritten. */
const MAX_SEGMENT_LENGTH = 2000;
const MAX_TOTAL_LENGTH = 200_000;

/** A word with its trailing space. Scripts that have no spaces are compared by character. */
const WORD_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}] ?|[^ \p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+ ?/gu;

/** Compares word by word, so that text which only moved to another line or page is not a change. */
export function compareTexts(previousText: string, text: string): VersionChanges {
  const changes = diffArrays(splitWords(previousText), splitWords(text), { timeout: DIFF_TIMEOUT_MS });
  if (!changes) return { status: 'unavailable', reason: 'These versions are too different to compare.' };

  let passage: TextSegment[] = [];
  const passages = [passage];
  for (const { added, removed, value: words } of changes) {
    if (added || removed) {
      passage.push(createSegment(added ? 'added' : 'removed', words));
    } else if (words.length <= 2 * CONTEXT_WORD_COUNT) {
      passage.push(createSegment('unchanged', words));
    } else {
      passage.push(createSegment('unchanged', [...words.slice(0, CONTEXT_WORD_COUNT), '…']));
      passage = [createSegment('unchanged', ['… ', ...words.slice(-CONTEXT_WORD_COUNT)])];
      passages.push(passage);
    }
  }
  return limitPassages(passages.filter((segments) => segments.some(({ type }) => type !== 'unchanged')));
}

function splitWords(text: string): string[] {
  return `${text} `.replace(/\s+/g, ' ').match(WORD_PATTERN) ?? [];
}

function createSegment(type: TextSegment['type'], words: string[]): TextSegment {
  const text = words.join('');
  if (text.length <= MAX_SEGMENT_LENGTH) return { type, text };
  return { type, text: `${removeUnstorableCharacters(text.slice(0, MAX_SEGMENT_LENGTH))}… ` };
}

function limitPassages(allPassages: TextSegment[][]): VersionChanges {
  const passages: TextSegment[][] = [];
  let totalLength = 0;
  for (const passage of allPassages) {
    if (passages.length === MAX_CHANGED_PASSAGES || totalLength > MAX_TOTAL_LENGTH) break;
    passages.push(passage);
    for (const { text } of passage) totalLength += text.length;
  }
  return { status: 'ready', passages, isTruncated: passages.length < allPassages.length };
}

import { z } from 'zod';

/** `start` and `end` are UTF-16 offsets into the message text and include the `@`. */
export const mentionSchema = z.object({ targetId: z.string(), start: z.int(), end: z.int() });
export type Mention = z.infer<typeof mentionSchema>;

export interface MentionTarget {
  id: string;
  displayName: string;
}

const WORD_CHARACTER = /[\p{L}\p{N}\p{M}_]/u;
/** Thai, kana, Han and Hangul put no space between a name and the adjacent word or particle. */
const UNSPACED_CHARACTER = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]/;

function isWordBoundary(character: string): boolean {
  return !WORD_CHARACTER.test(character) || UNSPACED_CHARACTER.test(character);
}

/** Whether `text[index]` is an `@` that can begin a mention. The one in `name@legal.example` or in a URL cannot. */
export function isMentionStart(text: string, index: number): boolean {
  const previousCharacter = text.charAt(index - 1);
  return text[index] === '@' && previousCharacter !== '/' && isWordBoundary(previousCharacter);
}

function hasNameAt(text: string, index: number, name: string): boolean {
  const end = index + name.length;
  return text.slice(index, end).toLowerCase() === name.toLowerCase() && isWordBoundary(text.charAt(end));
}

/**
 * Finds each `@` followed by the whole display name of a target, in any letter case. The longest name wins. Targets
 * who share that name are all mentioned, with the same range; other ranges never overlap.
 */
export function findMentions(text: string, targets: MentionTarget[]): Mention[] {
  const mentions: Mention[] = [];
  let start = text.indexOf('@');
  while (start !== -1) {
    const matches = isMentionStart(text, start) ? findMentionsAt(text, start, targets) : [];
    mentions.push(...matches);
    start = text.indexOf('@', matches[0]?.end ?? start + 1);
  }
  return mentions;
}

function findMentionsAt(text: string, start: number, targets: MentionTarget[]): Mention[] {
  const matches = targets
    .filter(({ displayName }) => hasNameAt(text, start + 1, displayName))
    .map(({ id, displayName }) => ({ targetId: id, start, end: start + 1 + displayName.length }));
  const longestEnd = Math.max(...matches.map(({ end }) => end));
  return matches.filter(({ end }) => end === longestEnd);
}

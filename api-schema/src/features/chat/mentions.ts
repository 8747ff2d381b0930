import { z } from 'zod';

/** `start` and `end` are UTF-16 offsets into the message text and include the `@`. */
export const mentionSchema = z.object({ targetId: z.string(), start: z.int(), end: z.int() });
export type Mention = z.infer<typeof mentionSchema>;

export interface MentionTarget {
  id: string;
  displayName: string;
}

interface TargetIndex {
  /** The keys are in lower case. */
  idsByName: Map<string, string[]>;
  /** In descending order. */
  nameLengths: number[];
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

/**
 * Finds each `@` followed by the whole display name of a target, in any letter case. The longest name wins. Targets
 * who share that name are all mentioned, with the same range; other ranges never overlap.
 */
export function findMentions(text: string, targets: MentionTarget[]): Mention[] {
  if (!text.includes('@')) return [];

  const targetIndex = buildTargetIndex(targets);
  const mentions: Mention[] = [];
  let start = text.indexOf('@');
  while (start !== -1) {
    const matches = isMentionStart(text, start) ? findMentionsAt(text, start, targetIndex) : [];
    mentions.push(...matches);
    start = text.indexOf('@', matches[0]?.end ?? start + 1);
  }
  return mentions;
}

/** Comparing each `@` of a message with each member of a group would take up to 20 million comparisons. */
function buildTargetIndex(targets: MentionTarget[]): TargetIndex {
  const idsByName = new Map<string, string[]>();
  for (const { id, displayName } of targets) {
    const name = displayName.toLowerCase();
    idsByName.set(name, [...(idsByName.get(name) ?? []), id]);
  }
  const nameLengths = [...new Set(targets.map(({ displayName }) => displayName.length))];
  return { idsByName, nameLengths: nameLengths.sort((first, second) => second - first) };
}

function findMentionsAt(text: string, start: number, { idsByName, nameLengths }: TargetIndex): Mention[] {
  for (const nameLength of nameLengths) {
    const end = start + 1 + nameLength;
    if (end > text.length || !isWordBoundary(text.charAt(end))) continue;

    const targetIds = idsByName.get(text.slice(start + 1, end).toLowerCase());
    if (targetIds) return targetIds.map((targetId) => ({ targetId, start, end }));
  }
  return [];
}

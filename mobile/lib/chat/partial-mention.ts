import { isMentionStart, MAX_DISPLAY_NAME_LENGTH, type MentionTarget } from '@paraph/api-schema';

import { matchesQuery } from '@/lib/format/text';

const MAX_SUGGESTIONS = 20;

/** The "@" at `start` and the name typed between it and the cursor at `end`. */
export interface PartialMention {
  start: number;
  end: number;
  name: string;
}

export function findPartialMention(text: string, cursorIndex: number): PartialMention | null {
  const start = text.slice(0, cursorIndex).lastIndexOf('@');
  if (!isMentionStart(text, start)) return null;
  const name = text.slice(start + 1, cursorIndex);
  const isPossibleName = name.length <= MAX_DISPLAY_NAME_LENGTH && !/^\s|\n/.test(name);
  return isPossibleName ? { start, end: cursorIndex, name } : null;
}

/** Empty once `mention` holds a whole name and a space, because it is then complete. */
export function suggestMentions<TTarget extends MentionTarget>(mention: PartialMention, targets: TTarget[]): TTarget[] {
  if (targets.some(({ displayName }) => mention.name.startsWith(`${displayName} `))) return [];
  const matches = targets.filter(({ displayName }) => matchesQuery(displayName, mention.name));
  const isPrefixMatch = ({ displayName }: TTarget): boolean =>
    matchesQuery(displayName.slice(0, mention.name.length), mention.name);
  const rankedMatches = [...matches.filter(isPrefixMatch), ...matches.filter((target) => !isPrefixMatch(target))];
  return rankedMatches.slice(0, MAX_SUGGESTIONS);
}

export function completeMention(text: string, mention: PartialMention, target: MentionTarget): string {
  const followingText = text.slice(mention.end);
  const separator = followingText.startsWith(' ') ? '' : ' ';
  return `${text.slice(0, mention.start)}@${target.displayName}${separator}${followingText}`;
}

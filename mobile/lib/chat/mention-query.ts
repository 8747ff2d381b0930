import { isMentionStart, MAX_DISPLAY_NAME_LENGTH, type MentionTarget } from '@paraph/api-schema';

import { matchesQuery } from '@/lib/format/text';

const MAX_SUGGESTIONS = 20;

/** The "@" at `start` and the name typed between it and the cursor at `end`. */
export interface MentionQuery {
  start: number;
  end: number;
  name: string;
}

export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | null {
  const start = text.slice(0, cursorIndex).lastIndexOf('@');
  if (!isMentionStart(text, start)) return null;
  const name = text.slice(start + 1, cursorIndex);
  const isPossibleName = name.length <= MAX_DISPLAY_NAME_LENGTH && !/^\s|\n/.test(name);
  return isPossibleName ? { start, end: cursorIndex, name } : null;
}

/** Empty once the query holds a whole name and a space, because that mention is complete. */
export function suggestMentions<TTarget extends MentionTarget>(query: MentionQuery, targets: TTarget[]): TTarget[] {
  if (targets.some(({ displayName }) => query.name.startsWith(`${displayName} `))) return [];
  const matches = targets.filter(({ displayName }) => matchesQuery(displayName, query.name));
  const isPrefixMatch = ({ displayName }: TTarget): boolean =>
    matchesQuery(displayName.slice(0, query.name.length), query.name);
  const rankedMatches = [...matches.filter(isPrefixMatch), ...matches.filter((target) => !isPrefixMatch(target))];
  return rankedMatches.slice(0, MAX_SUGGESTIONS);
}

export function insertMention(text: string, query: MentionQuery, target: MentionTarget): string {
  const followingText = text.slice(query.end);
  const separator = followingText.startsWith(' ') ? '' : ' ';
  return `${text.slice(0, query.start)}@${target.displayName}${separator}${followingText}`;
}

import { CLAUSE_CATEGORIES, type ClauseCategory } from '@paraph/api-schema';

import { TOPICS, UNCATEGORIZED_TOPIC } from './topics';
import { createMention, type Mention } from '../values/mention';
import { findMatches } from '../values/phrases';

const NAME_KINDS = ['name', 'oppositeName', 'limitName'] as const;

export type TopicMention = Mention<{ category: ClauseCategory | null; nameKind: (typeof NAME_KINDS)[number] }>;

/** The topics of `text`, in order. A name inside a longer one does not count: "liability" in "unlimited liability". */
export function findTopics(text: string): TopicMention[] {
  const mentions: TopicMention[] = [
    ...CLAUSE_CATEGORIES.flatMap((category) =>
      NAME_KINDS.flatMap((nameKind) =>
        findMatches(text, TOPICS[category][nameKind]).map((match) => createMention({ category, nameKind }, match)),
      ),
    ),
    ...findMatches(text, UNCATEGORIZED_TOPIC).map((match) =>
      createMention({ category: null, nameKind: 'limitName' as const }, match),
    ),
  ];
  return mentions
    .filter((mention) => !mentions.some((other) => isInside(mention, other)))
    .sort((first, second) => first.start - second.start);
}

function isInside(inner: TopicMention, outer: TopicMention): boolean {
  return outer.start <= inner.start && inner.end <= outer.end && inner.end - inner.start < outer.end - outer.start;
}

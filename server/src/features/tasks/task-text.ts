import { MAX_TASK_EXCERPT_LENGTH, type Message, summarizeMessage, type Task, truncateText } from '@paraph/api-schema';

import { buildSearchVector } from '#infrastructure/full-text/search-vector';

export function buildExcerpt(message: Message): string {
  return truncateText(summarizeMessage(message), MAX_TASK_EXCERPT_LENGTH);
}

export function buildTaskSearchVector(task: Pick<Task, 'title' | 'description' | 'sourceExcerpt'>): string {
  return buildSearchVector([task.title, task.description, task.sourceExcerpt].join(' '));
}

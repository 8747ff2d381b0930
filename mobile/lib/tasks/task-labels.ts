import type { Task, TaskKind, TaskPriority, TaskStatus } from '@paraph/api-schema';

import { countDaysBetween } from '@/lib/format/calendar-dates';

export const TASK_KIND_LABELS: Record<TaskKind, string> = { task: 'Task', assignment: 'Assignment' };

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = { open: 'Open', done: 'Done', cancelled: 'Cancelled' };

export const TASK_PRIORITY_LABELS: Record<TaskPriority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
  urgent: 'Urgent',
};

export function getTaskTypeLabel({ kind, priority }: Pick<Task, 'kind' | 'priority'>): string {
  return priority ? 'Support request' : TASK_KIND_LABELS[kind];
}

export function isPastDueDate({ status, dueDate }: Pick<Task, 'status' | 'dueDate'>, today: string): boolean {
  return status === 'open' && dueDate !== null && dueDate < today;
}

export function getDueSectionTitle(dueDate: string | null, today: string): string {
  if (dueDate === null) return 'Later';
  if (dueDate < today) return 'Overdue';
  return ['Today', 'Tomorrow'][countDaysBetween(today, dueDate)] ?? 'Later';
}

/** "Assignment from Priya", "Task for Tomas" or, for the viewer's own task, "From Supply deal". */
export function describeTaskOrigin(
  task: Task,
  viewerId: string,
  getName: (memberId: string) => string,
): string | undefined {
  if (task.assigneeId !== viewerId) return `${getTaskTypeLabel(task)} for ${getName(task.assigneeId)}`;
  if (task.creatorId !== viewerId) return `${getTaskTypeLabel(task)} from ${getName(task.creatorId)}`;
  return task.sourceChat ? `From ${task.sourceChat.title ?? 'a direct chat'}` : undefined;
}

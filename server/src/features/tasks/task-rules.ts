import {
  ApiError,
  createFieldError,
  type Task,
  type TaskAction,
  taskActionSchema,
  type TaskStatus,
} from '@paraph/api-schema';

/** What decides who may change a task. */
export interface TaskAccess extends Pick<Task, 'kind' | 'status' | 'assigneeId' | 'creatorId'> {
  isCreatorRemoved: boolean;
}

const STATUS_CONFLICT_MESSAGES: Record<TaskStatus, string> = {
  open: 'This task is already open.',
  done: 'This task is already done.',
  cancelled: 'This task was cancelled.',
};

/** `viewerId` is a member who sees the task. */
export function getAllowedActions(task: TaskAccess, viewerId: string): TaskAction[] {
  return taskActionSchema.options.filter(
    (action) => isPossibleInStatus(action, task.status) && hasPermission(task, viewerId, action),
  );
}

export function assertActionAllowed({ status, allowedActions }: Task, action: TaskAction): void {
  if (!isPossibleInStatus(action, status)) throw new ApiError('conflict', STATUS_CONFLICT_MESSAGES[status]);
  if (!allowedActions.includes(action)) throw new ApiError('forbidden', 'Ask the person who created this task.');
}

export function assertAssigneeAllowed(task: Pick<Task, 'kind' | 'assigneeId' | 'creatorId'>): void {
  if (task.kind === 'assignment' && task.assigneeId === task.creatorId) {
    throw createFieldError('assigneeId', 'An assignment goes to someone other than its creator.');
  }
}

function isPossibleInStatus(action: TaskAction, status: TaskStatus): boolean {
  return action === 'reopen' ? status !== 'open' : status === 'open';
}

function hasPermission(task: TaskAccess, viewerId: string, action: TaskAction): boolean {
  const isCreator = task.creatorId === viewerId;
  const isAssignee = task.assigneeId === viewerId;
  const canChangeTerms = isCreator || (isAssignee && (task.kind === 'task' || task.isCreatorRemoved));
  switch (action) {
    case 'reassign':
      return true;
    case 'complete':
      return isCreator || isAssignee;
    case 'reopen':
      return task.status === 'done' ? isCreator || isAssignee : canChangeTerms;
    case 'edit':
    case 'cancel':
      return canChangeTerms;
  }
}

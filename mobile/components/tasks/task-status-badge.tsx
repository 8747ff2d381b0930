import type { TaskStatus } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/constants/theme';
import { TASK_STATUS_LABELS } from '@/lib/tasks/task-labels';

const STATUS_TONES: Record<TaskStatus, Tone> = { open: 'info', done: 'success', cancelled: 'neutral' };

export function TaskStatusBadge({ status }: { status: TaskStatus }): ReactNode {
  return <Badge label={TASK_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

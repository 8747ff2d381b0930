import type { AnswerAddress, AssistantCard } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/row';
import { useMember } from '@/hooks/use-members';
import { useCurrentMember } from '@/hooks/use-workspace';
import { formatCalendarDate } from '@/lib/format/calendar-dates';
import { joinDetails } from '@/lib/format/text';
import { formatMemberName } from '@/lib/members/member-directory';

import { CardFrame } from './card-frame';
import { ExecuteButton } from './execute-button';

interface TaskCardProps {
  title: string;
  subtitle: string;
  label: string;
  address: AnswerAddress;
}

export function TaskCard({ title, subtitle, label, address }: TaskCardProps): ReactNode {
  return (
    <CardFrame row={<Row leading={<IconTile icon="task-alt" tone="success" />} title={title} subtitle={subtitle} />}>
      <ExecuteButton label={label} input={address} />
    </CardFrame>
  );
}

export function NewTaskCard({
  card,
  address,
}: {
  card: AssistantCard<'create_task'>;
  address: AnswerAddress;
}): ReactNode {
  const { title, assigneeId, dueDate } = card;
  const assignee = useMember(assigneeId);
  const isOwnTask = useCurrentMember().id === assigneeId;
  const subtitle = joinDetails(
    `For ${isOwnTask ? 'you' : formatMemberName(assignee)}`,
    dueDate ? `due ${formatCalendarDate(dueDate)}` : 'no due date',
  );
  return <TaskCard title={title} subtitle={subtitle} label="Create task" address={address} />;
}

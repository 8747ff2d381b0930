import type { Task } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { useMemberOptions } from '@/components/members/member-options';
import { navigateBack } from '@/components/ui/headers';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Row } from '@/components/ui/row';
import { useApiMutation } from '@/hooks/use-api';
import { useAuthorName } from '@/hooks/use-author-name';
import { useMemberDirectory } from '@/hooks/use-members';
import { useCurrentMember } from '@/hooks/use-workspace';
import { formatMemberName, isActiveStaff } from '@/lib/members/member-directory';
import { useIsOnline } from '@/stores/connection-store';
import { showToast } from '@/stores/toast-store';

/** Names the assignee, and opens the list of colleagues while the task can be reassigned. */
export function AssigneeRow({ task }: { task: Task }): ReactNode {
  const directory = useMemberDirectory();
  const isCreator = useCurrentMember().id === task.creatorId;
  const assigneeName = useAuthorName(task.assigneeId);
  const canReassign = useIsOnline() && task.allowedActions.includes('reassign');
  const reassignTask = useApiMutation('reassignTask');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = useMemberOptions(
    (member) => isActiveStaff(member) && (task.kind === 'task' || member.id !== task.creatorId),
  );

  async function selectAssignee(assigneeId: string): Promise<void> {
    if (assigneeId === task.assigneeId) return;
    await reassignTask({ taskId: task.id, assigneeId });
    showToast(`Reassigned to ${formatMemberName(directory.get(assigneeId))}`);
    // Only the creator is certain to still see the task.
    if (!isCreator) navigateBack();
  }

  return (
    <>
      <Row
        icon="person-outline"
        title="Assignee"
        value={assigneeName}
        onPress={canReassign ? () => setIsPickerOpen(true) : undefined}
      />
      <PickerSheet
        title="Reassign to"
        options={options}
        value={task.assigneeId}
        onChange={selectAssignee}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

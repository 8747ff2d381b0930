import { type DeparturePlan, endpoints } from '@paraph/api-schema';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { Row, ROW_INSETS } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { useApiMutation } from '@/hooks/use-api';
import { useAppServices } from '@/hooks/use-app-services';
import { useMember } from '@/hooks/use-members';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { useCurrentWorkspace } from '@/hooks/use-workspace';
import { describeWorkload } from '@/lib/members/workload-text';
import { showToast } from '@/stores/toast-store';

export function LeaveWorkspaceForm({ plan }: { plan: DeparturePlan }): ReactNode {
  const { session } = useAppServices();
  const workspace = useCurrentWorkspace();
  const successor = useMember(plan.successorId);
  const leaveWorkspace = useApiMutation('leaveWorkspace');
  const form = useValidatedForm({
    schema: endpoints.leaveWorkspace.input,
    defaultValues: {},
    async onSubmit() {
      await leaveWorkspace({});
      showToast(`You left ${workspace.name}`);
      await session.refreshAccount();
    },
  });

  return (
    <FormScreen title={`Leave ${workspace.name}?`} form={form} submitLabel="Leave now" submitVariant="danger">
      {plan.position === 'last_member' && (
        <Notice tone="warning" message="You are the only member. Nobody will be able to open this workspace again." />
      )}
      <RowGroup separatorInset={ROW_INSETS.icon}>
        <Row
          icon="lock-outline"
          title="You lose access at once"
          subtitle="A new invitation won’t bring back your chats or documents."
        />
        <Row
          icon="history"
          title="Your records stay"
          subtitle="The company keeps your messages, decisions and signatures."
        />
      </RowGroup>
      {successor && (
        <RowGroup title="Who takes over" footnote="To hand your work to someone else, ask an admin to remove you.">
          <Row
            leading={<Avatar name={successor.displayName} />}
            title={successor.displayName}
            subtitle={describeWorkload(plan.workload)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

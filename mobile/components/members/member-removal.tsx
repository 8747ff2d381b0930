import { endpoints, type Member } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { SubmitButton } from '@/components/ui/form-screen';
import { navigateBack } from '@/components/ui/headers';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { FormSelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { useApiMutation, useApiQuery } from '@/hooks/use-api';
import { useValidatedForm } from '@/hooks/use-validated-form';
import { isActiveStaff } from '@/lib/members/member-directory';
import { describeWorkload } from '@/lib/members/workload-text';
import { showToast } from '@/stores/toast-store';

import { useMemberOptions } from './member-options';

const removalFormSchema = endpoints.removeMember.input.pick({ successorId: true });

export function MemberRemoval({ member }: { member: Member }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { data: workload, refetch: refetchWorkload } = useApiQuery('getMemberWorkload', { memberId: member.id });
  const workloadText = workload && describeWorkload(workload);
  // While the workload is unknown the field is offered, because the server may require a successor.
  const needsSuccessor = member.role !== 'partner' && workloadText !== '';
  const successorOptions = useMemberOptions((candidate) => candidate.id !== member.id && isActiveStaff(candidate));
  const removeMember = useApiMutation('removeMember');
  const form = useValidatedForm({
    schema: removalFormSchema,
    defaultValues: { successorId: successorOptions.find(({ value }) => value === member.managerId)?.value },
    async onSubmit({ successorId }) {
      const input = { memberId: member.id, successorId: needsSuccessor ? successorId : undefined };
      await removeMember(input).catch(async (error: unknown) => {
        // After work has arrived since the last read, the error belongs to a field that is still hidden.
        await refetchWorkload();
        throw error;
      });
      showToast(`${member.displayName} was removed`);
      navigateBack();
    },
  });

  return (
    <>
      <RowGroup>
        <Row icon="person-remove" title="Remove from workspace" color="danger" onPress={() => setIsOpen(true)} />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Remove ${member.displayName}?`}
        description="They lose access at once. Their messages and decisions stay."
      >
        {needsSuccessor && (
          <FormSelectField
            control={form.control}
            name="successorId"
            label="Who takes over their work?"
            hint={workloadText && `To hand over: ${workloadText}`}
            options={successorOptions}
          />
        )}
        <SubmitButton form={form} label="Remove" variant="danger" />
        <Button label="Cancel" variant="secondary" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

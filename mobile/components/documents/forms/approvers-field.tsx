import { type ApprovalRoute, type DocumentKind, MAX_APPROVAL_STEPS, type Money } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { PickerSheet } from '@/components/ui/picker-sheet';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import type { FormFieldProps } from '@/components/ui/text-field';
import { useApiQuery } from '@/hooks/use-api';
import { useColleagueOptions } from '@/hooks/use-colleague-options';
import { useMemberDirectory } from '@/hooks/use-members';
import { useCurrentMember } from '@/hooks/use-workspace';
import { getErrorMessage } from '@/lib/errors';
import { formatMemberName } from '@/lib/members/member-directory';

import { AddStepMarker, STEP_ROW_INSET, StepMarker } from '../step-marker';

/**
 * A field of `useValidatedForm` whose value is the ordered `approverIds` that the owner adds. Above them it shows the
 * steps that the approval template requires for `kind` and `amount`.
 */
export function FormApproversField<TInput extends FieldValues, TOutput>({
  control,
  name,
  kind,
  amount,
}: FormFieldProps<TInput, TOutput> & { kind: DocumentKind; amount?: Money | null }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const {
    data: route,
    error,
    refetch,
  } = useApiQuery('previewApprovalRoute', { kind, ...amount }, { isTransient: true });

  function renderContent(): ReactNode {
    if (route) return <ApproverList route={route} approverIds={field.value} onChange={field.onChange} />;
    if (error) {
      return <Notice tone="warning" message={getErrorMessage(error)} action={{ label: 'Retry', onPress: refetch }} />;
    }
    return (
      <Skeleton>
        <SkeletonBlock className="h-28 rounded-group" />
      </Skeleton>
    );
  }

  return (
    <Field label="Approvers" hint="Approvers decide one after another." errorMessage={fieldState.error?.message}>
      {renderContent()}
    </Field>
  );
}

interface ApproverListProps {
  route: ApprovalRoute;
  approverIds: string[];
  onChange: (approverIds: string[]) => void;
}

function ApproverList({ route, approverIds, onChange }: ApproverListProps): ReactNode {
  const { templateApproverIds, isSelfApproval } = route;
  const directory = useMemberDirectory();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addedIds = approverIds.filter((approverId) => !templateApproverIds.includes(approverId));
  const allIds = [...templateApproverIds, ...addedIds];
  const options = useColleagueOptions(allIds);
  const managerId = directory.get(useCurrentMember().id)?.managerId;
  const suggestedManager = allIds.length === 0 && options.find(({ value }) => value === managerId);

  function removeApprover(approverId: string): string[] {
    return addedIds.filter((addedId) => addedId !== approverId);
  }

  function moveApproverUp(approverId: string): string[] {
    const reorderedIds = removeApprover(approverId);
    reorderedIds.splice(addedIds.indexOf(approverId) - 1, 0, approverId);
    return reorderedIds;
  }

  function renderRow(approverId: string, index: number): ReactNode {
    const name = formatMemberName(directory.get(approverId));
    const marker = <StepMarker order={index + 1} status="queued" />;
    if (templateApproverIds.includes(approverId)) {
      const reason = isSelfApproval ? 'You are the only staff member' : 'Required by your company';
      return (
        <Row key={approverId} leading={marker} title={name} subtitle={reason} trailing={<Icon name="lock-outline" />} />
      );
    }
    const buttons = (
      <View className="-my-1 -mr-2.5 flex-row">
        {approverId !== addedIds[0] && (
          <IconButton
            icon="arrow-upward"
            label={`Move ${name} up`}
            color="muted"
            onPress={() => onChange(moveApproverUp(approverId))}
          />
        )}
        <IconButton
          icon="close"
          label={`Remove ${name}`}
          color="muted"
          onPress={() => onChange(removeApprover(approverId))}
        />
      </View>
    );
    return <Row key={approverId} leading={marker} title={name} trailing={buttons} />;
  }

  return (
    <>
      <RowGroup separatorInset={STEP_ROW_INSET}>
        {allIds.map(renderRow)}
        {suggestedManager && (
          <Row
            leading={<AddStepMarker />}
            color="primary"
            title={`Add ${suggestedManager.label}`}
            subtitle="Your manager"
            onPress={() => onChange([suggestedManager.value])}
          />
        )}
        {!isSelfApproval && allIds.length < MAX_APPROVAL_STEPS && (
          <Row leading={<AddStepMarker />} color="primary" title="Add approver" onPress={() => setIsPickerOpen(true)} />
        )}
      </RowGroup>
      <PickerSheet
        title="Add approver"
        options={options}
        emptyText="All of your colleagues are already on the list."
        onChange={(approverId) => onChange([...addedIds, approverId])}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
